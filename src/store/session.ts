import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

interface Session {
  /** Whose data the store holds. An expired sign-in keeps it, so that unsent edits survive. */
  userId: string | null;
  status: "signedOut" | "signedIn" | "expired";
}

const initialState: Session = { userId: null, status: "signedOut" };

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    signedIn: (_, { payload }: PayloadAction<string>): Session => ({
      userId: payload,
      status: "signedIn",
    }),
    signedOut: () => initialState,
    signInLost(session) {
      if (session.status === "signedIn") session.status = "expired";
    },
  },
});

export const { signedIn, signedOut, signInLost } = sessionSlice.actions;
