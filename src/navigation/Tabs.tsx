import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { TabBar } from "../components/navigation/TabBar";
import { Spinner } from "../components/ui";
import type { TabRoutes } from "../types/navigation";
import { feedTabs } from "./routes/feed";
import { hostTabs } from "./routes/hosts";
import { moodTabs } from "./routes/mood";
import { tripTabs } from "./routes/trips";

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS = Object.entries({ ...feedTabs, ...moodTabs, ...tripTabs, ...hostTabs });

export function Tabs() {
  if (TABS.length === 0) return <Spinner />;
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(([name, screen]) => (
        <Tab.Screen key={name} name={name as keyof TabRoutes} component={screen} />
      ))}
    </Tab.Navigator>
  );
}
