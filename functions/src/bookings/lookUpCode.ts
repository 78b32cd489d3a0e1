import { campaignIdOf, type Coupon } from "../../../domain/coupons/coupon";
import { Refusal } from "../../../domain/refusal";
import { MINUTE } from "../../../domain/time";
import type { Backend } from "../platform/backend";
import { collectionOf } from "../platform/collections";
import { type RateLimit, spend } from "../platform/rateLimit";

const GUESSES: RateLimit = {
  name: "couponGuesses",
  most: 10,
  per: 10 * MINUTE,
  message: "Too many unknown codes.",
};

/** The gate that every code a traveller sends goes through first. Returns the campaign's id. */
export async function lookUpCode(backend: Backend, userId: string, code: string): Promise<string> {
  const coupon = (await collectionOf<Coupon>(backend.db, "coupons").doc(code).get()).data();
  await spend(backend, userId, GUESSES, { isFree: coupon !== undefined });
  if (!coupon) throw new Refusal("coupon-unknown");
  return campaignIdOf(coupon);
}
