import { randomUUID } from "node:crypto";
import { hostProfiles, videos } from "../../functions/src/platform/collections";
import { addAccount, addExperience } from "./records";

export function aVideo({ id: experienceId, hostId }, fields = {}) {
  return {
    id: randomUUID(),
    experienceId,
    hostId,
    storageKey: `${hostId}/clip.mp4`,
    thumbnailKey: `${hostId}/clip.jpg`,
    durationSec: 30,
    status: "ready",
    ...fields,
  };
}

export async function addHost(backend, fields = {}) {
  const host = await addAccount(backend, { role: "host", displayName: "Rui Paddles", ...fields });
  const profile = {
    userId: host.id,
    name: host.displayName,
    bio: "",
    avatarUrl: "",
    verified: false,
  };
  await hostProfiles(backend.db).doc(host.id).set(profile);
  return host;
}

/** A listing of `host` with a ready video of their own. */
export async function addListing(backend, host, fields = {}) {
  const ids = { id: randomUUID(), hostId: host.id };
  const video = aVideo(ids);
  await videos(backend.db).doc(video.id).set(video);
  return addExperience(backend, {
    ...ids,
    videoId: video.id,
    posterKey: video.thumbnailKey,
    ...fields,
  });
}
