import fc from "fast-check";
import { geohashForLocation } from "geofire-common";
import { distanceKm } from "../distance";
import { cellOf, cellsInRange } from "./cells";

const between = (min, max) =>
  fc.noBias(fc.integer({ min: min * 1e6, max: max * 1e6 })).map((millionths) => millionths / 1e6);

test("a cell's name is the position's 3-character geohash", () => {
  fc.assert(
    fc.property(between(-90, 90), between(-180, 180), (lat, lon) => {
      expect(cellOf({ lat, lon })).toBe(geohashForLocation([lat, lon], 3));
    }),
    { seed: 1 },
  );
});

test.each([
  ["around a city", between(36, 41), between(-12, -6)],
  ["across the date line", between(-20, -15), fc.oneof(between(177, 180), between(-180, -177))],
  ["in the far north", between(76, 86), between(0, 40)],
  ["over a pole", between(-90, -87), between(-180, 180)],
])("the cells in range hold every point in range, %s", (_, lat, lon) => {
  const position = fc.record({ lat, lon });
  fc.assert(
    fc.property(position, position, (centre, point) => {
      const cells = cellsInRange(centre, distanceKm(centre, point) + 1e-6);
      expect(cells).toContain(cellOf(point));
      expect(new Set(cells).size).toBe(cells.length);
    }),
    { seed: 2, numRuns: 300 },
  );
});

test("the map's edges belong to real cells", () => {
  expect(cellOf({ lat: 10, lon: 180 })).toBe(cellOf({ lat: 10, lon: -180 }));
  expect(cellOf({ lat: 90, lon: 5 })).toBe(cellOf({ lat: 89.9, lon: 5 }));
});

test("50 km spans at most six cells anywhere south of the North Cape", () => {
  fc.assert(
    fc.property(between(-71, 71), between(-180, 180), (lat, lon) => {
      expect(cellsInRange({ lat, lon }, 50).length).toBeLessThanOrEqual(6);
    }),
    { seed: 3, numRuns: 1000 },
  );
});
