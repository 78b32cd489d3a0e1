import { type FirestoreError, limit, orderBy, query, where } from "firebase/firestore";
import type { Experience } from "../../domain/catalogue/experience";
import type { Slot } from "../../domain/catalogue/slot";
import type { Instant } from "../../domain/time";
import { collectionAt, fetchDocument, liveDocument, liveList } from "./firestore";

const UPCOMING_SLOTS_LIMIT = 120;

export const liveExperience = (id: string) => liveDocument<Experience>("experiences", id);

/**
 * Returns the approved experiences among `ids`, in that order. Each is a separate read by key,
 * because the rules deny a whole `documentId() in` query if one of its documents is not approved.
 */
export async function fetchApproved(ids: string[]): Promise<Experience[]> {
  const experiences = await Promise.all(ids.map(fetchIfReadable));
  return experiences.filter(
    (experience): experience is Experience => experience?.status === "approved",
  );
}

async function fetchIfReadable(id: string): Promise<Experience | null> {
  try {
    return await fetchDocument<Experience>(`experiences/${encodeURIComponent(id)}`);
  } catch (error) {
    if ((error as FirestoreError).code === "permission-denied") return null;
    throw error;
  }
}

export function liveUpcomingSlots(experienceId: string, now: Instant) {
  return liveList<Slot>(`slots/of/${experienceId}`, () =>
    query(
      collectionAt("slots"),
      where("experienceId", "==", experienceId),
      where("startsAt", ">", new Date(now)),
      orderBy("startsAt"),
      limit(UPCOMING_SLOTS_LIMIT),
    ),
  );
}
