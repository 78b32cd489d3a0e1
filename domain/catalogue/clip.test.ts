import { clipProblems, MEGABYTE } from "./clip";

const portrait = { width: 720, height: 1280, durationSec: 30, bytes: 5 * MEGABYTE };

test.each([
  [{ durationSec: 5 }, []],
  [{ durationSec: 90, bytes: 200 * MEGABYTE }, []],
  [{ durationSec: 4 }, ["tooShort"]],
  [{ durationSec: 0 }, ["tooShort"]],
  [{ durationSec: 91 }, ["tooLong"]],
  [{ bytes: 200 * MEGABYTE + 1 }, ["tooLarge"]],
  [{ width: 1280 }, ["notVertical"]],
  [{ width: 1920, durationSec: 120 }, ["notVertical", "tooLong"]],
  [{ width: 0, height: 0, durationSec: 0 }, ["unreadable"]],
  [{ durationSec: Infinity }, ["unreadable"]],
  [{ durationSec: NaN }, ["unreadable"]],
])("a clip with %p has the problems %p", (facts, problems) => {
  expect(clipProblems({ ...portrait, ...facts })).toEqual(problems);
});
