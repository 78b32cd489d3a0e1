import { configureStore } from "@reduxjs/toolkit";
import { useDispatch, useSelector } from "react-redux";
import { persistReducer, persistStore } from "redux-persist";
import { appReducer, type AppState } from "./reducer";
import { requests } from "./requests";
import { sliceStorage } from "./sliceStorage";

/** Raise this, with a redux-persist migration, whenever a persisted slice changes shape. */
const STORED_VERSION = 1;

const PERSISTED: (keyof AppState)[] = [
  "session",
  "preferences",
  "checkout",
  "feed",
  "outbox",
  "recent",
  "always",
];

export function createAppStore() {
  const store = configureStore({
    reducer: persistReducer(
      // With a timeout, a slow read would count as "nothing stored" and be overwritten.
      {
        key: "oddjaunt",
        version: STORED_VERSION,
        storage: sliceStorage,
        whitelist: PERSISTED,
        timeout: 0,
      },
      appReducer,
    ),
    // Both checks walk the whole state on every action, which makes swiping stutter in development.
    middleware: (defaults) =>
      defaults({ serializableCheck: false, immutableCheck: false }).concat(requests.middleware),
  });
  return { store, persistor: persistStore(store) };
}

export type AppDispatch = ReturnType<typeof createAppStore>["store"]["dispatch"];

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();
