import { z } from "zod";
import type { Experience } from "../catalogue/experience";
import { isOpen, type Slot } from "../catalogue/slot";
import { contract } from "../contract";
import { calendarDay, latitude, longitude } from "../fields";
import { type Day, type Instant, MINUTE, wallClock } from "../time";
import { moodName, type Recommendation } from "./recommendation";

export const MAX_TRIP_DAYS = 7;
export const MAX_STOPS_A_DAY = 3;
export const TRAVEL_TIME = 30 * MINUTE;

const DAYS_RULE = `Plan 1 to ${MAX_TRIP_DAYS} days.`;

export const tripWish = z.object({
  startDate: calendarDay,
  days: z.int(DAYS_RULE).min(1, DAYS_RULE).max(MAX_TRIP_DAYS, DAYS_RULE),
  mood: moodName,
});

export type TripWish = z.infer<typeof tripWish>;

/** A slot with a free seat, on one of the trip's days by the venue's calendar. */
export interface Opening {
  experienceId: string;
  slotId: string;
  dayIndex: number;
  startsAt: Instant;
  endsAt: Instant;
}

export interface TripDraft extends Recommendation {
  /** In order of time. Empty unless the model answered. */
  stops: Opening[];
}

export const planTrip = contract(
  "planTrip",
  tripWish.extend({ lat: latitude, lon: longitude }),
).gives<TripDraft>();

export function openingsOf(
  { id: experienceId, timeZone, durationMin }: Experience,
  slots: Slot[],
  dates: Day[],
  now: Instant,
): Opening[] {
  return slots
    .filter((slot) => slot.experienceId === experienceId && isOpen(slot, now))
    .map(({ id: slotId, startsAt }) => ({
      experienceId,
      slotId,
      dayIndex: dates.indexOf(wallClock(startsAt, timeZone).day),
      startsAt,
      endsAt: startsAt + durationMin * MINUTE,
    }))
    .filter(({ dayIndex }) => dayIndex >= 0);
}

const clash = (a: Opening, b: Opening) =>
  a.startsAt < b.endsAt + TRAVEL_TIME && b.startsAt < a.endsAt + TRAVEL_TIME;

/** Gives each experience in turn one opening, on the emptiest day where it fits, or leaves it out. */
export function schedule(bestFirst: string[], openings: Opening[]): Opening[] {
  const stops: Opening[] = [];
  const load = ({ dayIndex }: Opening) => stops.filter((stop) => stop.dayIndex === dayIndex).length;
  const fits = (opening: Opening) =>
    load(opening) < MAX_STOPS_A_DAY && !stops.some((stop) => clash(stop, opening));

  for (const experienceId of new Set(bestFirst)) {
    const [best] = openings
      .filter((opening) => opening.experienceId === experienceId && fits(opening))
      .sort((a, b) => load(a) - load(b) || a.startsAt - b.startsAt);
    if (best) stops.push(best);
  }
  return stops.sort((a, b) => a.startsAt - b.startsAt);
}
