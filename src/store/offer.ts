import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** The coupon code that arrived by link, kept until it is used or dismissed. */
export const offerSlice = createSlice({
  name: "offer",
  initialState: { code: null as string | null },
  reducers: {
    offerArrived: (_, { payload }: PayloadAction<string>) => ({ code: payload }),
    offerDismissed: () => ({ code: null }),
  },
});

export const { offerArrived, offerDismissed } = offerSlice.actions;
