import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";
import { DialogHost } from "../../../src/components/overlays/Dialog";
import { ToastHost } from "../../../src/components/overlays/Toast";
import { i18n } from "../../../src/i18n";
import { ServicesContext } from "../../../src/services";

export function AppProviders({ services, store, children }) {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <ToastHost>
                <DialogHost>{children}</DialogHost>
              </ToastHost>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
