import { combineSlices, type UnknownAction } from "@reduxjs/toolkit";
import { connectionSlice } from "./connection";
import { feedSlice } from "./feed";
import { checkoutSlice } from "./checkout";
import { outboxSlice } from "./outbox";
import { preferencesSlice } from "./preferences";
import { requests } from "./requests";
import { sessionSlice, signedIn, signedOut } from "./session";
import { snapshotShelves } from "./snapshots";

const slices = combineSlices(
  sessionSlice,
  connectionSlice,
  preferencesSlice,
  checkoutSlice,
  feedSlice,
  outboxSlice,
  requests,
  snapshotShelves,
);

export type AppState = ReturnType<typeof slices>;

/** The state belongs to one user: it is emptied when they sign out or someone else signs in. */
export function appReducer(state: AppState | undefined, action: UnknownAction): AppState {
  const owner = state?.session.userId;
  const changesHands =
    signedOut.match(action) || (signedIn.match(action) && owner && owner !== action.payload);
  return slices(changesHands ? { connection: state?.connection } : state, action);
}
