import { formatDay, type Instant, shiftDay, wallClock, zoneCity } from "../../domain/time";
import { i18n } from "../i18n";

const EVENING = "18:00";

/** "45 min", "2 h", "1 h 30 min". */
export function describeDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  if (hours === 0) return i18n.t("common.minutes", { minutes });
  return i18n.t(minutes === 0 ? "common.hours" : "common.hoursAndMinutes", { hours, minutes });
}

/** "350 m", "1.4 km", "1,585 km". */
export function describeDistance(km: number): string {
  const metres = Math.max(10, Math.round(km * 100) * 10);
  if (metres < 1000) return i18n.t("common.metres", { metres });
  const kilometres = km.toLocaleString("en-US", { maximumFractionDigits: km < 10 ? 1 : 0 });
  return i18n.t("common.kilometres", { kilometres });
}

/** "Lisbon time". */
export function describeZone(timeZone: string): string {
  return i18n.t("common.zoneTime", { city: zoneCity(timeZone) });
}

/** "Tonight", "Tomorrow" or "Sat 9 Jan", by the venue's calendar and not the phone's. */
export function describeDay(instant: Instant, timeZone: string, now: Instant): string {
  const { day, time } = wallClock(instant, timeZone);
  const today = wallClock(now, timeZone).day;
  if (day === today) return i18n.t(time >= EVENING ? "common.tonight" : "common.today");
  return day === shiftDay(today, 1) ? i18n.t("common.tomorrow") : formatDay(day);
}
