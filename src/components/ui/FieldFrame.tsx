import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { Text } from "./Text";
import { useVoiceOverAnnouncement } from "./useVoiceOverAnnouncement";

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above any input, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: PropsWithChildren<FieldFrameProps>) {
  useVoiceOverAnnouncement(error);
  const note = error || hint;
  return (
    <View className="gap-1.5">
      <Text variant="smallStrong">{label}</Text>
      {children}
      {note ? (
        <Text
          role={error ? "alert" : undefined}
          aria-live={error ? "polite" : undefined}
          variant="small"
          color={error ? "bad" : "muted"}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

export function fieldBox(error: string | undefined): string {
  return `min-h-12 rounded-field border bg-card px-3.5 ${error ? "border-bad" : "border-line focus:border-action"}`;
}
