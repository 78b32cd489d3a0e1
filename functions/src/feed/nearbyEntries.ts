import type { DocumentSnapshot, Firestore } from "firebase-admin/firestore";
import { LRUCache } from "lru-cache";
import type { Position } from "../../../domain/distance";
import { type FeedEntry, unpackEntries } from "../../../domain/feed/entries";
import { findNearby, type NearbyEntry } from "../../../domain/feed/nearby";
import type { Backend } from "../platform/backend";
import { feedCells } from "./feedCells";

/** A full cell takes about 2 MB of memory. */
const MAX_CACHED_CELLS = 16;

// Keys include `updateTime`, so a cached cell is never stale.
const cellCache = new LRUCache<string, FeedEntry[]>({ max: MAX_CACHED_CELLS });

const getCacheKey = ({ id, updateTime }: DocumentSnapshot) => `${id}@${updateTime?.valueOf()}`;

/** Returns the entries that the feed would show at `position`, nearest first. */
export async function findNearbyEntries(
  { db }: Backend,
  position: Position,
): Promise<NearbyEntry[]> {
  const { entries } = await findNearby((cellIds) => readEntries(db, cellIds), position);
  return entries;
}

/** Decoding a large cell is slow, so this reads metadata first and downloads only changed cells. */
async function readEntries(db: Firestore, cellIds: string[]): Promise<FeedEntry[]> {
  const references = cellIds.map((cellId) => feedCells(db).doc(cellId));
  const snapshots = await db.getAll(...references, { fieldMask: [] });
  const entriesByCell = await Promise.all(
    snapshots
      .filter((snapshot) => snapshot.exists)
      .map((snapshot) => cellCache.get(getCacheKey(snapshot)) ?? downloadCell(db, snapshot.id)),
  );
  return entriesByCell.flat();
}

async function downloadCell(db: Firestore, cellId: string): Promise<FeedEntry[]> {
  const snapshot = await feedCells(db).doc(cellId).get();
  const entries = unpackEntries(snapshot.data() ?? { entries: {} });
  cellCache.set(getCacheKey(snapshot), entries);
  return entries;
}
