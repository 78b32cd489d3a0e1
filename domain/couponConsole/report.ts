import { type Booking, type BookingStatus, statusAt } from "../booking/booking";
import { liveHolds } from "../booking/holds";
import { committedMinor } from "../coupons/checks";
import {
  type BatchCode,
  type CampaignTotals,
  type CouponTerms,
  publicTerms,
} from "../coupons/coupon";
import { type CampaignState, campaignState, spentMinor } from "../coupons/state";
import type { Day, Instant } from "../time";
import { campaignName, type ManagedCampaign, printedBatchCode } from "./campaign";

/** How much of a limit paid bookings have taken, and how much live holds reserve. */
export interface Usage {
  limit: number;
  used: number;
  held: number;
}

/** A row of the list. */
export interface CampaignSummary extends Pick<ManagedCampaign, "note" | "batch"> {
  id: string;
  name: string;
  state: CampaignState;
  terms: CouponTerms;
  uses: Usage;
  /** In minor units of the terms' currency. */
  budget?: Usage;
}

/** Who did something and when. The name is absent once their account is deleted. */
export interface Signature {
  name?: string;
  at: Instant;
}

export interface CampaignReport extends CampaignSummary {
  usesLeft: number;
  /** A batch's codes that were stopped one by one before anyone used them. */
  usesStopped: number;
  totals: Record<string, CampaignTotals>;
  usesByDay: Record<Day, number>;
  latestUses: CouponUse[];
  created: Signature;
  changed?: Signature;
}

export interface CouponUse extends Pick<
  Booking,
  | "id"
  | "reference"
  | "title"
  | "guests"
  | "currency"
  | "subtotalMinor"
  | "discountMinor"
  | "totalMinor"
> {
  code: string;
  state: "used" | "held" | "refunded";
  /** When it was paid, or held if it never was. */
  at: Instant;
}

export interface BatchCodeSummary {
  /** As printed, with its hyphens. */
  code: string;
  state: "unused" | "held" | "used";
  active: boolean;
}

export function summariseCampaign(campaign: ManagedCampaign, now: Instant): CampaignSummary {
  const { code, note, batch, maxUses, usedCount, holds, budgetMinor } = campaign;
  const spent = spentMinor(campaign);
  return {
    id: code,
    name: campaignName(campaign),
    note,
    batch,
    state: campaignState(campaign, now),
    terms: publicTerms(campaign, code),
    uses: { limit: maxUses, used: usedCount, held: liveHolds(holds, now).length },
    budget: budgetMinor
      ? { limit: budgetMinor, used: spent, held: committedMinor(campaign, now) - spent }
      : undefined,
  };
}

export function summariseBatchCode(
  { code, active, usedCount, holds }: BatchCode,
  now: Instant,
): BatchCodeSummary {
  const whenUnpaid = liveHolds(holds, now).length > 0 ? "held" : "unused";
  return { code: printedBatchCode(code), state: usedCount > 0 ? "used" : whenUnpaid, active };
}

const USE_STATES: Partial<Record<BookingStatus, CouponUse["state"]>> = {
  held: "held",
  paid: "used",
  completed: "used",
  refunded: "refunded",
};

/** A hold that ended unpaid cost nothing, so it is no use. */
export const STATUSES_OF_USES = Object.keys(USE_STATES);

export function usesAmong(bookings: Booking[], now: Instant): CouponUse[] {
  return bookings.flatMap((booking) => {
    const state = USE_STATES[statusAt(booking, now)];
    if (!state) return [];
    const { couponCode = "", campaignId } = booking;
    return {
      id: booking.id,
      code: couponCode === campaignId ? couponCode : printedBatchCode(couponCode),
      state,
      at: booking.paidAt ?? booking.createdAt,
      reference: booking.reference,
      title: booking.title,
      guests: booking.guests,
      currency: booking.currency,
      subtotalMinor: booking.subtotalMinor,
      discountMinor: booking.discountMinor,
      totalMinor: booking.totalMinor,
    };
  });
}
