/** Every reason the server refuses a request for, with the sentence used when no better one is given. */
export const REFUSAL_MESSAGES = {
  "signed-out": "Sign in to continue.",
  forbidden: "Your account isn't allowed to do that.",
  "recent-sign-in-needed": "Sign in again to confirm that it's you.",
  "invalid-input": "Something in that request isn't valid.",
  "not-found": "We couldn't find that.",
  conflict: "That has changed since you opened it. Have another look.",
  "rate-limited": "Too many tries. Wait a few minutes and try again.",
  busy: "Lots of people are booking right now. Try again.",
  "sold-out": "There aren't enough seats left.",
  unavailable: "This isn't available any more.",
  "price-changed": "The price or terms have changed. Check them and try again.",
  "too-late-to-cancel": "It's too late to cancel this booking.",
  "unsupported-link": "That link isn't from a supported platform.",
  "coupon-unknown": "Coupon not found",
  "coupon-inactive": "Coupon no longer active",
  "coupon-not-started": "Coupon not valid yet",
  "coupon-expired": "Coupon expired",
  "coupon-below-minimum": "Coupon needs a larger booking",
  "coupon-exhausted": "Coupon used up",
  "coupon-already-used": "Coupon already used",
  "coupon-in-use": "Coupon is held by another of your bookings",
  "coupon-wrong-currency": "Coupon is for another currency",
  "coupon-not-applicable": "Coupon doesn't cover this experience",
  "coupon-first-booking-only": "Coupon is for a first booking only",
} as const;

export type RefusalReason = keyof typeof REFUSAL_MESSAGES;

/** What helps the user act on a refusal, such as the field at fault or the seats left. */
export type RefusalFacts = Record<string, string | number | boolean | string[]>;

/** An expected "no". It reaches the app as an `HttpsError` whose details hold the reason and facts. */
export class Refusal extends Error {
  constructor(
    readonly reason: RefusalReason,
    message: string = REFUSAL_MESSAGES[reason],
    readonly facts: RefusalFacts = {},
  ) {
    super(message);
  }
}
