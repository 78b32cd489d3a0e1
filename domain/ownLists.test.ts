import { withWrites } from "./ownLists";

test("applies its own list's writes in order", () => {
  const stored = [{ id: "a", title: "Old", days: 2 }, { id: "b" }];
  expect(
    withWrites("itineraries", stored, [
      { list: "itineraries", set: { id: "c" } },
      { list: "itineraries", update: { id: "a", title: "New" } },
      { list: "wishlist", remove: "a" },
      { list: "itineraries", remove: "b" },
    ]),
  ).toEqual([{ id: "c" }, { id: "a", title: "New", days: 2 }]);
});

test("doubles nothing that the server already has, and revives nothing that it has deleted", () => {
  expect(
    withWrites(
      "itineraries",
      [{ id: "a" }],
      [
        { list: "itineraries", set: { id: "a" } },
        { list: "itineraries", update: { id: "deleted", title: "New" } },
      ],
    ),
  ).toEqual([{ id: "a" }]);
});
