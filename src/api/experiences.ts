import { limit, orderBy, query, where } from "firebase/firestore";
import type { Experience } from "../../domain/catalogue/experience";
import type { Slot } from "../../domain/catalogue/slot";
import type { Instant } from "../../domain/time";
import { collectionAt, fetchList, liveDocument, liveList } from "./firestore";

const UPCOMING_SLOTS_LIMIT = 120;

export const liveExperience = (id: string) => liveDocument<Experience>("experiences", id);

/**
 * Those of up to 30 ids that are approved, in the order asked for. It matches on the stored `id`,
 * because the rules would refuse a query on document ids whole if one of them were withdrawn.
 */
export async function fetchApproved(ids: string[]): Promise<Experience[]> {
  if (ids.length === 0) return [];
  const found = await fetchList<Experience>(
    query(collectionAt("experiences"), where("status", "==", "approved"), where("id", "in", ids)),
  );
  return found.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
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
