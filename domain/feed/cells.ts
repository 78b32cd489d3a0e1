import { EARTH_RADIUS_KM, type Position } from "../distance";

// A 3-character geohash interleaves 8 bits of longitude with 7 of latitude, so its cells form a
// grid of 256 by 128, each about 156 km tall.
const COLUMNS = 256;
const ROWS = 128;
const CELL_DEGREES = 360 / COLUMNS;
const GEOHASH_DIGITS = "0123456789bcdefghjkmnpqrstuvwxyz";
const DEGREE = Math.PI / 180;

/** Not yet wrapped: past the date line it runs below 0 or above 255. */
const columnOf = (lon: number) => Math.floor((lon + 180) / CELL_DEGREES);

const rowOf = (lat: number) =>
  Math.min(ROWS - 1, Math.max(0, Math.floor((lat + 90) / CELL_DEGREES)));

const span = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, step) => first + step);

function geohash(row: number, column: number): string {
  const wrapped = (column + COLUMNS) % COLUMNS;
  let bits = 0;
  for (let bit = 0; bit < 8; bit++) {
    bits |= (((wrapped >> bit) & 1) << (2 * bit)) | (((row >> bit) & 1) << (2 * bit + 1));
  }
  return [10, 5, 0].map((shift) => GEOHASH_DIGITS[(bits >> shift) & 31]).join("");
}

export function cellOf({ lat, lon }: Position): string {
  return geohash(rowOf(lat), columnOf(lon));
}

/** Every cell that can hold a point within `radiusKm` of the position. */
export function cellsInRange({ lat, lon }: Position, radiusKm: number): string[] {
  const latReach = radiusKm / EARTH_RADIUS_KM / DEGREE;
  const coversPole = Math.abs(lat) + latReach >= 90;
  const lonReach = coversPole
    ? 180
    : Math.asin(Math.sin(latReach * DEGREE) / Math.cos(lat * DEGREE)) / DEGREE;

  const columns = span(columnOf(lon - lonReach), columnOf(lon + lonReach)).slice(0, COLUMNS);
  return span(rowOf(lat - latReach), rowOf(lat + latReach)).flatMap((row) =>
    columns.map((column) => geohash(row, column)),
  );
}
