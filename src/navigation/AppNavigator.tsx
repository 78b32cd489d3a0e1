import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType } from "react";
import { useTranslation } from "react-i18next";
import { ScreenErrorBoundary } from "../components/navigation/ScreenErrorBoundary";
import { AccountContext, isSettled } from "../hooks/account/useAccount";
import { useSession } from "../hooks/account/useSession";
import { useDeviceWatchers } from "../hooks/useDeviceWatchers";
import { palette } from "../theme";
import type { StackRoutes } from "../types/navigation";
import { linking } from "./linking";
import { OfflineSync } from "./OfflineSync";
import { firstRunRoutes, signedInRoutes, signedOutRoutes } from "./routes";

const Stack = createNativeStackNavigator<StackRoutes>();

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.ground } };

export function AppNavigator() {
  const { t } = useTranslation();
  useDeviceWatchers();
  const session = useSession();
  const account = isSettled(session.account.data) ? session.account.data : null;
  const gateRoutes = session.userId ? firstRunRoutes : signedOutRoutes;

  return (
    <AccountContext value={account}>
      {account && <OfflineSync key={account.id} />}
      <NavigationContainer
        linking={linking}
        theme={theme}
        documentTitle={{ formatter: () => t("common.appName") }}
      >
        {/* `lastUnhandled` opens a link that arrived before sign-in, once its screen exists. */}
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
          UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        >
          {Object.entries(account ? signedInRoutes : gateRoutes).map(([name, { screen }]) => (
            <Stack.Screen
              key={name}
              name={name as keyof StackRoutes}
              component={screen as ComponentType}
            />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </AccountContext>
  );
}
