import { formatDay, type Instant, wallClock } from "../../domain/time";

/** "31 Jan 2027". Campaigns are looked back on for years, so their dates carry one. */
export function describeDate(instant: Instant, timeZone: string): string {
  return formatDay(wallClock(instant, timeZone).day, "d MMM yyyy");
}

/** "31 Jan 2027, 21:30". */
export function describeDateAndTime(instant: Instant, timeZone: string): string {
  return `${describeDate(instant, timeZone)}, ${wallClock(instant, timeZone).time}`;
}
