import { limit, orderBy, query, where } from "firebase/firestore";
import type { Category, Experience } from "../../domain/catalogue/experience";
import { approveListing, rejectListing } from "../../domain/catalogue/review";
import type { Video } from "../../domain/catalogue/video";
import { call } from "./call";
import { collectionAt, liveDocument, liveList } from "./firestore";

/** The oldest listing first. */
export function liveReviewQueue(size: number) {
  return liveList<Experience>(`experiences/pending/${size}`, () =>
    query(
      collectionAt("experiences"),
      where("status", "==", "pending"),
      orderBy("createdAt"),
      limit(size),
    ),
  );
}

export const liveVideo = (id: string) => liveDocument<Video>("videos", id);

export function approve(
  { id, revision }: Experience,
  filing: { category: Category; tags: string[] },
) {
  return call(approveListing, { experienceId: id, revision, ...filing });
}

export function reject({ id, revision }: Experience, reason: string) {
  return call(rejectListing, { experienceId: id, revision, reason });
}
