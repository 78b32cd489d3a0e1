import type { CollectionReference, Firestore } from "firebase-admin/firestore";
import type { FeedCell } from "../../../domain/feed/entries";

/** A cell holds no instants, so it is spared the converter's walk over thousands of entries. */
export const feedCells = (db: Firestore) =>
  db.collection("feedCells") as CollectionReference<FeedCell>;
