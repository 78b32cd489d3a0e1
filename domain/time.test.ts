import { formatMoment, HOUR, shiftDay, wallClock, zoneCity } from "./time";

test("shows a Tokyo morning as Tokyo sees it", () => {
  expect(formatMoment(Date.parse("2027-01-06T22:00Z"), "Asia/Tokyo")).toBe("Thu 7 Jan, 07:00");
});

test("counts real hours across a clock change", () => {
  const start = Date.parse("2027-10-31T21:00Z");
  expect(formatMoment(start - 24 * HOUR, "Europe/Lisbon")).toBe("Sat 30 Oct, 22:00");
});

test("calls midnight 00:00 of the new day", () => {
  expect(wallClock(Date.parse("2027-03-01T05:00Z"), "America/New_York")).toEqual({
    day: "2027-03-01",
    time: "00:00",
  });
});

test("shifts days across a year's end", () => {
  expect(shiftDay("2027-12-30", 3)).toBe("2028-01-02");
});

test("names a zone by its city", () => {
  expect(zoneCity("America/Argentina/Buenos_Aires")).toBe("Buenos Aires");
});

test("formats Europe/Kyiv on a runtime that only has Europe/Kiev", () => {
  const { DateTimeFormat } = Intl;
  const constructor = jest.spyOn(Intl, "DateTimeFormat").mockImplementation((locale, options) => {
    if (options.timeZone === "Europe/Kyiv") throw new RangeError("Invalid timezone name");
    return new DateTimeFormat(locale, options);
  });
  expect(wallClock(Date.parse("2027-01-06T10:00Z"), "Europe/Kyiv").time).toBe("12:00");
  constructor.mockRestore();
});
