import { createSelector } from "@reduxjs/toolkit";
import { type OwnList, withWrites } from "../../domain/ownLists";
import { liveOwnList, type OwnModels } from "../api/ownLists";
import { isEdit, isRefused } from "./outbox";
import type { AppState } from "./reducer";
import { storedResult } from "./snapshots";

const NOTHING: never[] = [];

const selectWaitingWrites = createSelector([(state: AppState) => state.outbox], (outbox) =>
  outbox.filter(isEdit).flatMap((edit) => (isRefused(edit) ? [] : edit.writes)),
);

function selectorOf<List extends OwnList>(list: List): (state: AppState) => OwnModels[List][] {
  return createSelector(
    [
      (state: AppState) => storedResult(state, liveOwnList(state.session.userId ?? "", list)),
      selectWaitingWrites,
    ],
    (stored = NOTHING, writes) => withWrites(list, stored, writes),
  );
}

/** Each list as its owner sees it: the server's last word, with the waiting edits on top. */
export const selectOwn: { [List in OwnList]: (state: AppState) => OwnModels[List][] } = {
  wishlist: selectorOf("wishlist"),
  itineraries: selectorOf("itineraries"),
  itineraryItems: selectorOf("itineraryItems"),
  readMarkers: selectorOf("readMarkers"),
};

export const selectSavedIds = createSelector(
  [selectOwn.wishlist],
  (wishlist) => new Set(wishlist.map(({ experienceId }) => experienceId)),
);
