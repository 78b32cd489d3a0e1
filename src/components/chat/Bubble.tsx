import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { Text } from "../ui";

interface BubbleProps extends PropsWithChildren {
  text: string;
  isOwn?: boolean;
}

/** One turn of a chat. Children, such as its time, go underneath on the same side. */
export function Bubble({ text, isOwn, children }: BubbleProps) {
  const look = isOwn ? "rounded-br-md bg-action" : "rounded-bl-md border border-line bg-card";
  return (
    <View className={`gap-1 ${isOwn ? "items-end" : "items-start"}`}>
      <View className={`max-w-[78%] rounded-[20px] px-4 py-2.5 ${look}`}>
        <Text selectable color={isOwn ? "card" : "ink"}>
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}
