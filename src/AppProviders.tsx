import type { Store } from "@reduxjs/toolkit";
import type { PropsWithChildren } from "react";
import { I18nextProvider } from "react-i18next";
import { View } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";
import { GestureRoot } from "./components/navigation/GestureRoot";
import { DialogHost } from "./components/overlays/Dialog";
import { ToastHost } from "./components/overlays/Toast";
import { i18n } from "./i18n";
import { type Services, ServicesContext } from "./services";

interface AppProvidersProps extends PropsWithChildren {
  services: Services;
  store: Store;
}

/** What every screen needs around it. In a wide window, the app is a centred column. */
export function AppProviders({ services, store, children }: AppProvidersProps) {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureRoot>
            <SafeAreaProvider>
              <View className="flex-1 items-center bg-mist">
                <View role="main" className="w-full max-w-phone flex-1 overflow-hidden bg-ground">
                  <ToastHost>
                    <DialogHost>{children}</DialogHost>
                  </ToastHost>
                </View>
              </View>
            </SafeAreaProvider>
          </GestureRoot>
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
