import fc from "fast-check";
import { withWrites } from "../ownLists";
import {
  appendItems,
  bookedDayIn,
  comingFirst,
  daysOf,
  outlineChanges,
  placeItem,
} from "./itinerary";

const trip = { id: "trip", userId: "sam", title: "Lisbon", startDate: "2027-03-27", days: 3 };

const itemsOn = (days) =>
  withWrites(
    "itineraryItems",
    [],
    appendItems(
      days.flatMap((ids, dayIndex) => ids.map((id) => ({ id, dayIndex, itineraryId: trip.id }))),
      [],
    ),
  );

const idsByDay = (items, itinerary = trip) =>
  daysOf(itinerary, items).map((day) => day.items.map(({ id }) => id));

const writesToMove = (items, id, to, itinerary = trip) =>
  placeItem(
    items.find((item) => item.id === id),
    to,
    daysOf(itinerary, items)[to.dayIndex].items,
  );

const moved = (items, ...move) => withWrites("itineraryItems", items, writesToMove(items, ...move));

test("any run of moves orders the days as moving in plain lists would", () => {
  const move = fc.record({
    id: fc.constantFrom(..."abcde"),
    dayIndex: fc.nat(2),
    index: fc.nat(4),
  });
  fc.assert(
    fc.property(fc.array(move, { maxLength: 30 }), (moves) => {
      let expected = [["a", "b", "c"], ["d", "e"], []];
      let items = itemsOn(expected);
      for (const { id, dayIndex, index } of moves) {
        expected = expected.map((ids) => ids.filter((other) => other !== id));
        const to = { dayIndex, index: Math.min(index, expected[dayIndex].length) };
        expected[dayIndex].splice(to.index, 0, id);
        items = moved(items, id, to);
      }
      expect(idsByDay(items)).toEqual(expected);
    }),
    { seed: 5 },
  );
});

test("a move writes one item, until the room between its neighbours runs out", () => {
  let items = itemsOn([["a", "b", "c"]]);
  const written = [];
  for (let round = 0; round < 30; round++) {
    const [, middle, last] = idsByDay(items)[0];
    written.push(writesToMove(items, last, { dayIndex: 0, index: 1 }).length);
    items = moved(items, last, { dayIndex: 0, index: 1 });
    expect(idsByDay(items)[0]).toEqual(["a", last, middle]);
  }
  expect(written.filter((count) => count > 1)).toEqual([3]);
});

test("a shortened trip shows the dropped days' items last, where they can still be reordered", () => {
  const shorter = { ...trip, days: 2 };
  const items = itemsOn([["a"], ["b"], ["c"]]);
  expect(idsByDay(items, shorter)).toEqual([["a"], ["b", "c"]]);
  expect(idsByDay(moved(items, "b", { dayIndex: 1, index: 1 }, shorter), shorter)).toEqual([
    ["a"],
    ["c", "b"],
  ]);
});

test("a booking falls on the venue's day", () => {
  const startsAt = Date.parse("2027-03-27T16:00Z");
  expect(bookedDayIn(trip, { startsAt, timeZone: "Europe/Lisbon" })).toBe(0);
  expect(bookedDayIn(trip, { startsAt, timeZone: "Asia/Tokyo" })).toBe(1);
  expect(bookedDayIn({ ...trip, days: 1 }, { startsAt, timeZone: "Asia/Tokyo" })).toBeUndefined();
});

test("a trip counts as coming through its last day", () => {
  const trips = ["01", "20", "08", "07"].map((day) => ({
    ...trip,
    id: day,
    startDate: `2027-03-${day}`,
  }));
  expect(comingFirst(trips, "2027-03-10").map(({ id }) => id)).toEqual(["08", "20", "07", "01"]);
});

test("a rename doesn't write the dates", () => {
  expect(outlineChanges(trip, { ...trip, title: "Porto" })).toEqual({ title: "Porto" });
});
