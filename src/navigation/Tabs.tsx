import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { TabBar } from "../components/navigation/TabBar";
import { useInterruptedPayment } from "../hooks/booking/useInterruptedPayment";
import { useIncomingShares } from "../hooks/imports/useIncomingShares";
import { useHasUnread } from "../hooks/messages/useConversations";
import type { TabRoutes } from "../types/navigation";
import { feedTabs } from "./routes/feed";
import { hostTabs } from "./routes/hosts";
import { moodTabs } from "./routes/mood";
import { tripTabs } from "./routes/trips";

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS = Object.entries({ ...feedTabs, ...moodTabs, ...tripTabs, ...hostTabs });

export function Tabs() {
  useInterruptedPayment();
  useIncomingShares();
  const hasUnread = useHasUnread();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(([name, screen]) => (
        <Tab.Screen
          key={name}
          name={name as keyof TabRoutes}
          component={screen}
          options={{ tabBarBadge: name === "Messages" && hasUnread ? 1 : undefined }}
        />
      ))}
    </Tab.Navigator>
  );
}
