import type { Category } from "../catalogue/experience";
import type { Instant } from "../time";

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
  /** Empty for a free booking. */
  paymentIntentId: string;
  status: BookingStatus;
  heldUntil: Instant;
  createdAt: Instant;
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
