import type { Category } from "../catalogue/experience";
import { distanceKm, type Position } from "../distance";
import { cellsInRange } from "./cells";
import type { FeedEntry } from "./entries";

export const NEAR_RADIUS_KM = 50;
const WIDE_RADIUS_KM = 200;
export const FEED_PAGE_SIZE = 10;

export interface NearbyEntry extends FeedEntry {
  distanceKm: number;
}

export interface Nearby {
  /** Nearest first. */
  entries: NearbyEntry[];
  radiusKm: number;
}

/** Returns every entry of the given cells. */
type EntryReader = (cellIds: string[]) => Promise<FeedEntry[]>;

const compareByDistance = (a: NearbyEntry, b: NearbyEntry) =>
  a.distanceKm - b.distanceKm || (a.id < b.id ? -1 : 1);

/** Searches 50 km, and 200 km if that finds less than one page. No cell is read twice. */
export async function findNearby(
  readEntries: EntryReader,
  position: Position,
  category?: Category,
): Promise<Nearby> {
  function selectWithin(radiusKm: number, candidates: FeedEntry[]): Nearby {
    const entries = candidates
      .filter((entry) => !category || entry.category === category)
      .map((entry) => ({ distanceKm: distanceKm(position, entry), ...entry }))
      .filter((entry) => entry.distanceKm <= radiusKm)
      .sort(compareByDistance);
    return { entries, radiusKm };
  }

  const nearCellIds = cellsInRange(position, NEAR_RADIUS_KM);
  const nearEntries = await readEntries(nearCellIds);
  const near = selectWithin(NEAR_RADIUS_KM, nearEntries);
  if (near.entries.length >= FEED_PAGE_SIZE) return near;

  const farCellIds = cellsInRange(position, WIDE_RADIUS_KM).filter(
    (id) => !nearCellIds.includes(id),
  );
  return selectWithin(WIDE_RADIUS_KM, [...nearEntries, ...(await readEntries(farCellIds))]);
}
