// Everything that needs a phone or a network. jest-expo doubles the other native modules.
import "react-native-gesture-handler/jestSetup";
import { AppState } from "react-native";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

/** A module with `exports`, whose every other export is a `jest.fn()` that resolves. */
function mockModule(exports) {
  return new Proxy(
    { __esModule: true, ...exports },
    { get: (module, name) => (module[name] ??= jest.fn(async () => {})) },
  );
}

jest.mock("firebase/auth", () => {
  const auth = { currentUser: null };
  return mockModule({
    getAuth: () => auth,
    onAuthStateChanged: () => () => {},
    GoogleAuthProvider: { credential: (idToken) => ({ providerId: "google.com", idToken }) },
    EmailAuthProvider: { credential: (email, password) => ({ email, password }) },
    OAuthProvider: function (providerId) {
      this.credential = (token) => ({ providerId, ...token });
    },
  });
});

jest.mock("firebase/firestore", () =>
  mockModule({
    collection: (_firestore, path) => ({ path }),
    doc: (_firestore, path) => ({ path }),
    query: (collection) => collection,
  }),
);

jest.mock("../../../src/api/firestore", () => {
  const real = jest.requireActual("../../../src/api/firestore");
  const { listen, read } = jest.requireActual("./server");
  const answered = (live, otherwise) => ({
    ...live,
    listen: (listener) => listen(live.key, otherwise, listener),
  });
  return {
    ...real,
    liveDocument: (...args) => answered(real.liveDocument(...args), null),
    liveList: (...args) => answered(real.liveList(...args), []),
    fetchDocument: (path) => read(path, null),
    fetchList: (query) => read(query.path, []),
  };
});

jest.mock("firebase/functions", () => {
  const { answerCall } = jest.requireActual("./server");
  return mockModule({
    FunctionsError: jest.requireActual("firebase/functions").FunctionsError,
    httpsCallable: (_functions, name) =>
      Object.assign(async (input) => ({ data: await answerCall(name, input) }), {
        async stream(input, { signal } = {}) {
          const answer = await answerCall(name, input, signal);
          return answer?.stream ? answer : { stream: [], data: Promise.resolve(answer) };
        },
      }),
  });
});

jest.mock("../../../src/api/places", () => ({ findPlaces: jest.fn(async () => []) }));

jest.mock("expo-video", () => {
  const { useState } = jest.requireActual("react");
  const { EventEmitter } = jest.requireActual("expo");
  function createPlayer(setUp) {
    const player = Object.assign(new EventEmitter(), {
      status: "readyToPlay",
      currentTime: 0,
      duration: 0,
      playing: false,
      play: () => (player.playing = true),
      pause: () => void (player.playing = false),
      replaceAsync: async (source) => void (player.source = source),
    });
    setUp?.(player);
    return player;
  }
  return {
    VideoView: "VideoView",
    useVideoPlayer: (_source, setUp) => useState(() => createPlayer(setUp))[0],
  };
});

jest.mock("react-native-maps", () => mockModule({ default: "MapView", Marker: "Marker" }));
jest.mock("@react-native-community/datetimepicker", () =>
  mockModule({ default: "DateTimePicker", DateTimePickerAndroid: { open: jest.fn() } }),
);
jest.mock("expo-sharing", () => mockModule({ getSharedPayloads: jest.fn(() => []) }));
jest.mock("expo-crypto", () =>
  mockModule({ randomUUID: jest.requireActual("node:crypto").randomUUID }),
);

// expo-linking takes the app's scheme from here.
jest.mock("expo-constants", () => {
  const real = jest.requireActual("expo-constants");
  const expoConfig = jest.requireActual("../../../app.json").expo;
  return {
    ...real,
    __esModule: true,
    default: { expoConfig, executionEnvironment: "bare", linkingUri: "" },
  };
});

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = "active";
});
