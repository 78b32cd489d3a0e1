import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { NamedPosition, Position } from "../../domain/distance";

interface Preferences {
  usesLocation: boolean;
  /** The last position read, while `usesLocation` is on. */
  position: Position | null;
  /** A city picked in the feed, which wins over the position and the home city. */
  visiting: NamedPosition | null;
}

const initialState: Preferences = { usesLocation: false, position: null, visiting: null };

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    locationToggled(preferences, { payload: isOn }: PayloadAction<boolean>) {
      preferences.usesLocation = isOn;
      if (isOn) preferences.visiting = null;
      else preferences.position = null;
    },
    positionRead(preferences, { payload }: PayloadAction<Position | null>) {
      if (preferences.usesLocation) preferences.position = payload;
    },
    cityVisited(preferences, { payload }: PayloadAction<NamedPosition | null>) {
      preferences.visiting = payload;
    },
  },
});

export const { locationToggled, positionRead, cityVisited } = preferencesSlice.actions;
