import { distanceKm } from "./distance";

test("measures London to New York", () => {
  expect(distanceKm({ lat: 51.5074, lon: -0.1278 }, { lat: 40.7128, lon: -74.006 })).toBeCloseTo(
    5570,
    0,
  );
});

test("takes the short way across the date line", () => {
  expect(distanceKm({ lat: 0, lon: 179.9 }, { lat: 0, lon: -179.9 })).toBeCloseTo(22.2, 1);
});
