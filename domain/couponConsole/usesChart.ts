import { type Day, type Instant, shiftDay, wallClock } from "../time";
import type { CampaignReport } from "./report";

const WEEK = 7;

export interface ChartWeek {
  days: { day: Day; uses: number }[];
  hasEarlier: boolean;
}

/** Seven days of uses. The latest week ends today, or on the last use once the campaign is over. */
export function chartWeek(
  { usesByDay, state, terms }: CampaignReport,
  weeksBack: number,
  now: Instant,
): ChartWeek {
  const usedDays = Object.keys(usesByDay).sort();
  const today = wallClock(now, terms.timeZone).day;
  const latest = state === "live" ? today : (usedDays.at(-1) ?? today);
  const first = shiftDay(latest, 1 - WEEK * (weeksBack + 1));
  return {
    days: Array.from({ length: WEEK }, (_, offset) => shiftDay(first, offset)).map((day) => ({
      day,
      uses: usesByDay[day] ?? 0,
    })),
    hasEarlier: usedDays.some((day) => day < first),
  };
}
