import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { CODE_LIMIT, normaliseCode } from "../../domain/coupons/code";

/** What a booking in the making must remember across a restart. */
interface Checkout {
  /** The coupon code that arrived by link, kept until it is used or dismissed. */
  offerCode: string | null;
  /** The booking whose payment sheet is open. */
  payingFor: string | null;
}

const initialState: Checkout = { offerCode: null, payingFor: null };

export const checkoutSlice = createSlice({
  name: "checkout",
  initialState,
  reducers: {
    offerArrived(checkout, { payload }: PayloadAction<string>) {
      // One over the limit is enough for a huge code to be refused as too long.
      checkout.offerCode = normaliseCode(payload).slice(0, CODE_LIMIT + 1);
    },
    offerDismissed(checkout) {
      checkout.offerCode = null;
    },
    paymentOpened(checkout, { payload }: PayloadAction<string>) {
      checkout.payingFor = payload;
    },
    paymentClosed(checkout) {
      checkout.payingFor = null;
    },
  },
});

export const { offerArrived, offerDismissed, paymentOpened, paymentClosed } = checkoutSlice.actions;
