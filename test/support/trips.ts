import { randomUUID } from "node:crypto";
import { DAY } from "../../domain/time";
import { wishlistItemFor } from "../../domain/trips/wishlist";
import { collectionOf } from "../../functions/src/platform/collections";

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

/** `days` holds each day's stops; a string is a place. */
export function aPlan(user, days, fields = {}) {
  const itinerary = {
    id: randomUUID(),
    userId: user.id,
    title: "Long weekend",
    startDate: new Date(Date.now() + DAY).toISOString().slice(0, 10),
    days: days.length,
    ...fields,
  };
  const items = days.flatMap((stops, dayIndex) =>
    stops.map((stop, index) => ({
      ...(typeof stop === "string" ? { placeName: stop } : stop),
      id: randomUUID(),
      itineraryId: itinerary.id,
      dayIndex,
      position: index * 1000,
    })),
  );
  return { itinerary, items };
}

export async function addPlan(backend, user, days, fields = {}) {
  const { itinerary, items } = aPlan(user, days, fields);
  await addToOwnList(backend, user, "itineraries", [itinerary]);
  await addToOwnList(backend, user, "itineraryItems", items);
  return itinerary;
}
