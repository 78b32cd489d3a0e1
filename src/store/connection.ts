import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export const connectionSlice = createSlice({
  name: "connection",
  initialState: { isOnline: true, clockSkew: 0 },
  reducers: {
    networkChanged(connection, { payload }: PayloadAction<boolean>) {
      connection.isOnline = payload;
    },
    clockMeasured(connection, { payload }: PayloadAction<number>) {
      connection.clockSkew = payload;
    },
  },
});

export const { networkChanged, clockMeasured } = connectionSlice.actions;
