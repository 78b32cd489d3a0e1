import { View } from "react-native";
import { type Tone, TONES } from "../../theme";
import type { IconName } from "../../types/icon";
import { Icon } from "./Icon";
import { Text } from "./Text";

const GLASS = { color: "card", ground: "bg-card/20" } as const;

interface BadgeProps {
  label: string;
  /** `glass` sits on a dark scrim. */
  tone?: Tone | "glass";
  icon?: IconName;
}

export function Badge({ label, tone = "neutral", icon }: BadgeProps) {
  const { color, ground } = tone === "glass" ? GLASS : TONES[tone];
  return (
    <View className={`flex-row items-center gap-1 rounded-full px-2.5 py-1 ${ground}`}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="badge" color={color}>
        {label}
      </Text>
    </View>
  );
}
