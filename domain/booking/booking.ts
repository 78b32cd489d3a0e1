import type { Category } from "../catalogue/experience";
import { HOUR, type Instant } from "../time";
import { hasLapsed } from "./holds";

export type BookingStatus = "held" | "paid" | "cancelled" | "refunded" | "expired" | "completed";

/** bookings/{id} */
export interface Booking {
  id: string;
  /** What a guest reads out to the host, such as K7QM-4XTD. */
  reference: string;
  userId: string;
  travellerName: string;
  hostId: string;
  experienceId: string;
  slotId: string;
  guests: number;
  unitPriceMinor: number;
  subtotalMinor: number;
  discountMinor: number;
  totalMinor: number;
  currency: string;
  couponCode?: string;
  /** The coupon that holds the code's terms: the code itself, or its batch. */
  campaignId?: string;
  /** Empty for a free booking, and until the processor has answered. */
  paymentIntentId: string;
  status: BookingStatus;
  heldUntil: Instant;
  createdAt: Instant;
  /** Absent on a refunded booking whose payment could not be accepted. */
  paidAt?: Instant;
  callOffReason?: string;

  // The ticket's own copy of the listing, so that later edits never change it.
  title: string;
  category: Category;
  posterKey?: string;
  address: string;
  lat: number;
  lon: number;
  startsAt: Instant;
  durationMin: number;
  timeZone: string;
  cancelDeadline: Instant;
}

/** The status with time taken into account, which the sweep may be a minute behind on. */
export function statusAt(booking: Booking, now: Instant): BookingStatus {
  if (booking.status === "held" && hasLapsed(booking, now)) return "expired";
  return booking.status === "paid" && booking.startsAt <= now ? "completed" : booking.status;
}

/** Counted in real hours, so across a clock change it falls at another time of day. */
export function cancelDeadlineFor(startsAt: Instant, cancelHoursBefore: number): Instant {
  return startsAt - cancelHoursBefore * HOUR;
}

export function isRefundable(booking: Booking, now: Instant): boolean {
  return statusAt(booking, now) === "paid" && now <= booking.cancelDeadline;
}
