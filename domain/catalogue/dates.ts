import { z } from "zod";
import type { Booking } from "../booking/booking";
import { contract } from "../contract";
import { calendarDay, documentId, requiredText, wholeNumber } from "../fields";
import { type Day, shiftDay } from "../time";
import { MAX_CAPACITY } from "./slot";

export const DATE_LIMITS = { weeks: 26, upcoming: 120, yearsAhead: 2, reason: 300 } as const;

export const GUESTS_A_PAGE = 25;

export const capacity = wholeNumber(1, MAX_CAPACITY);

export const callOffReason = requiredText(DATE_LIMITS.reason, "Tell your guests why.");

/** A first date, by the venue's clock, and how many weeks in a row it runs. */
export const datePlan = z.object({
  day: calendarDay,
  time: z.iso.time({ precision: -1, error: "Use a time such as 21:00." }),
  capacity,
  weeks: wholeNumber(1, DATE_LIMITS.weeks),
});

export type DatePlan = z.infer<typeof datePlan>;

export function daysOf({ day, weeks }: Pick<DatePlan, "day" | "weeks">): Day[] {
  return Array.from({ length: weeks }, (_, week) => shiftDay(day, 7 * week));
}

/** Skips the starts that the listing already has, so a repeat adds none. */
export const addSlots = contract("addSlots", datePlan.extend({ experienceId: documentId })).gives<{
  added: number;
}>();

const ofSlot = z.object({ slotId: documentId });

export const resizeSlot = contract("resizeSlot", ofSlot.extend({ capacity })).gives();

export const deleteSlot = contract("deleteSlot", ofSlot).gives();

export const callOffSlot = contract(
  "callOffSlot",
  ofSlot.extend({ reason: callOffReason }),
).gives();

/** All that a host may know of a booking. */
export type GuestEntry = Pick<Booking, "guests" | "status" | "reference"> & { name: string };

const guestCursor = z.object({ name: z.string().max(200), reference: z.string().max(20) });

export type GuestCursor = z.infer<typeof guestCursor>;

export interface GuestPage {
  items: GuestEntry[];
  /** Pass it as `after` for the next page. Absent on the last. */
  next?: GuestCursor;
}

export const listGuests = contract(
  "listGuests",
  ofSlot.extend({ after: guestCursor.optional() }),
).gives<GuestPage>();
