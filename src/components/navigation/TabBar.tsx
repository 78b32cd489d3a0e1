import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import type { IconName } from "../../types/icon";
import type { TabRoutes } from "../../types/navigation";
import { Icon, Text } from "../ui";

const ICONS: Record<keyof TabRoutes, IconName> = {
  Feed: "play-circle",
  Mood: "zap",
  Trips: "map",
  Messages: "message-circle",
  Profile: "user",
};

const DARK = { bar: "border-night bg-night", pill: "bg-card/20", on: "card", off: "mist" } as const;
const LIGHT = {
  bar: "border-line bg-card",
  pill: "bg-action-tint",
  on: "action",
  off: "muted",
} as const;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const look = state.routes[state.index]?.name === "Feed" ? DARK : LIGHT;

  return (
    <View
      role="tablist"
      className={`flex-row border-t px-1 pt-1.5 ${look.bar}`}
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const tab = t(`common.tabs.${name}`);
        const isCurrent = index === state.index;
        const hasNews = Boolean(descriptors[route.key]?.options.tabBarBadge);
        const color = isCurrent ? look.on : look.off;
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={hasNews ? t("common.tabWithNews", { tab }) : tab}
            aria-selected={isCurrent}
            onPress={() => navigation.navigate(route.name, route.params)}
            className="min-h-12 flex-1 items-center justify-center gap-0.5 active:opacity-70"
          >
            <View
              className={`h-7 w-11 items-center justify-center rounded-full ${isCurrent ? look.pill : "bg-transparent"}`}
            >
              <Icon name={ICONS[name]} color={color} />
              {hasNews && (
                <View className="absolute right-2 top-0 h-2.5 w-2.5 rounded-full bg-coral" />
              )}
            </View>
            <Text variant="tiny" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {tab}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
