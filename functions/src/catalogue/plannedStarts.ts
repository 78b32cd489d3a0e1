import { DATE_LIMITS, type DatePlan, daysOf } from "../../../domain/catalogue/dates";
import { timeZoneName } from "../../../domain/fields";
import { Refusal } from "../../../domain/refusal";
import { DAY, formatDay, type Instant, wallClock, zoneCity } from "../../../domain/time";
import { instantOf } from "../platform/zonedTime";

/** Counts weeks on the calendar, so that 21:00 stays 21:00 across a clock change. */
export function plannedStarts(plan: DatePlan, timeZone: string, now: Instant): Instant[] {
  const refusal = (message: string) => new Refusal("invalid-input", message);
  if (!timeZoneName.safeParse(timeZone).success)
    throw refusal("Set the listing's time zone first.");
  const city = zoneCity(timeZone);

  return daysOf(plan).map((day) => {
    const start = instantOf({ day, time: plan.time }, timeZone);
    const when = `${plan.time} on ${formatDay(day, "EEE d MMM yyyy")}`;
    if (start <= now) throw refusal(`${when} has already passed in ${city}.`);
    if (start > now + DATE_LIMITS.yearsAhead * 366 * DAY) {
      throw refusal(`${when} is more than ${DATE_LIMITS.yearsAhead} years away.`);
    }
    if (wallClock(start, timeZone).time !== plan.time) {
      throw refusal(`There is no ${when} in ${city}: the clocks go forward. Choose another time.`);
    }
    return start;
  });
}
