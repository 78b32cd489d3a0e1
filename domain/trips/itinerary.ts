import { z } from "zod";
import { calendarDay, requiredText } from "../fields";
import type { OwnWrite } from "../ownLists";
import { type Day, shiftDay } from "../time";
import { bookedDateOf, type Stop } from "./stops";

/** The title and days are repeated in firestore.rules; a rules test keeps them equal. */
export const ITINERARY_LIMITS = { title: 80, days: 30, itineraries: 100, items: 1000 } as const;

export const itineraryOutline = z.object({
  title: requiredText(ITINERARY_LIMITS.title, "Give the trip a name."),
  startDate: calendarDay,
  days: z.int().min(1).max(ITINERARY_LIMITS.days),
});

export type ItineraryOutline = z.infer<typeof itineraryOutline>;

/** users/{userId}/itineraries/{id} */
export interface Itinerary extends ItineraryOutline {
  id: string;
  userId: string;
}

/** users/{userId}/itineraryItems/{id}. A document each, so that two devices' edits both last. */
export interface ItineraryItem extends Stop {
  id: string;
  itineraryId: string;
  dayIndex: number;
  position: number;
}

export interface PlannedDay {
  date: Day;
  items: ItineraryItem[];
}

/** The room between neighbours, which lets a move write only the item that moves. */
const SPACING = 2 ** 20;

export function datesOf({ startDate, days }: Pick<ItineraryOutline, "startDate" | "days">): Day[] {
  return Array.from({ length: days }, (_, index) => shiftDay(startDate, index));
}

export function lastDateOf({ startDate, days }: ItineraryOutline): Day {
  return shiftDay(startDate, days - 1);
}

export function outlineChanges(before: ItineraryOutline, after: ItineraryOutline) {
  const changed = itineraryOutline
    .keyof()
    .options.filter((field) => before[field] !== after[field]);
  return Object.fromEntries(changed.map((field) => [field, after[field]]));
}

/** The index of the day on which a booked stop falls, if the trip covers it. */
export function bookedDayIn(outline: ItineraryOutline, stop: Stop): number | undefined {
  const date = bookedDateOf(stop);
  const index = date ? datesOf(outline).indexOf(date) : -1;
  return index < 0 ? undefined : index;
}

/** Trips under way or ahead, soonest first, then past ones, latest first. */
export function comingFirst(itineraries: Itinerary[], today: Day): Itinerary[] {
  const sorted = [...itineraries].sort((a, b) =>
    a.startDate + a.id < b.startDate + b.id ? -1 : 1,
  );
  const past = sorted.filter((itinerary) => lastDateOf(itinerary) < today);
  return [...sorted.filter((itinerary) => !past.includes(itinerary)), ...past.reverse()];
}

/** Items on a day that the trip no longer has show on its last. */
export function daysOf(itinerary: Itinerary, allItems: ItineraryItem[]): PlannedDay[] {
  const items = allItems
    .filter(({ itineraryId }) => itineraryId === itinerary.id)
    .sort((a, b) => a.dayIndex - b.dayIndex || a.position - b.position || (a.id < b.id ? -1 : 1));
  return datesOf(itinerary).map((date, index) => ({
    date,
    items: items.filter(({ dayIndex }) => Math.min(dayIndex, itinerary.days - 1) === index),
  }));
}

/** Adds each item at the end of its day. */
export function appendItems(
  added: Omit<ItineraryItem, "position">[],
  existing: ItineraryItem[],
): OwnWrite[] {
  const last = Math.max(0, ...existing.map(({ position }) => position));
  return added.map((item, index) => ({
    list: "itineraryItems",
    set: { ...item, position: last + (index + 1) * SPACING },
  }));
}

/** Puts `item` at `index` among the other items that the day shows. */
export function placeItem(
  item: ItineraryItem,
  { dayIndex, index }: { dayIndex: number; index: number },
  dayItems: ItineraryItem[],
): OwnWrite[] {
  const others = dayItems.filter(({ id }) => id !== item.id);
  const moveTo = ({ id }: ItineraryItem, position: number): OwnWrite => ({
    list: "itineraryItems",
    update: { id, dayIndex, position },
  });

  const position = positionBetween(others[index - 1]?.position, others[index]?.position);
  if (position !== undefined && others.every((other) => other.dayIndex === dayIndex))
    return [moveTo(item, position)];
  return [...others.slice(0, index), item, ...others.slice(index)].map((each, rank) =>
    moveTo(each, rank * SPACING),
  );
}

function positionBetween(above?: number, below?: number): number | undefined {
  if (below === undefined) return (above ?? 0) + SPACING;
  if (above === undefined) return below - SPACING;
  return below - above > 1 ? Math.floor((above + below) / 2) : undefined;
}
