import type { Booking } from "../booking/booking";
import type { Category, Experience } from "../catalogue/experience";
import { type Day, type Instant, wallClock } from "../time";

/** Repeated in firestore.rules; a rules test keeps the two equal. */
export const STOP_LIMITS = { placeName: 200, note: 300, sourceUrl: 2000 } as const;

/** An experience, a booked slot or a free place, before it has a day in an itinerary. */
export interface Stop {
  experienceId?: string;
  bookingId?: string;
  placeName?: string;
  placeLat?: number;
  placeLon?: number;
  sourceUrl?: string;
  note?: string;

  // Copies from the listing or the booking, so that a plan reads the same offline.
  title?: string;
  category?: Category;
  posterKey?: string;
  startsAt?: Instant;
  timeZone?: string;
}

export function experienceStop({
  id,
  title,
  category,
  posterKey,
}: Pick<Experience, "id" | "title" | "category" | "posterKey">): Stop {
  return { experienceId: id, title, category, posterKey };
}

export function bookingStop(booking: Booking): Stop {
  const { id, experienceId, startsAt, timeZone } = booking;
  return { ...experienceStop({ ...booking, id: experienceId }), bookingId: id, startsAt, timeZone };
}

/** A typed place has no position. */
export function placeStop(
  { name, lat, lon }: { name: string; lat?: number; lon?: number },
  sourceUrl?: string,
): Stop {
  const placeName = name.trim().slice(0, STOP_LIMITS.placeName);
  return { placeName, placeLat: lat, placeLon: lon, sourceUrl };
}

export function nameOf(stop: Stop): string {
  return stop.title ?? stop.placeName ?? "";
}

/** A booked slot's date, by the venue's calendar. */
export function bookedDateOf({ startsAt, timeZone }: Stop): Day | undefined {
  return startsAt && timeZone ? wallClock(startsAt, timeZone).day : undefined;
}
