import { HOUR, type Instant, MINUTE } from "../time";

export const HOLD_DURATION = 10 * MINUTE;

/** What stops one traveller from keeping seats off sale without paying. */
export const HOLD_LIMITS = { live: 3, newPerSlot: 5, newPerSlotWithin: HOUR };

/** Unpaid holds by booking id, kept on each thing that they reserve. */
export type Holds<Share = unknown> = Record<string, Share & { heldUntil: Instant }>;

export function hasLapsed({ heldUntil }: { heldUntil: Instant }, now: Instant): boolean {
  return heldUntil <= now;
}

/** A lapsed hold stops counting at once, whether or not the sweep has reached it. */
export function liveHolds<Share>(holds: Holds<Share> | undefined, now: Instant) {
  return Object.entries(holds ?? {})
    .filter(([, hold]) => !hasLapsed(hold, now))
    .map(([bookingId, hold]) => ({ ...hold, bookingId }));
}
