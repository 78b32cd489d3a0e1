import type { Experience } from "../catalogue/experience";
import type { Slot } from "../catalogue/slot";
import {
  type Campaign,
  campaignIdOf,
  type Coupon,
  isBatchCode,
  type Redeemable,
} from "../coupons/coupon";
import type { Instant } from "../time";
import type { Booking } from "./booking";
import type { Holds } from "./holds";

/** One traveller's counts, in one document so that their limits hold across slots and coupons. */
export interface TravellerLedger {
  holds: Holds<{ slotId: string }>;
  recentHolds: { slotId: string; heldAt: Instant }[];
  paidBookings: number;
  /** Paid uses by campaign. */
  couponUses: Record<string, number>;
}

export const emptyLedger = (): TravellerLedger => ({
  holds: {},
  recentHolds: [],
  paidBookings: 0,
  couponUses: {},
});

/** A call owed to the card processor. It is recorded first, and removed once the call has worked. */
export interface Debt {
  kind: "refund" | "cancelIntent";
  paymentIntentId: string;
  createdAt: Instant;
}

/** The records that one decision looks at, by id. Every transition takes and returns these. */
export interface Books {
  bookings: Record<string, Booking>;
  slots: Record<string, Slot>;
  experiences: Record<string, Experience>;
  coupons: Record<string, Coupon>;
  ledgers: Record<string, TravellerLedger>;
  debts: Record<string, Debt>;
}

export interface FoundCode {
  campaign: Campaign;
  /** Everything whose uses the code draws on: the campaign, and a batch's own code. */
  pools: Redeemable[];
}

export function findCode({ coupons }: Books, code: string | undefined): FoundCode | undefined {
  const coupon = code ? coupons[code] : undefined;
  const campaign = coupon && coupons[campaignIdOf(coupon)];
  if (!campaign || isBatchCode(campaign)) return undefined;
  return { campaign, pools: isBatchCode(coupon) ? [campaign, coupon] : [campaign] };
}
