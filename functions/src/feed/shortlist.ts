import type { Category, Experience } from "../../../domain/catalogue/experience";
import { belongsInFeed } from "../../../domain/feed/copies";
import type { FeedEntry } from "../../../domain/feed/entries";
import type { Backend } from "../platform/backend";
import { experiences } from "../platform/collections";

const SHORTLIST_SIZE = 60;

/**
 * Reads up to 60 of the entries, which come nearest first. The categories take turns, so that a
 * centre full of food tours still leaves room for a rave.
 */
export async function readShortlist({ db }: Backend, entries: FeedEntry[]): Promise<Experience[]> {
  const rounds: string[][] = [];
  const turnsTaken = new Map<Category, number>();
  for (const { id, category } of entries) {
    const round = turnsTaken.get(category) ?? 0;
    turnsTaken.set(category, round + 1);
    (rounds[round] ??= []).push(id);
  }

  const ids = rounds.flat().slice(0, SHORTLIST_SIZE);
  if (ids.length === 0) return [];
  const found = await db.getAll(...ids.map((id) => experiences(db).doc(id)));
  // The index lags a withdrawal by one trigger.
  return found.flatMap((stored) => (stored.data() as Experience) ?? []).filter(belongsInFeed);
}
