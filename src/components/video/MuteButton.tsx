import { useTranslation } from "react-i18next";
import type { Playback } from "../../types/playback";
import { IconButton } from "../ui";

export function MuteButton({ playback: { isMuted, setMuted } }: { playback: Playback }) {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="glass"
      icon={isMuted ? "volume-x" : "volume-2"}
      label={t(isMuted ? "feed.video.unmute" : "feed.video.mute")}
      onPress={() => setMuted(!isMuted)}
    />
  );
}
