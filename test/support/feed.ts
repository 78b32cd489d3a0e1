import fc from "fast-check";
import { deleteApp, initializeApp } from "firebase/app";
import { connectFirestoreEmulator, getFirestore } from "firebase/firestore";
import { EXPERIENCE_CATEGORIES } from "../../domain/catalogue/experience";
import { distanceKm } from "../../domain/distance";
import { groupIntoCells } from "../../domain/feed/entries";
import { feedCells } from "../../functions/src/feed/feedCells";
import { experiences } from "../../functions/src/platform/collections";
import { anExperience } from "./models";
import { ports } from "./stack";

const BATCH_SIZE = 500;

/** Generates approved experiences, uniformly distributed within `spread` degrees of the centre. */
export function generateListings(count, { lat, lon }, spread) {
  const offset = fc.noBias(fc.integer({ min: -1e9, max: 1e9 })).map((n) => (n / 1e9) * spread);
  const category = fc.constantFrom(...EXPERIENCE_CATEGORIES);
  return fc
    .sample(fc.tuple(offset, offset, category), { numRuns: count, seed: count })
    .map(([north, east, category]) =>
      anExperience({ lat: lat + north, lon: lon + east, category, videoKey: "samples/kayak.mp4" }),
    );
}

/** Stores the experiences with their index, as the triggers would leave it. */
export async function storeIndexed({ db }, listings) {
  for (let start = 0; start < listings.length; start += BATCH_SIZE) {
    const batch = db.batch();
    for (const listing of listings.slice(start, start + BATCH_SIZE)) {
      batch.set(experiences(db).doc(listing.id), listing);
    }
    await batch.commit();
  }
  for (const [cellId, cell] of groupIntoCells(listings)) await feedCells(db).doc(cellId).set(cell);
}

export const nearestFirst = (listings, origin) =>
  listings.toSorted((a, b) => distanceKm(origin, a) - distanceKm(origin, b));

/** Connects the app's `api/` modules to a backend's project as `userId`. Returns a disconnect function. */
export function connectAppTo({ db }, userId = "some-traveller") {
  const app = initializeApp({ projectId: db.projectId });
  const mockUserToken = { user_id: userId };
  connectFirestoreEmulator(getFirestore(app), "127.0.0.1", ports.firestore, { mockUserToken });
  return () => deleteApp(app);
}
