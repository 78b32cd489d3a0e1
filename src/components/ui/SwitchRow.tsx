import { Pressable, View } from "react-native";
import { RowLabel } from "./RowLabel";

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, which makes it easy to hit. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center gap-3 active:opacity-70"
    >
      <RowLabel label={label} hint={hint} />
      <View
        className={`w-12 rounded-full p-0.5 ${value ? "items-end bg-action" : "items-start bg-muted/60"}`}
      >
        <View className="h-6 w-6 rounded-full bg-card" />
      </View>
    </Pressable>
  );
}
