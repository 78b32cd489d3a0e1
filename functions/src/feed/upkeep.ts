import type { HostProfile } from "../../../domain/accounts/hostProfile";
import type { Experience } from "../../../domain/catalogue/experience";
import type { Video } from "../../../domain/catalogue/video";
import { COPIED_FIELDS } from "../../../domain/feed/copies";
import type { Backend } from "../platform/backend";
import { experiences } from "../platform/collections";
import { syncExperience } from "./syncExperience";

/** One write to a document. A side is absent where the document didn't exist. */
export interface Write<Model> {
  id: string;
  before?: Model;
  after?: Model;
}

const FEED_FIELDS = ["status", "lat", "lon", "category", "videoId", ...COPIED_FIELDS] as const;

function touches<Model>({ before, after }: Write<Model>, fields: readonly (keyof Model)[]) {
  return fields.some((field) => before?.[field] !== after?.[field]);
}

/** Most writes, such as a booking's to `paidBookings`, end here without a read. */
export async function followExperience(backend: Backend, write: Write<Experience>) {
  if (touches(write, FEED_FIELDS)) await syncExperience(backend, write.id, write.before);
}

export async function followVideo(backend: Backend, { before, after }: Write<Video>) {
  const ready = [after, before].find((video) => video?.status === "ready");
  if (ready) await syncExperience(backend, ready.experienceId);
}

export async function followHostProfile(backend: Backend, write: Write<HostProfile>) {
  if (!touches(write, ["name", "avatarUrl"])) return;
  const listings = await experiences(backend.db).where("hostId", "==", write.id).get();
  await Promise.all(listings.docs.map(({ id }) => syncExperience(backend, id)));
}
