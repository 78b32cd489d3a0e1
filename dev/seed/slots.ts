import { tz } from "@date-fns/tz";
import { parseISO } from "date-fns/parseISO";
import type { Experience } from "../../domain/catalogue/experience";
import type { Slot } from "../../domain/catalogue/slot";
import { DAY, type Day, type Instant, shiftDay, wallClock } from "../../domain/time";
import { stableId, stableNumber } from "./stable";

const DAYS_AHEAD = 16;

/** One slot in ten is sold out, two are nearly full, and the rest have room for a group. */
function seatsFor(slotId: string): Pick<Slot, "capacity" | "booked"> {
  const capacity = 8 + 2 * stableNumber(`capacity of ${slotId}`, 4);
  const demand = stableNumber(`demand for ${slotId}`, 10);
  return { capacity, booked: demand < 3 ? capacity - demand : demand % 4 };
}

/** A listing's coming slots: every other day, at its start times on the local clock. */
export function comingSlots(experience: Experience, startTimes: string[], now: Instant): Slot[] {
  const { id: experienceId, timeZone } = experience;
  const today = wallClock(now, timeZone).day;
  const runsOn = (day: Day) => (Date.parse(day) / DAY) % 2 === stableNumber(experienceId, 2);

  return Array.from({ length: DAYS_AHEAD }, (_, days) => shiftDay(today, days))
    .filter(runsOn)
    .flatMap((day) => startTimes.map((time) => `${day}T${time}`))
    .map((localStart) => {
      const id = stableId(`${experienceId} at ${localStart}`);
      const startsAt = parseISO(localStart, { in: tz(timeZone) }).getTime();
      return { id, experienceId, startsAt, ...seatsFor(id) };
    })
    .filter((slot) => slot.startsAt > now);
}
