import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

/** Milliseconds since the epoch. Firestore stores it as a Timestamp (see stored.ts). */
export type Instant = number;
/** A calendar day, written YYYY-MM-DD. */
export type Day = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export interface WallClock {
  day: Day;
  /** HH:mm */
  time: string;
}

/** Recent IANA names, and older ids with the same offsets for Android phones with old zone data. */
const LEGACY_TIME_ZONES: Record<string, string> = {
  "America/Ciudad_Juarez": "America/Denver",
  "America/Coyhaique": "America/Punta_Arenas",
  "America/Nuuk": "America/Godthab",
  "Europe/Kyiv": "Europe/Kiev",
  "Pacific/Kanton": "Pacific/Enderbury",
};

const formatters = new Map<string, Intl.DateTimeFormat>();

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat("en-GB", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
      hourCycle: "h23",
    });
  } catch (error) {
    const legacyTimeZone = LEGACY_TIME_ZONES[timeZone];
    if (!legacyTimeZone) throw error;
    return createFormatter(legacyTimeZone);
  }
}

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter = formatters.get(timeZone) ?? createFormatter(timeZone);
  formatters.set(timeZone, formatter);
  return formatter;
}

export function isTimeZone(timeZone: string): boolean {
  try {
    createFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** What a clock in `timeZone` shows. Uses plain `format`, which Hermes has on both platforms. */
export function wallClock(instant: Instant, timeZone: string): WallClock {
  const [day, month, year, hour, minute] = getFormatter(timeZone).format(instant).split(/\D+/);
  return { day: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

/** Formats with a date-fns pattern; by default "Thu 7 Jan". */
export function formatDay(day: Day, pattern = "EEE d MMM"): string {
  return format(parseISO(day), pattern);
}

export function shiftDay(day: Day, days: number): Day {
  return format(addDays(parseISO(day), days), "yyyy-MM-dd");
}

/** "Thu 7 Jan, 21:30" as a clock in `timeZone` shows it, wherever the phone is. */
export function formatMoment(instant: Instant, timeZone: string): string {
  const { day, time } = wallClock(instant, timeZone);
  return `${formatDay(day)}, ${time}`;
}

/** "Mexico City" for America/Mexico_City. */
export function zoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf("/") + 1).replaceAll("_", " ");
}
