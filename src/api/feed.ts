import { documentId, getDocsFromServer, query, where } from "firebase/firestore";
import type { Category, Experience } from "../../domain/catalogue/experience";
import type { Position } from "../../domain/distance";
import { belongsInFeed } from "../../domain/feed/copies";
import { type FeedCell, type FeedEntry, unpackEntries } from "../../domain/feed/entries";
import { FEED_PAGE_SIZE, findNearby, type Nearby } from "../../domain/feed/nearby";
import { fetchApproved } from "./experiences";
import { collectionAt } from "./firestore";

const IN_QUERY_LIMIT = 30;

export interface FeedSearch {
  origin: Position;
  category?: Category;
}

/** Where a page starts, in the order that the first page worked out. */
export interface FeedCursor {
  nearby: Nearby;
  start: number;
}

export interface FeedPage {
  experiences: Experience[];
  radiusKm: number;
  next?: FeedCursor;
}

/** A query, unlike a read by id, isn't charged for the cells that don't exist. */
async function fetchEntries(cellIds: string[]): Promise<FeedEntry[]> {
  if (cellIds.length === 0) return [];
  const [found, rest] = await Promise.all([
    getDocsFromServer(
      query(collectionAt("feedCells"), where(documentId(), "in", cellIds.slice(0, IN_QUERY_LIMIT))),
    ),
    fetchEntries(cellIds.slice(IN_QUERY_LIMIT)),
  ]);
  return [...found.docs.flatMap((cell) => unpackEntries(cell.data() as FeedCell)), ...rest];
}

export async function fetchFeedPage(
  { origin, category }: FeedSearch,
  cursor: FeedCursor | null,
): Promise<FeedPage> {
  const { nearby, start } = cursor ?? {
    nearby: await findNearby(fetchEntries, origin, category),
    start: 0,
  };
  const end = start + FEED_PAGE_SIZE;
  const approved = await fetchApproved(nearby.entries.slice(start, end).map(({ id }) => id));
  return {
    experiences: approved.filter(belongsInFeed),
    radiusKm: nearby.radiusKm,
    next: end < nearby.entries.length ? { nearby, start: end } : undefined,
  };
}
