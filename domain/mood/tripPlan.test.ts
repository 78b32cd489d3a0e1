import fc from "fast-check";
import { DAY, HOUR } from "../time";
import { MAX_STOPS_A_DAY, schedule, TRAVEL_TIME } from "./tripPlan";

function opening(experienceId, dayIndex, hour, hours = 2) {
  const startsAt = dayIndex * DAY + hour * HOUR;
  return { experienceId, slotId: "slot", dayIndex, startsAt, endsAt: startsAt + hours * HOUR };
}

test("spreads the picks over the days before doubling up", () => {
  const openings = ["a", "b", "c"].flatMap((id, rank) =>
    [0, 1].map((day) => opening(id, day, 9 + 4 * rank)),
  );
  const stops = schedule(["a", "b", "c"], openings);
  expect(stops.map((stop) => stop.experienceId + stop.dayIndex)).toEqual(["a0", "c0", "b1"]);
});

test("a night that runs past midnight rules out the next day's sunrise", () => {
  const rave = opening("rave", 0, 23, 7);
  expect(schedule(["rave", "yoga"], [rave, opening("yoga", 1, 6)])).toEqual([rave]);
});

test("no draft repeats, overlaps, crowds a day or drops the first pick", () => {
  const id = fc.constantFrom(..."abcdefghijkl");
  const anOpening = fc
    .tuple(id, fc.nat(2), fc.nat(23), fc.integer({ min: 1, max: 8 }))
    .map((fields) => opening(...fields));
  const lists = [anOpening, id].map((item) => fc.array(item, { minLength: 1, size: "medium" }));

  fc.assert(
    fc.property(...lists, (openings, otherPicks) => {
      const picks = [openings[0].experienceId, ...otherPicks];
      const stops = schedule(picks, openings);
      const ids = stops.map((stop) => stop.experienceId);

      expect(ids).toContain(picks[0]);
      expect(new Set(ids).size).toBe(ids.length);
      stops.forEach((stop, index) => {
        expect(openings).toContain(stop);
        expect(picks).toContain(stop.experienceId);
        expect(stop.endsAt + TRAVEL_TIME).toBeLessThanOrEqual(
          stops[index + 1]?.startsAt ?? Infinity,
        );
        const sameDay = stops.filter(({ dayIndex }) => dayIndex === stop.dayIndex);
        expect(sameDay.length).toBeLessThanOrEqual(MAX_STOPS_A_DAY);
      });
    }),
    { seed: 6 },
  );
});
