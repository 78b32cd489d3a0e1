import type { FoundCode, TravellerLedger } from "../booking/books";
import { liveHolds } from "../booking/holds";
import { priceOf } from "../booking/price";
import type { Experience } from "../catalogue/experience";
import { Refusal, type RefusalFacts, type RefusalReason } from "../refusal";
import type { Instant } from "../time";
import type { Campaign, CouponTerms, Redeemable } from "./coupon";
import { spentMinor } from "./state";

export interface Purchase {
  experience: Pick<Experience, "id" | "category" | "priceMinor" | "currency">;
  guests: number;
}

type Verdict = Refusal | undefined;

const refuse = (reason: RefusalReason, facts?: RefusalFacts) =>
  new Refusal(reason, undefined, facts);

export function usesLeft({ maxUses, usedCount, holds }: Redeemable, now: Instant): number {
  return Math.max(0, maxUses - usedCount - liveHolds(holds, now).length);
}

/** Discounts given or on hold. Only a campaign with a currency has a budget to set this against. */
export function committedMinor(campaign: Campaign, now: Instant): number {
  return liveHolds(campaign.holds, now).reduce(
    (sum, hold) => sum + hold.discountMinor,
    spentMinor(campaign),
  );
}

/**
 * Why this traveller can't use the code, on `purchase` or on anything at all. What can't be fixed
 * comes first, so that nobody adds a guest to meet the minimum of a code that is used up.
 */
export function couponRefusal(
  found: FoundCode,
  ledger: TravellerLedger,
  purchase: Purchase | undefined,
  now: Instant,
): Verdict {
  const { campaign, pools } = found;
  if (pools.some((pool) => !pool.active)) return refuse("coupon-inactive");
  return (
    windowRefusal(campaign, now) ??
    limitRefusal(found, ledger, now) ??
    (purchase && purchaseRefusal(campaign, purchase)) ??
    budgetRefusal(campaign, purchase, now)
  );
}

function windowRefusal({ validFrom, validTo, timeZone }: CouponTerms, now: Instant): Verdict {
  if (now < validFrom) return refuse("coupon-not-started", { validFrom, timeZone });
  return now > validTo ? refuse("coupon-expired") : undefined;
}

function limitRefusal(
  { campaign, pools }: FoundCode,
  ledger: TravellerLedger,
  now: Instant,
): Verdict {
  const ownUses = ledger.couponUses[campaign.code] ?? 0;
  if (ownUses >= campaign.perUserLimit) return refuse("coupon-already-used");
  if (campaign.firstBookingOnly && ledger.paidBookings > 0)
    return refuse("coupon-first-booking-only");

  // Where one of the traveller's own holds is in the way, the refusal names it as a way back.
  const ownHolds = liveHolds(ledger.holds, now).map((hold) => hold.bookingId);
  const emptyPools = pools.filter((pool) => usesLeft(pool, now) === 0);
  const withCode = ownHolds.filter((id) => campaign.holds?.[id]);
  const mostAtOnce = campaign.firstBookingOnly ? 1 : campaign.perUserLimit - ownUses;
  const blocker = withCode.find(
    (id) => withCode.length >= mostAtOnce || emptyPools.some((pool) => pool.holds?.[id]),
  );
  if (blocker) return refuse("coupon-in-use", { bookingId: blocker });

  const [earlier] = ownHolds;
  if (campaign.firstBookingOnly && earlier)
    return refuse("coupon-first-booking-only", { bookingId: earlier });
  return emptyPools.length > 0 ? refuse("coupon-exhausted") : undefined;
}

/** The checks that need only the public terms, which the app runs too to reprice at once. */
export function purchaseRefusal(terms: CouponTerms, { experience, guests }: Purchase): Verdict {
  const { currency = experience.currency, categories = [], experienceIds = [] } = terms;
  if (currency !== experience.currency) {
    return new Refusal("coupon-wrong-currency", `Coupon is for bookings in ${currency}`, {
      currency,
    });
  }

  const isScoped = categories.length + experienceIds.length > 0;
  if (
    isScoped &&
    !categories.includes(experience.category) &&
    !experienceIds.includes(experience.id)
  ) {
    return refuse("coupon-not-applicable", { categories });
  }

  const missingMinor = terms.minSubtotalMinor - priceOf(experience, guests).subtotalMinor;
  return missingMinor > 0 ? refuse("coupon-below-minimum", { missingMinor, currency }) : undefined;
}

function budgetRefusal(campaign: Campaign, purchase: Purchase | undefined, now: Instant): Verdict {
  const wantedMinor = purchase
    ? priceOf(purchase.experience, purchase.guests, campaign).discountMinor
    : 1;
  const isOver = committedMinor(campaign, now) + wantedMinor > (campaign.budgetMinor ?? Infinity);
  return isOver ? refuse("coupon-exhausted") : undefined;
}
