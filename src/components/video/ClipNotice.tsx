import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, Icon, Text } from "../ui";

const ICONS = {
  reconnect: "wifi-off",
  failed: "alert-triangle",
  unavailable: "video-off",
} as const;

interface ClipNoticeProps {
  kind: keyof typeof ICONS;
  onRetry?(): void;
}

/** Says, over the poster, why the clip isn't playing. */
export function ClipNotice({ kind, onRetry }: ClipNoticeProps) {
  const { t } = useTranslation();
  return (
    <View role="status" className="max-w-48 items-center gap-2 rounded-card bg-night/80 p-4">
      <Icon name={ICONS[kind]} size={24} color="highlight" />
      <Text variant="strong" color="card" className="text-center">
        {t(`feed.video.${kind}`)}
      </Text>
      {onRetry && <Button isCompact variant="glass" label={t("common.retry")} onPress={onRetry} />}
    </View>
  );
}
