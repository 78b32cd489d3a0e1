import { hasLapsed, type Holds } from "../booking/holds";
import type { Instant } from "../time";

export const MAX_CAPACITY = 500;

/** slots/{id}, readable by anyone signed in. */
export interface Slot {
  id: string;
  experienceId: string;
  startsAt: Instant;
  capacity: number;
  /** Seats paid for or held, counting lapsed holds that nothing has cleared yet. */
  booked: number;
  /** A booking's id says nothing of who holds. */
  holds?: Holds<{ guests: number }>;
  /** Present once the host has called the date off. */
  callOffReason?: string;
  /** True from then until every guest has been refunded, so that the sweep can finish the job. */
  isCallingOff?: boolean;
}

export function seatsLeft(slot: Slot, now: Instant): number {
  const lapsed = Object.values(slot.holds ?? {})
    .filter((hold) => hasLapsed(hold, now))
    .reduce((seats, hold) => seats + hold.guests, 0);
  return Math.max(0, slot.capacity - slot.booked + lapsed);
}

export function isGoingAhead(slot: Slot, now: Instant): boolean {
  return slot.startsAt > now && slot.callOffReason === undefined;
}

export function isOpen(slot: Slot, now: Instant): boolean {
  return isGoingAhead(slot, now) && seatsLeft(slot, now) > 0;
}
