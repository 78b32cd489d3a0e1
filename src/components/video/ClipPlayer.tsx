import { useEventListener } from "expo";
import { VideoView } from "expo-video";
import { type PropsWithChildren, useEffect, useEffectEvent, useReducer, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import type { Experience } from "../../../domain/catalogue/experience";
import { useMediaUrl } from "../../services";
import type { Presence } from "../../types/pager";
import type { Playback } from "../../types/playback";
import { Icon, Poster, Spinner } from "../ui";
import { ClipNotice } from "./ClipNotice";
import { ClipProgress } from "./ClipProgress";
import { Layer } from "./Layer";
import { useClipHealth } from "./useClipHealth";
import { usePlayer } from "./usePlayer";

interface ClipPlayerProps extends PropsWithChildren {
  of: Pick<Experience, "category" | "videoKey" | "posterKey">;
  playback: Playback;
  presence?: Presence;
}

const CENTRED = "absolute inset-0 items-center justify-center";
const FILL = { position: "absolute", width: "100%", height: "100%" } as const;

/** Fills its parent with a looping clip that a tap pauses. Children, such as scrims, lie over it. */
export function ClipPlayer({ presence = "current", ...props }: ClipPlayerProps) {
  const url = useMediaUrl(props.of.videoKey);
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  // Decoders are scarce, so a screen that is covered gives up those it isn't showing.
  const isNeeded = presence === "current" || props.playback.isActive;

  return (
    <View className="absolute inset-0 overflow-hidden">
      <Poster of={props.of} className="absolute inset-0" />
      {url && isNeeded ? (
        <LiveClip key={attempt} {...props} url={url} presence={presence} onRetry={retry} />
      ) : (
        props.children
      )}
      {!url && (
        <Layer className={CENTRED}>
          <ClipNotice kind="unavailable" />
        </Layer>
      )}
    </View>
  );
}

interface LiveClipProps extends ClipPlayerProps {
  url: string;
  onRetry(): void;
}

function LiveClip({ of, url, playback, presence, onRetry, children }: LiveClipProps) {
  const { t } = useTranslation();
  const { isActive, isOnline } = playback;
  // A reducer, because in a browser `VideoView` keeps the first callback that it is given.
  const [drawnUrl, markDrawn] = useReducer((): string | null => url, null);
  const [isPaused, setIsPaused] = useState(false);
  if (isPaused && presence === "hidden") setIsPaused(false);

  const mode = presence === "hidden" ? "cued" : isActive && !isPaused ? "playing" : "paused";
  const view = usePlayer({
    url,
    mode,
    isMuted: playback.isMuted || presence !== "current",
    onSoundRefused: () => playback.setMuted(true),
  });
  const health = useClipHealth(view.player);
  // iOS reports a first frame when its view turns ready, and a recycled view may have stayed so.
  useEventListener(view.player, "playingChange", ({ isPlaying }) => isPlaying && markDrawn());

  const retryIfStuck = useEffectEvent(() => health !== "fine" && onRetry());
  useEffect(() => {
    if (isOnline) retryIfStuck();
  }, [isOnline]);

  function notice() {
    if (health !== "fine" && !isOnline) return <ClipNotice kind="reconnect" />;
    if (health === "failed") return <ClipNotice kind="failed" onRetry={onRetry} />;
    return (
      <Pressable
        role="button"
        aria-label={t(isPaused ? "feed.video.play" : "feed.video.pause")}
        onPress={() => setIsPaused(!isPaused)}
        className={CENTRED}
      >
        {isPaused && (
          <View className="h-20 w-20 items-center justify-center rounded-full bg-night/50 pl-1">
            <Icon name="play" size={36} color="card" />
          </View>
        )}
        {mode === "playing" && health === "stalled" && <Spinner isDark />}
      </Pressable>
    );
  }

  return (
    <>
      <VideoView
        {...view}
        playsInline
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        contentFit="cover"
        // Android's default surface can't be clipped, so it would spill over the next page.
        surfaceType="textureView"
        onFirstFrameRender={markDrawn}
        style={FILL}
      />
      {drawnUrl !== url && <Poster of={of} className="absolute inset-0" />}
      {children}
      <Layer className={CENTRED}>{notice()}</Layer>
      {presence === "current" && (
        <ClipProgress key={url} player={view.player} isPlaying={mode === "playing"} />
      )}
    </>
  );
}
