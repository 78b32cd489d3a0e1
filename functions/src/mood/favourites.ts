import type { Query } from "firebase-admin/firestore";
import type { Experience } from "../../../domain/catalogue/experience";
import { belongsInFeed } from "../../../domain/feed/copies";
import type { FeedEntry } from "../../../domain/feed/entries";
import { MAX_CARDS } from "../../../domain/mood/recommendation";
import type { Backend } from "../platform/backend";
import { experiences } from "../platform/collections";

const PAGE_SIZE = 10;

/** The ids of up to 5 of the entries that have the most paid bookings, the most first. */
export async function mostBooked({ db }: Backend, entries: FeedEntry[]): Promise<string[]> {
  const ids = new Set(entries.map(({ id }) => id));
  const lats = entries.map(({ lat }) => lat);
  const lons = entries.map(({ lon }) => lon);
  const inBox = experiences(db)
    .where("status", "==", "approved")
    .where("paidBookings", ">", 0)
    .where("lat", ">=", Math.min(...lats))
    .where("lat", "<=", Math.max(...lats))
    .where("lon", ">=", Math.min(...lons))
    .where("lon", "<=", Math.max(...lons))
    .orderBy("paidBookings", "desc")
    .orderBy("lat")
    .orderBy("lon")
    .limit(PAGE_SIZE);

  // The box's corners lie beyond the radius, so one page may not be enough.
  async function collect(page: Query<Experience>, earlier: string[]): Promise<string[]> {
    const { docs } = await page.get();
    const nearby = docs.filter((stored) => ids.has(stored.id) && belongsInFeed(stored.data()));
    const found = [...earlier, ...nearby.map(({ id }) => id)].slice(0, MAX_CARDS);
    const isDone = found.length === MAX_CARDS || docs.length < PAGE_SIZE;
    return isDone ? found : collect(inBox.startAfter(docs.at(-1)), found);
  }

  return collect(inBox, []);
}
