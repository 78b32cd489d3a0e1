import { plannedStarts } from "./plannedStarts";

const now = Date.parse("2027-01-07T12:00Z");

function starts(day: string, time: string, timeZone: string, weeks = 1) {
  const instants = plannedStarts({ day, time, weeks, capacity: 8 }, timeZone, now);
  return instants.map((instant) => new Date(instant).toISOString().slice(0, 16));
}

test("a weekly 21:00 in Lisbon stays 21:00 across the clock change", () => {
  expect(starts("2027-10-24", "21:00", "Europe/Lisbon", 3)).toEqual([
    "2027-10-24T20:00",
    "2027-10-31T21:00",
    "2027-11-07T21:00",
  ]);
});

test("what has passed depends on the venue's clock", () => {
  expect(starts("2027-01-07", "09:00", "America/Mexico_City")).toEqual(["2027-01-07T15:00"]);
  expect(() => starts("2027-01-07", "20:00", "Asia/Tokyo")).toThrow("already passed in Tokyo");
});

test("a time that a clock change skips is refused by its date, in a later week too", () => {
  const skipped = "There is no 01:30 on Sun 28 Mar 2027 in Lisbon";
  expect(() => starts("2027-03-28", "01:30", "Europe/Lisbon")).toThrow(skipped);
  expect(() => starts("2027-03-14", "01:30", "Europe/Lisbon", 4)).toThrow(skipped);
});

test("a mistyped year and an unknown zone are refused", () => {
  expect(() => starts("2072-01-08", "20:00", "Asia/Tokyo")).toThrow("more than 2 years away");
  expect(() => starts("2027-01-08", "20:00", "Mars/Olympus")).toThrow("time zone");
});
