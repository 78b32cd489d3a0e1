import { z } from "zod";
import { LISTING_LIMITS } from "../catalogue/experience";
import { MAX_CAPACITY } from "../catalogue/slot";
import { contract } from "../contract";
import { couponCode, couponCodeOrBlank } from "../coupons/code";
import type { CouponTerms } from "../coupons/coupon";
import { documentId, makeOptional, wholeNumber } from "../fields";
import { currencyCode } from "../money";
import type { BookingStatus } from "./booking";
import type { Price } from "./price";

const guests = wholeNumber(1, MAX_CAPACITY);
const ofBooking = z.object({ bookingId: documentId });

export interface PaymentReference {
  bookingId: string;
  status: BookingStatus;
  paymentIntentId: string;
}

/** Repeating a `requestId` gives the same booking, so a lost reply is safe to ask for again. */
export const createBooking = contract(
  "createBooking",
  z.object({
    requestId: z.guid("Send a UUID.").toLowerCase(),
    slotId: documentId,
    guests,
    couponCode: couponCodeOrBlank.nullish().transform((code) => code || undefined),
    expectedTotalMinor: z.int().min(0),
    expectedCurrency: makeOptional(currencyCode),
    expectedCancelHours: makeOptional(z.int().min(0).max(LISTING_LIMITS.cancelHoursBefore)),
  }),
).gives<PaymentReference>();

/** Opens the payment of a hold whose `createBooking` was cut off before it could. */
export const resumePayment = contract("resumePayment", ofBooking).gives<PaymentReference>();

/** With `onlyIfHeld`, a booking whose payment has just arrived is kept rather than refunded. */
export const cancelBooking = contract(
  "cancelBooking",
  ofBooking.extend({ onlyIfHeld: makeOptional(z.boolean()) }),
).gives<{
  status: BookingStatus;
}>();

/** A code alone gives its public terms. With a slot and guests, it gives the price too. */
export const validateCoupon = contract(
  "validateCoupon",
  z
    .object({ code: couponCode, slotId: makeOptional(documentId), guests: makeOptional(guests) })
    .refine(
      (input) => !input.slotId === !input.guests,
      "Send slotId and guests together, or neither.",
    ),
).gives<{ terms: CouponTerms } & Partial<Price>>();
