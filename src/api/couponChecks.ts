import type { z } from "zod";
import { validateCoupon } from "../../domain/booking/contracts";
import type { CouponTerms } from "../../domain/coupons/coupon";
import type { Failure } from "../types/remote";
import { call } from "./call";
import { asRefusal, toFailure } from "./failure";

export type CouponQuestion = z.input<typeof validateCoupon.input>;

export interface CouponAnswer {
  terms?: CouponTerms;
  refusal?: Failure;
}

/** A refusal is an answer to keep: asking again about an unknown code would count as guessing. */
export async function checkCoupon(question: CouponQuestion): Promise<CouponAnswer> {
  try {
    return await call(validateCoupon, question);
  } catch (error) {
    if (asRefusal(error)) return { refusal: toFailure(error) };
    throw error;
  }
}
