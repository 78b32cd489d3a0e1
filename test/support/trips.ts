import { wishlistItemFor } from "../../domain/trips/wishlist";
import { collectionOf } from "../../functions/src/platform/collections";
import { aPlan } from "./plans";

export const ownList = ({ db }, user, list) => collectionOf(db, `users/${user.id}/${list}`);

export async function readOwnList(backend, user, list) {
  return (await ownList(backend, user, list).get()).docs.map((document) => document.data());
}

async function addToOwnList(backend, user, list, documents) {
  const batch = backend.db.batch();
  for (const each of documents) batch.set(ownList(backend, user, list).doc(each.id), each);
  await batch.commit();
}

/** The first experience is the most recently saved. */
export function addSaves(backend, user, experiences) {
  const items = experiences.map((each, index) =>
    wishlistItemFor(each, user.id, backend.now() - index),
  );
  return addToOwnList(backend, user, "wishlist", items);
}

export async function addPlan(backend, user, days, fields = {}) {
  const { itinerary, items } = aPlan(user, days, fields);
  await addToOwnList(backend, user, "itineraries", [itinerary]);
  await addToOwnList(backend, user, "itineraryItems", items);
  return itinerary;
}
