import type { PropsWithChildren } from "react";
import { View } from "react-native";
import type { IconName } from "../../types/icon";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  detail?: string;
  /** For the feed's dark ground. */
  isDark?: boolean;
}

/** Says why there is nothing to show. Its children are the ways on from here. */
export function EmptyState({ icon, title, detail, isDark, children }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-3 px-6 py-8">
      <View
        className={`h-16 w-16 items-center justify-center rounded-full ${isDark ? "bg-card/10" : "bg-action-tint"}`}
      >
        <Icon name={icon} size={28} color={isDark ? "highlight" : "action"} />
      </View>
      <Text variant="title" color={isDark ? "card" : "ink"} className="text-center">
        {title}
      </Text>
      {detail ? (
        <Text color={isDark ? "mist" : "muted"} className="text-center">
          {detail}
        </Text>
      ) : null}
      {children && <View className="w-full max-w-64 gap-2 pt-2">{children}</View>}
    </View>
  );
}
