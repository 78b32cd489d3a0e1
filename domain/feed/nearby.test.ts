import fc from "fast-check";
import { distanceKm } from "../distance";
import { groupIntoCells, MAX_CELL_ENTRIES, packEntry, unpackEntries } from "./entries";
import { findNearby } from "./nearby";

const LISBON = { lat: 38.7, lon: -9.1 };
const KM_A_DEGREE = 111.195;

function createEntryReader(entries) {
  const cells = groupIntoCells(entries);
  return jest.fn(async (cellIds) =>
    cellIds.flatMap((cellId) => cells.get(cellId) ?? []).flatMap(unpackEntries),
  );
}

const northOfLisbon = (distances, category = "food") =>
  distances.map((km) => ({ id: `${km}`, ...LISBON, lat: LISBON.lat + km / KM_A_DEGREE, category }));

const NINE = [1, 2, 3, 4, 5, 6, 7, 8, 9];

test("ten within 50 km is enough", async () => {
  const nearby = await findNearby(createEntryReader(northOfLisbon([...NINE, 49.9, 50.1])), LISBON);
  expect(nearby.radiusKm).toBe(50);
  expect(nearby.entries.at(-1).id).toBe("49.9");
});

test("nine widens the search to 200 km, without reading a cell twice", async () => {
  const read = createEntryReader(northOfLisbon([...NINE, 199.9, 200.1]));
  const nearby = await findNearby(read, LISBON);
  expect(nearby.radiusKm).toBe(200);
  expect(nearby.entries.at(-1).id).toBe("199.9");
  const asked = read.mock.calls.flat(2);
  expect(new Set(asked).size).toBe(asked.length);
});

test("a category is counted on its own when deciding to widen", async () => {
  const read = createEntryReader([
    ...northOfLisbon([...NINE, 10]),
    ...northOfLisbon([20, 120], "arts"),
  ]);
  const { entries } = await findNearby(read, LISBON, "arts");
  expect(entries.map(({ id }) => id)).toEqual(["20", "120"]);
});

test("it equals a brute-force sort, on both sides of the date line", async () => {
  const position = fc.record({
    lat: fc.double({ min: -19, max: -15, noNaN: true }),
    lon: fc.double({ min: 178, max: 182, noNaN: true }).map((lon) => (lon > 180 ? lon - 360 : lon)),
  });
  await fc.assert(
    fc.asyncProperty(
      position,
      fc.array(position, { maxLength: 300, size: "max" }),
      async (centre, points) => {
        const all = points.map((point, id) => ({ ...point, id: `${id}`, category: "food" }));
        const distances = all.map((entry) => distanceKm(centre, entry)).sort((a, b) => a - b);
        const radius = distances[9] <= 50 ? 50 : 200;

        const { entries } = await findNearby(createEntryReader(all), centre);
        expect(entries.map((entry) => entry.distanceKm)).toEqual(
          distances.filter((km) => km <= radius),
        );
      },
    ),
    { seed: 4 },
  );
});

test("a full cell of the longest entries fits in a Firestore document", () => {
  const longest = -0.0000012345678901234567;
  const entry = packEntry({ id: "", lat: longest, lon: longest, category: "underground" });
  const longestId = 64;
  expect((longestId + 1 + entry.length + 1) * MAX_CELL_ENTRIES).toBeLessThan(2 ** 20 - 10_000);
});

test("a cell can't be built with more", () => {
  const crowd = northOfLisbon(Array.from({ length: MAX_CELL_ENTRIES + 1 }, (_, n) => n / 1e4));
  expect(() => groupIntoCells(crowd)).toThrow("Cell eyc has more than 8000 experiences.");
});
