import { FieldValue, type Firestore, type Transaction } from "firebase-admin/firestore";
import { error as logError } from "firebase-functions/logger";
import type { Experience } from "../../../domain/catalogue/experience";
import type { Position } from "../../../domain/distance";
import { cellOf } from "../../../domain/feed/cells";
import { belongsInFeed, copiesFor } from "../../../domain/feed/copies";
import { MAX_CELL_ENTRIES, packEntry } from "../../../domain/feed/entries";
import type { Backend } from "../platform/backend";
import { experiences, hostProfiles, videos } from "../platform/collections";
import { feedCells } from "./feedCells";
import { staleCopies } from "./staleCopies";

async function readVideos(db: Firestore, transaction: Transaction, { id, videoId }: Experience) {
  const found = videoId
    ? [await transaction.get(videos(db).doc(videoId))]
    : (await transaction.get(videos(db).where("experienceId", "==", id))).docs;
  return found.flatMap((video) => video.data() ?? []);
}

async function refreshCopies(db: Firestore, transaction: Transaction, id: string) {
  const stored = await transaction.get(experiences(db).doc(id));
  const experience = stored.data();
  if (!experience) return undefined;

  const [clips, host] = await Promise.all([
    readVideos(db, transaction, experience),
    transaction.get(hostProfiles(db).doc(experience.hostId)),
  ]);
  const copies = copiesFor(experience, clips, host.data());
  const update = staleCopies(experience, copies);
  if (update) transaction.update(stored.ref, update);
  return { ...experience, ...copies };
}

/**
 * Makes an experience's copies and its index entry agree with what is stored now, and takes it out
 * of the cell of `formerPosition` if it has left. Nothing comes from the event that asked, so
 * events may repeat and arrive in any order.
 */
export function syncExperience({ db }: Backend, id: string, formerPosition?: Position) {
  return db.runTransaction(async (transaction) => {
    const experience = await refreshCopies(db, transaction, id);

    const wanted = new Map<string, string | undefined>();
    if (formerPosition) wanted.set(cellOf(formerPosition), undefined);
    if (experience) {
      wanted.set(cellOf(experience), belongsInFeed(experience) ? packEntry(experience) : undefined);
    }

    for (const [cellId, entry] of wanted) {
      // Read outside the transaction: the lock on the experience already guards its own entry, and
      // a lock on the cell would make a whole city's listings wait for each other.
      const cell = await feedCells(db).doc(cellId).get();
      const entries = cell.data()?.entries ?? {};
      if (entries[id] === entry) continue;
      if (!Object.hasOwn(entries, id) && Object.keys(entries).length >= MAX_CELL_ENTRIES) {
        logError("A feed cell is full, so an experience stays out of the feed.", { cellId, id });
        continue;
      }
      transaction.set(
        cell.ref,
        { entries: { [id]: entry ?? FieldValue.delete() } },
        { merge: true },
      );
    }
  });
}
