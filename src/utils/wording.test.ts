import { describeDay, describeDistance, describeDuration } from "./wording";

test("words durations", () => {
  expect([45, 120, 90].map(describeDuration)).toEqual(["45 min", "2 h", "1 h 30 min"]);
});

test("words distances", () => {
  expect([0.348, 0.999, 1.44, 1585.2].map(describeDistance)).toEqual([
    "350 m",
    "1 km",
    "1.4 km",
    "1,585 km",
  ]);
});

test("names a day by the venue's calendar", () => {
  const now = Date.parse("2027-01-06T16:00Z"); // Already Thursday in Tokyo.
  const day = (iso) => describeDay(Date.parse(iso), "Asia/Tokyo", now);
  expect(day("2027-01-06T22:00Z")).toBe("Today");
  expect(day("2027-01-07T12:00Z")).toBe("Tonight");
  expect(day("2027-01-07T22:00Z")).toBe("Tomorrow");
  expect(day("2027-01-09T03:00Z")).toBe("Sat 9 Jan");
});
