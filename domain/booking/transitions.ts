import { produce } from "immer";
import { Refusal } from "../refusal";
import type { Instant } from "../time";
import { dropLapsedHolds, isStanding, moveTo } from "./accounting";
import { type Booking, isRefundable, statusAt } from "./booking";
import type { Books, Debt } from "./books";
import { hasLapsed } from "./holds";
import { quote } from "./quote";

/** A pure step in a booking's life. Applying it a second time changes nothing. */
export type Transition = (books: Books, bookingId: string, now: Instant) => Books;

export interface Payment {
  paymentIntentId: string;
  amountMinor: number;
  currency: string;
}

export function bookingIn(books: Books, bookingId: string): Booking {
  const booking = books.bookings[bookingId];
  if (!booking) throw new Refusal("not-found", "We couldn't find that booking.");
  return booking;
}

function transition(edit: (draft: Books, booking: Booking, now: Instant) => void): Transition {
  return (books, bookingId, now) =>
    produce(books, (draft) => edit(draft, bookingIn(draft, bookingId), now));
}

/** Expires a lapsed hold, or completes a paid booking that has started. */
export const catchUp = transition((books, booking, now) => {
  const status = statusAt(booking, now);
  if (status === "expired") endHold(books, booking, now);
  // A date that was called off never took place: its guests stay paid until they are refunded.
  else if (books.slots[booking.slotId]?.callOffReason === undefined) booking.status = status;
});

/** Ends an unpaid hold, and leaves any other booking alone. */
export const release = transition(endHold);

/** The traveller's own cancellation: releases a hold, or refunds up to the deadline. */
export const cancel = transition((books, booking, now) => {
  if (isRefundable(booking, now)) return refund(books, booking, now);
  if (booking.status === "paid" || booking.status === "completed") {
    throw new Refusal("too-late-to-cancel", undefined, { cancelDeadline: booking.cancelDeadline });
  }
  endHold(books, booking, now);
});

/** The host's cancellation, which refunds whatever the deadline. */
export const callOff = (reason: string) =>
  transition((books, booking, now) => {
    if (booking.status === "paid") refund(books, booking, now);
    else if (booking.status === "held") endHold(books, booking, now);
    else return;
    booking.callOffReason = reason;
  });

export const attachIntent = (paymentIntentId: string) =>
  transition((books, booking, now) => {
    if (booking.paymentIntentId) return;
    booking.paymentIntentId = paymentIntentId;
    // The hold ended while the processor was answering.
    if (booking.status !== "held") owe(books, "cancelIntent", paymentIntentId, now);
  });

/** A verified payment pays for its booking or is refunded. Money is never kept without a seat. */
export const receive =
  (payment: Payment): Transition =>
  (books, bookingId, now) =>
    produce(books, (draft) => {
      const booking = draft.bookings[bookingId];
      if (booking?.totalMinor) booking.paymentIntentId ||= payment.paymentIntentId;
      if (booking?.paymentIntentId !== payment.paymentIntentId) {
        return owe(draft, "refund", payment.paymentIntentId, now);
      }
      if (["paid", "completed", "refunded"].includes(booking.status)) return;

      const isExact =
        payment.amountMinor === booking.totalMinor && payment.currency === booking.currency;
      const callOffReason = draft.slots[booking.slotId]?.callOffReason;
      if (callOffReason !== undefined) booking.callOffReason = callOffReason;
      else if (isExact && hasSeats(draft, booking, now)) return settle(draft, booking, now);
      refund(draft, booking, now);
    });

/** A zero total goes through the same settlement, with no processor. */
export const settleFree = transition(settle);

function hasSeats(books: Books, booking: Booking, now: Instant): boolean {
  if (booking.status === "cancelled") return false;
  if (booking.status === "held" && isStanding(books, booking, now)) return true;

  // The payment is late, so it counts only if the same booking could be made now.
  moveTo(books, booking, "expired");
  dropLapsedHolds(books, booking, now);
  try {
    const { price } = quote(books, booking, now);
    const isSamePrice =
      price.totalMinor === booking.totalMinor && price.discountMinor === booking.discountMinor;
    const hasAccount = booking.userId in books.ledgers;
    return isSamePrice && price.currency === booking.currency && hasAccount;
  } catch (error) {
    if (error instanceof Refusal) return false;
    throw error;
  }
}

function settle(books: Books, booking: Booking, now: Instant): void {
  booking.paidAt = now;
  moveTo(books, booking, "paid");
}

function endHold(books: Books, booking: Booking, now: Instant): void {
  if (booking.status !== "held") return;
  moveTo(books, booking, hasLapsed(booking, now) ? "expired" : "cancelled");
  owe(books, "cancelIntent", booking.paymentIntentId, now);
}

function refund(books: Books, booking: Booking, now: Instant): void {
  moveTo(books, booking, "refunded");
  owe(books, "refund", booking.paymentIntentId, now);
}

function owe(books: Books, kind: Debt["kind"], paymentIntentId: string, now: Instant): void {
  if (!paymentIntentId) return;
  books.debts[`${encodeURIComponent(paymentIntentId)}-${kind}-${now}`] = {
    kind,
    paymentIntentId,
    createdAt: now,
  };
}
