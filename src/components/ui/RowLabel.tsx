import { View } from "react-native";
import { Text } from "./Text";

export function RowLabel({ label, hint }: { label: string; hint?: string }) {
  return (
    <View className="flex-1">
      <Text variant="strong">{label}</Text>
      {hint ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
