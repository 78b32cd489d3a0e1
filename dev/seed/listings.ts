import type { HostProfile } from "../../domain/accounts/hostProfile";
import type { Experience } from "../../domain/catalogue/experience";
import type { Video } from "../../domain/catalogue/video";
import type { SceneName } from "../catalogue/types";
import { stableId } from "./stable";

const CLIP_SECONDS = 6;

/** An experience as approval leaves it, with a sample clip as its ready video. */
export function withSampleVideo(
  listing: Omit<Experience, "hostId" | "videoId">,
  host: HostProfile,
  scene: SceneName,
): { experience: Experience; video: Video } {
  const video: Video = {
    id: stableId(`video of ${listing.id}`),
    experienceId: listing.id,
    hostId: host.userId,
    storageKey: `samples/${scene}.mp4`,
    thumbnailKey: `samples/${scene}.jpg`,
    durationSec: CLIP_SECONDS,
    status: "ready",
  };
  const experience: Experience = {
    approvedAt: listing.createdAt,
    ...listing,
    hostId: host.userId,
    hostName: host.name,
    hostAvatarUrl: host.avatarUrl,
    videoId: video.id,
    videoKey: video.storageKey,
    posterKey: video.thumbnailKey,
  };
  return { experience, video };
}
