import { limit, orderBy, query, where } from "firebase/firestore";
import type { z } from "zod";
import type { Booking } from "../../domain/booking/booking";
import * as contracts from "../../domain/booking/contracts";
import { DAY, type Instant } from "../../domain/time";
import { call } from "./call";
import { asRefusal } from "./failure";
import { collectionAt, liveDocument, liveList } from "./firestore";

export const PAST_BOOKINGS_PAGE = 20;
const BUSY_RETRIES = 3;

export type BookingOrder = z.input<typeof contracts.createBooking.input>;

/** A busy server has already waited its turn, and the same `requestId` can't book twice. */
export async function holdSeats(
  order: BookingOrder,
  retries = BUSY_RETRIES,
): Promise<contracts.PaymentReference> {
  try {
    return await call(contracts.createBooking, order);
  } catch (error) {
    if (retries > 0 && asRefusal(error)?.reason === "busy") return holdSeats(order, retries - 1);
    throw error;
  }
}

export const resumePayment = (bookingId: string) => call(contracts.resumePayment, { bookingId });
export const cancelBooking = (bookingId: string) => call(contracts.cancelBooking, { bookingId });
export const releaseHold = (bookingId: string) =>
  call(contracts.cancelBooking, { bookingId, onlyIfHeld: true });

export const liveBooking = (id: string) => liveDocument<Booking>("bookings", id);

/** Reaches a day back, so that a ticket stays on the device while its experience is under way. */
export function liveCurrentBookings(userId: string, now: Instant) {
  return liveList<Booking>(
    "bookings/current",
    () =>
      query(
        collectionAt("bookings"),
        where("userId", "==", userId),
        where("startsAt", ">", new Date(now - DAY)),
        orderBy("startsAt", "desc"),
      ),
    "always",
  );
}

export function livePastBookings(userId: string, now: Instant, pages = 1) {
  return liveList<Booking>(
    `bookings/past/${pages}`,
    () =>
      query(
        collectionAt("bookings"),
        where("userId", "==", userId),
        where("startsAt", "<=", new Date(now)),
        orderBy("startsAt", "desc"),
        limit(pages * PAST_BOOKINGS_PAGE),
      ),
    pages === 1 ? "always" : "memory",
  );
}
