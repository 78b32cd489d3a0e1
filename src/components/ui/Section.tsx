import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { Text } from "./Text";

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="gap-3">
      <Text role="heading" aria-level={2} variant="label" color="action">
        {title}
      </Text>
      {children}
    </View>
  );
}
