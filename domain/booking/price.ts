import type { CouponTerms } from "../coupons/coupon";

export interface Price {
  subtotalMinor: number;
  discountMinor: number;
  totalMinor: number;
  currency: string;
}

export type Discount = Pick<CouponTerms, "kind" | "value" | "maxDiscountMinor">;

/** Taken once on the subtotal and rounded down, never per guest. */
export function discountOn(
  subtotalMinor: number,
  { kind, value, maxDiscountMinor }: Discount,
): number {
  const offered = kind === "percent" ? Math.floor((subtotalMinor * value) / 100) : value;
  return Math.min(offered, maxDiscountMinor ?? Infinity, subtotalMinor);
}

export function priceOf(
  { priceMinor, currency }: { priceMinor: number; currency: string },
  guests: number,
  discount?: Discount,
): Price {
  const subtotalMinor = priceMinor * guests;
  const discountMinor = discount ? discountOn(subtotalMinor, discount) : 0;
  return { subtotalMinor, discountMinor, totalMinor: subtotalMinor - discountMinor, currency };
}
