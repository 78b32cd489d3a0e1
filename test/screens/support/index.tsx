import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import {
  act,
  cleanupAsync,
  configure,
  fireEvent,
  fireEventAsync,
  renderAsync,
  screen,
} from "@testing-library/react-native";
import { getAuth } from "firebase/auth";
import { AppProviders } from "../../../src/AppProviders";
import { AccountContext } from "../../../src/hooks/account/useAccount";
import { createAppStore } from "../../../src/store";
import { networkChanged } from "../../../src/store/connection";
import { requests } from "../../../src/store/requests";
import { signedIn } from "../../../src/store/session";
import { anAccount } from "../../support/models";
import { server } from "./server";

export { screen, waitFor } from "@testing-library/react-native";
export { PENDING } from "./server";

configure({ asyncUtilTimeout: 20_000 });

const Stack = createNativeStackNavigator();

const standardServices = () => ({
  payments: { pay: jest.fn(async () => "paid") },
  media: { urlFor: (key) => `https://media.test/${key}`, upload: jest.fn(), remove: jest.fn() },
  tokenSources: {},
  photonUrl: "https://photon.test",
});

const stores = [];

// An unmounted screen's requests stay cached on timers that would outlive the test.
afterEach(async () => {
  await cleanupAsync();
  for (const store of stores.splice(0)) store.dispatch(requests.util.resetApiState());
  await new Promise(requestAnimationFrame);
});

async function emptyStore() {
  const { store, persistor } = createAppStore();
  await new Promise((rehydrated) => persistor.subscribe(rehydrated));
  // Nothing is saved, so nothing reaches the next test.
  persistor.pause();
  stores.push(store);
  return store;
}

/** Renders one screen as the app would. docs/testing.md explains the options. */
export async function renderScreen(Screen, options = {}) {
  const { params, account = anAccount(), live, calls, isOnline = true, actions = [] } = options;
  const services = { ...standardServices(), ...options.services };
  server.live = { ...(account && { [`users/${account.id}`]: account }), ...live };
  server.calls = { ...calls };
  getAuth().currentUser = account && {
    uid: account.id,
    email: account.email,
    displayName: account.displayName,
    providerData: [{ providerId: "password" }],
    getIdToken: async () => "token",
  };

  const store = await emptyStore();
  if (account) store.dispatch(signedIn(account.id));
  [networkChanged(isOnline), ...actions].forEach(store.dispatch);

  // The screen is alone in its stack, so each attempt to leave it ends up here.
  const navigated = jest.fn();
  const record = ({ type, payload }) => navigated(payload?.name ?? type, payload?.params);

  await renderAsync(
    <AppProviders services={services} store={store}>
      <AccountContext value={account}>
        <NavigationContainer onUnhandledAction={record}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="UnderTest" component={Screen} initialParams={params} />
          </Stack.Navigator>
        </NavigationContainer>
      </AccountContext>
    </AppProviders>,
  );
  return { store, services, navigated };
}

/** Changes what the server holds, and tells the screen's live queries. */
export function updateLive(live) {
  Object.assign(server.live, live);
  return act(async () => server.listeners.forEach((report) => report()));
}

export async function press(name, role = "button") {
  const element = await screen.findByRole(role, { name });
  // Not `fireEventAsync`: it awaits the handler's promise, which stays pending while a dialog is open.
  await act(async () => void fireEvent.press(element));
}

/** Replaces the text of the field with this label. */
export async function typeInto(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
