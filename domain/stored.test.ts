import { fromStored, toStored } from "./stored";

test("stores instants as dates at any depth, and leaves other numbers", () => {
  expect(toStored({ startsAt: 5, booked: 5, holds: { a: { heldUntil: 9 } } })).toEqual({
    startsAt: new Date(5),
    booked: 5,
    holds: { a: { heldUntil: new Date(9) } },
  });
});

test("reads timestamps as instants", () => {
  class Timestamp {
    toMillis = () => 9;
  }
  expect(fromStored({ holds: [{ heldUntil: new Timestamp() }], note: null })).toEqual({
    holds: [{ heldUntil: 9 }],
    note: null,
  });
});
