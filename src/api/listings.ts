import { increment, limit, orderBy, query, serverTimestamp, where } from "firebase/firestore";
import type { Experience, ExperienceStatus } from "../../domain/catalogue/experience";
import {
  type ListingContent,
  type ListingEdit,
  proposeTimeZone,
} from "../../domain/catalogue/listing";
import type { Video } from "../../domain/catalogue/video";
import type { Position } from "../../domain/distance";
import { call } from "./call";
import { collectionAt, documentAt, fetchList, liveList, writeNow } from "./firestore";

type OwnListing = Pick<Experience, "id" | "hostId">;

export function liveListingsOf(hostId: string, size: number) {
  return liveList<Experience>(`experiences/of/${hostId}/${size}`, () =>
    query(
      collectionAt("experiences"),
      where("hostId", "==", hostId),
      orderBy("createdAt", "desc"),
      limit(size),
    ),
  );
}

/** A query, because the rules answer a read of a missing listing with a denial. */
export async function fetchOwnListing({ id, hostId }: OwnListing): Promise<Experience | undefined> {
  const found = await fetchList<Experience>(
    query(collectionAt("experiences"), where("hostId", "==", hostId), where("id", "==", id)),
  );
  return found[0];
}

export function createDraft({ id, hostId }: OwnListing, content: ListingContent): Promise<void> {
  const draft = { ...content, id, hostId, status: "draft", videoId: null, revision: 1 };
  return writeNow((batch) =>
    batch.set(documentAt(`experiences/${id}`), { ...draft, createdAt: serverTimestamp() }),
  );
}

/** A finished `video` is stored in the same write, so that no listing names an unfinished one. */
export function reviseListing(
  id: string,
  edit: ListingEdit & { status?: ExperienceStatus },
  video?: Video,
): Promise<void> {
  return writeNow((batch) => {
    if (video) batch.set(documentAt(`videos/${video.id}`), video);
    batch.update(documentAt(`experiences/${id}`), { ...edit, revision: increment(1) });
  });
}

export function recordVideo(video: Video): Promise<void> {
  return writeNow((batch) => batch.set(documentAt(`videos/${video.id}`), video));
}

export async function lookUpTimeZone({ lat, lon }: Position): Promise<string> {
  return (await call(proposeTimeZone, { lat, lon })).timeZone;
}
