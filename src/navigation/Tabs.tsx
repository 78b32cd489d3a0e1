import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { ScreenErrorBoundary } from "../components/navigation/ScreenErrorBoundary";
import { TabBar } from "../components/navigation/TabBar";
import { useInterruptedPayment } from "../hooks/booking/useInterruptedPayment";
import { useIncomingShares } from "../hooks/imports/useIncomingShares";
import { useHasUnread } from "../hooks/messages/useConversations";
import { FeedScreen } from "../screens/feed/FeedScreen";
import { ConversationsScreen } from "../screens/messages/ConversationsScreen";
import { MoodScreen } from "../screens/mood/MoodScreen";
import { ProfileScreen } from "../screens/profile/ProfileScreen";
import { TripsScreen } from "../screens/trips/TripsScreen";
import type { TabRoutes } from "../types/navigation";

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  useInterruptedPayment();
  useIncomingShares();
  const hasUnread = useHasUnread();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenErrorBoundary isTab>{children}</ScreenErrorBoundary>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Mood" component={MoodScreen} />
      <Tab.Screen name="Trips" component={TripsScreen} />
      <Tab.Screen
        name="Messages"
        component={ConversationsScreen}
        options={{ tabBarBadge: hasUnread ? 1 : undefined }}
      />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
