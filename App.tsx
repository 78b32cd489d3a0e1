import "./src/theme/global.css";
import Feather from "@expo/vector-icons/Feather";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type PropsWithChildren, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";
import { PersistGate } from "redux-persist/integration/react";
import { DialogHost } from "./src/components/overlays/Dialog";
import { ToastHost } from "./src/components/overlays/Toast";
import { i18n } from "./src/i18n";
import { AppNavigator } from "./src/navigation/AppNavigator";
import { type Services, ServicesContext } from "./src/services";
import { createAppStore } from "./src/store";
import { FONT_FILES } from "./src/theme/fonts";

void SplashScreen.preventAutoHideAsync();

/** `children` are views that the services need on screen, such as a payment sheet. */
export function App({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [{ store, persistor }] = useState(createAppStore);
  const [hasFonts, fontError] = useFonts({ ...FONT_FILES, ...Feather.font });
  if (!hasFonts && !fontError) return null;

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <PersistGate persistor={persistor} onBeforeLift={SplashScreen.hide}>
          <I18nextProvider i18n={i18n}>
            <PhoneColumn>
              <ToastHost>
                <DialogHost>
                  <StatusBar style="dark" />
                  <AppNavigator />
                  {children}
                </DialogHost>
              </ToastHost>
            </PhoneColumn>
          </I18nextProvider>
        </PersistGate>
      </StoreProvider>
    </ServicesContext>
  );
}

/** The whole screen on a phone, and a centred column in a wide window. */
function PhoneColumn({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <View className="flex-1 items-center bg-mist">
          <View role="main" className="w-full max-w-phone flex-1 overflow-hidden bg-ground">
            {children}
          </View>
        </View>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
