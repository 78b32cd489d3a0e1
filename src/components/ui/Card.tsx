import type { PropsWithChildren } from "react";
import { Pressable, View } from "react-native";
import { elevation } from "../../theme";

interface CardProps extends PropsWithChildren {
  /** Replaces the default padding and gap. */
  className?: string;
  onPress?(): void;
}

export function Card({ className = "gap-3 p-4", onPress, children }: CardProps) {
  const surface = `rounded-card bg-card ${className}`;
  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`active:opacity-70 ${surface}`}
      style={elevation.card}
    >
      {children}
    </Pressable>
  ) : (
    <View className={surface} style={elevation.card}>
      {children}
    </View>
  );
}
