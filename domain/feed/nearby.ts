import type { Category } from "../catalogue/experience";
import { distanceKm, type Position } from "../distance";
import { cellsInRange } from "./cells";
import { type FeedCell, type FeedEntry, unpackEntries } from "./entries";

export const NEAR_RADIUS_KM = 50;
export const WIDE_RADIUS_KM = 200;
export const FEED_PAGE_SIZE = 10;

export interface NearbyEntry extends FeedEntry {
  distanceKm: number;
}

export interface Nearby {
  /** Nearest first. */
  entries: NearbyEntry[];
  radiusKm: number;
}

/** Gives those of the cells that exist. */
type CellReader = (cellIds: string[]) => Promise<FeedCell[]>;

const nearestFirst = (a: NearbyEntry, b: NearbyEntry) =>
  a.distanceKm - b.distanceKm || (a.id < b.id ? -1 : 1);

/** Looks within 50 km, and within 200 km if that doesn't fill a page. No cell is read twice. */
export async function findNearby(
  readCells: CellReader,
  position: Position,
  category?: Category,
): Promise<Nearby> {
  const read = new Set<string>();
  let known: NearbyEntry[] = [];

  async function within(radiusKm: number): Promise<Nearby> {
    const unread = cellsInRange(position, radiusKm).filter((cellId) => !read.has(cellId));
    unread.forEach((cellId) => read.add(cellId));
    const cells = unread.length > 0 ? await readCells(unread) : [];
    known = cells
      .flatMap(unpackEntries)
      .filter((entry) => !category || entry.category === category)
      .map((entry) => ({ ...entry, distanceKm: distanceKm(position, entry) }))
      .concat(known);
    const entries = known.filter((entry) => entry.distanceKm <= radiusKm).sort(nearestFirst);
    return { entries, radiusKm };
  }

  const near = await within(NEAR_RADIUS_KM);
  return near.entries.length >= FEED_PAGE_SIZE ? near : within(WIDE_RADIUS_KM);
}
