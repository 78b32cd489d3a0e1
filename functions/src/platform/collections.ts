import { createHash } from "node:crypto";
import type { CollectionReference, Firestore } from "firebase-admin/firestore";
import type { Account } from "../../../domain/accounts/account";
import type { HostProfile } from "../../../domain/accounts/hostProfile";
import type { Booking } from "../../../domain/booking/booking";
import type { Experience } from "../../../domain/catalogue/experience";
import type { Slot } from "../../../domain/catalogue/slot";
import type { Video } from "../../../domain/catalogue/video";
import { fromStored, toStored } from "../../../domain/stored";

/**
 * A collection that reads and sets domain models. Firestore skips the converter in `update` and
 * in query bounds, so pass `toStored(fields)` and `new Date(instant)` there.
 */
export function collectionOf<Model extends object>(
  db: Firestore,
  path: string,
): CollectionReference<Model> {
  return db.collection(path).withConverter<Model>({
    toFirestore: (model: object) => toStored(model),
    fromFirestore: (snapshot) => fromStored<Model>(snapshot.data()),
  });
}

/** For models that carry their document's id, which is the one that counts. */
function identified<Model extends { id: string }>(path: string) {
  return (db: Firestore): CollectionReference<Model> =>
    db.collection(path).withConverter<Model>({
      toFirestore: (model: object) => toStored(model),
      fromFirestore: (snapshot) => fromStored<Model>({ ...snapshot.data(), id: snapshot.id }),
    });
}

export const users = identified<Account>("users");
export const experiences = identified<Experience>("experiences");
export const videos = identified<Video>("videos");
export const slots = identified<Slot>("slots");
export const bookings = identified<Booking>("bookings");
export const hostProfiles = (db: Firestore) => collectionOf<HostProfile>(db, "hostProfiles");

/** Marks a deleted account, whose token may live another hour, without naming it. */
export function deletionMarker(db: Firestore, userId: string) {
  return db.collection("deletedAccounts").doc(createHash("sha256").update(userId).digest("hex"));
}
