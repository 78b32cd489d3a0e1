import { View } from "react-native";
import type { Usage } from "../../../domain/couponConsole/report";

const LOOKS = {
  light: { track: "bg-action-tint", used: "bg-action", held: "bg-highlight" },
  dark: { track: "bg-card/20", used: "bg-highlight", held: "bg-card" },
};

interface UsageBarProps {
  usage: Usage;
  look?: keyof typeof LOOKS;
}

/** Always drawn beside the same figures in words, which is what a screen reader gets. */
export function UsageBar({ usage, look = "light" }: UsageBarProps) {
  const colours = LOOKS[look];
  return (
    <View aria-hidden className={`h-2 flex-row overflow-hidden rounded-full ${colours.track}`}>
      {(["used", "held"] as const)
        .filter((part) => usage[part] > 0)
        .map((part) => (
          <View
            key={part}
            className={`min-w-1.5 shrink ${colours[part]}`}
            style={{ width: `${(100 * usage[part]) / usage.limit}%` }}
          />
        ))}
    </View>
  );
}
