import type { Holds } from "../booking/holds";
import type { Category } from "../catalogue/experience";
import type { Day, Instant } from "../time";

/** What anyone who knows the code may see. */
export interface CouponTerms {
  code: string;
  kind: "percent" | "fixed";
  /** A percentage, or minor units of `currency`. */
  value: number;
  /** Set whenever the coupon names an amount. Without it, any currency will do. */
  currency?: string;
  minSubtotalMinor: number;
  maxDiscountMinor?: number;
  /** With neither list, every experience is covered; with both, those that either one names. */
  categories?: Category[];
  experienceIds?: string[];
  firstBookingOnly?: boolean;
  perUserLimit: number;
  /** The first and the last millisecond of whole days in `timeZone`. */
  validFrom: Instant;
  validTo: Instant;
  timeZone: string;
}

/** One currency's share of a campaign. Uses, sales and discounts leave out what was refunded. */
export interface CampaignTotals {
  uses: number;
  salesMinor: number;
  discountsMinor: number;
  refunds: number;
  refundedMinor: number;
}

/** Something with a limited number of uses, which a hold reserves and a payment takes. */
export interface Redeemable {
  code: string;
  active: boolean;
  maxUses: number;
  usedCount: number;
  holds?: Holds<{ discountMinor: number }>;
}

/** coupons/{code}: a public code, or the shared terms and counters of a batch. */
export interface Campaign extends CouponTerms, Redeemable {
  budgetMinor?: number;
  /** Stored for the console's filter, since a query can't compare two fields. */
  isUsedUp?: boolean;
  totals?: Record<string, CampaignTotals>;
  /** Uses by the day they were paid, in `timeZone`. */
  usesByDay?: Record<Day, number>;
}

/** coupons/{code}: one single-use code of a batch. */
export interface BatchCode extends Redeemable {
  campaignId: string;
}

export type Coupon = Campaign | BatchCode;

export function isBatchCode(coupon: Coupon): coupon is BatchCode {
  return "campaignId" in coupon;
}

export function campaignIdOf(coupon: Coupon): string {
  return isBatchCode(coupon) ? coupon.campaignId : coupon.code;
}

/** Leaves out the limits and results, which are the curators' business. */
export function publicTerms(campaign: Campaign, code: string): CouponTerms {
  return {
    code,
    kind: campaign.kind,
    value: campaign.value,
    currency: campaign.currency,
    minSubtotalMinor: campaign.minSubtotalMinor,
    maxDiscountMinor: campaign.maxDiscountMinor,
    categories: campaign.categories,
    experienceIds: campaign.experienceIds,
    firstBookingOnly: campaign.firstBookingOnly,
    perUserLimit: campaign.perUserLimit,
    validFrom: campaign.validFrom,
    validTo: campaign.validTo,
    timeZone: campaign.timeZone,
  };
}
