import { tz } from "@date-fns/tz";
import { parseISO } from "date-fns/parseISO";
import { type Day, type Instant, shiftDay, type WallClock } from "../../../domain/time";

/** When a clock in `timeZone` shows this. A time that a clock change skips moves forward. */
export function instantOf({ day, time }: WallClock, timeZone: string): Instant {
  return parseISO(`${day}T${time}`, { in: tz(timeZone) }).getTime();
}

/** From the start of the first day through the end of the last. */
export function wholeDays(firstDay: Day, lastDay: Day, timeZone: string) {
  const startOf = (day: Day) => instantOf({ day, time: "00:00" }, timeZone);
  return { validFrom: startOf(firstDay), validTo: startOf(shiftDay(lastDay, 1)) - 1 };
}
