import { limit, orderBy, type Query, query } from "firebase/firestore";
import { withoutBlanks } from "../../domain/contract";
import { READ_MARKERS_FOLLOWED, type ReadMarker } from "../../domain/messages/conversation";
import type { OwnList, OwnWrite } from "../../domain/ownLists";
import { toStored } from "../../domain/stored";
import type { Itinerary, ItineraryItem } from "../../domain/trips/itinerary";
import type { WishlistItem } from "../../domain/trips/wishlist";
import { collectionAt, documentAt, liveList, transact } from "./firestore";

export interface OwnModels {
  wishlist: WishlistItem;
  itineraries: Itinerary;
  itineraryItems: ItineraryItem;
  readMarkers: ReadMarker;
}

/** Repeated in firestore.rules. */
const RECEIPTS_KEPT = 100;

const QUERIES: Record<OwnList, (userId: string) => Query> = {
  wishlist: (userId) => query(collectionAt(`users/${userId}/wishlist`), orderBy("savedAt", "desc")),
  itineraries: (userId) => collectionAt(`users/${userId}/itineraries`),
  itineraryItems: (userId) => collectionAt(`users/${userId}/itineraryItems`),
  readMarkers: (userId) =>
    query(
      collectionAt(`users/${userId}/readMarkers`),
      orderBy("readUntil", "desc"),
      limit(READ_MARKERS_FOLLOWED),
    ),
};

export function liveOwnList<List extends OwnList>(userId: string, list: List) {
  return liveList<OwnModels[List]>(
    `users/${userId}/${list}`,
    () => QUERIES[list](userId),
    "always",
  );
}

/**
 * Commits an edit together with a receipt for it, so that replaying it can't undo what another
 * device has done since. Gives false if the receipt was already there.
 */
export function commitEdit(userId: string, editId: string, writes: OwnWrite[]): Promise<boolean> {
  const receipts = documentAt(`users/${userId}/private/receipts`);
  const prepared = (fields: object) => toStored(withoutBlanks(fields) as object);

  return transact(async (batch) => {
    const editIds: string[] = (await batch.get(receipts)).get("editIds") ?? [];
    if (editIds.includes(editId)) return false;

    batch.set(receipts, { editIds: [...editIds, editId].slice(-RECEIPTS_KEPT) });
    for (const write of writes) {
      const at = (id: string) => documentAt(`users/${userId}/${write.list}/${id}`);
      if ("remove" in write) batch.delete(at(write.remove));
      else if ("set" in write) batch.set(at(write.set.id), prepared(write.set));
      else batch.update(at(write.update.id), prepared(write.update));
    }
    return true;
  });
}
