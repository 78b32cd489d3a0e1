import "./src/theme/global.css";
import Feather from "@expo/vector-icons/Feather";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type PropsWithChildren, useState } from "react";
import { PersistGate } from "redux-persist/integration/react";
import { AppProviders } from "./src/AppProviders";
import { AppNavigator } from "./src/navigation/AppNavigator";
import type { Services } from "./src/services";
import { createAppStore } from "./src/store";
import { FONT_FILES } from "./src/theme/fonts";

void SplashScreen.preventAutoHideAsync();

/** `children` are views that the services need on screen, such as a payment sheet. */
export function App({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [{ store, persistor }] = useState(createAppStore);
  const [hasFonts, fontError] = useFonts({ ...FONT_FILES, ...Feather.font });
  if (!hasFonts && !fontError) return null;

  return (
    <AppProviders services={services} store={store}>
      <PersistGate persistor={persistor} onBeforeLift={SplashScreen.hide}>
        <StatusBar style="dark" />
        <AppNavigator />
        {children}
      </PersistGate>
    </AppProviders>
  );
}
