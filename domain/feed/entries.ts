import type { Category } from "../catalogue/experience";
import type { Position } from "../distance";
import { cellOf } from "./cells";

/** What the index knows of an approved experience that has a ready video. */
export interface FeedEntry extends Position {
  id: string;
  category: Category;
}

/** feedCells/{geohash}, readable by anyone signed in. */
export interface FeedCell {
  /** "lat,lon,category" by experience id. On the wire, text is a third the size of a nested map. */
  entries: Record<string, string>;
}

/** An entry takes at most 129 bytes of a document's 1 MiB, which leaves room for 100 that race in. */
export const MAX_CELL_ENTRIES = 8000;

export function packEntry({ lat, lon, category }: FeedEntry): string {
  return `${lat},${lon},${category}`;
}

export function unpackEntries(cell: FeedCell): FeedEntry[] {
  return Object.entries(cell.entries).map(([id, packed]) => {
    const [lat, lon, category] = packed.split(",");
    return { id, lat: Number(lat), lon: Number(lon), category: category as Category };
  });
}

export function groupIntoCells(entries: FeedEntry[]): Map<string, FeedCell> {
  const cells = new Map<string, FeedCell>();
  for (const entry of entries) {
    const cellId = cellOf(entry);
    const cell = cells.get(cellId) ?? { entries: {} };
    cell.entries[entry.id] = packEntry(entry);
    cells.set(cellId, cell);
  }
  for (const [cellId, cell] of cells) {
    if (Object.keys(cell.entries).length > MAX_CELL_ENTRIES) {
      throw new RangeError(`Cell ${cellId} has more than ${MAX_CELL_ENTRIES} experiences.`);
    }
  }
  return cells;
}
