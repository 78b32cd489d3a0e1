import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { type Tone, TONES } from "../../theme";
import type { IconName } from "../../types/icon";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { useVoiceOverAnnouncement } from "./useVoiceOverAnnouncement";

const ICONS: Record<Tone, IconName> = {
  neutral: "info",
  action: "info",
  good: "check-circle",
  caution: "alert-circle",
  bad: "alert-triangle",
};

interface NoticeProps extends PropsWithChildren {
  /** Nothing is drawn without one, so `failure?.message` can be passed as it is. */
  message: string | undefined;
  tone?: Tone;
  icon?: IconName;
}

/** A line of feedback in place. Children, such as buttons, go under the message. */
export function Notice({ message, tone = "bad", icon = ICONS[tone], children }: NoticeProps) {
  useVoiceOverAnnouncement(tone === "bad" ? message : undefined);
  if (!message) return null;
  const { color, ground } = TONES[tone];
  return (
    <View
      role={tone === "bad" ? "alert" : "status"}
      aria-live="polite"
      className={`gap-2 rounded-field p-3 ${ground}`}
    >
      <View className="flex-row items-center gap-3">
        <Icon name={icon} size={16} color={color} />
        <Text variant="small" color={color} className="flex-1">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
