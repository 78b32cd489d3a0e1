import type { HostProfile } from "../accounts/hostProfile";
import type { Experience } from "../catalogue/experience";
import type { Video } from "../catalogue/video";

export const COPIED_FIELDS = ["videoKey", "posterKey", "hostName", "hostAvatarUrl"] as const;

/** What the server copies onto an experience, so that the feed draws it from one document. */
export type Copies = Pick<Experience, (typeof COPIED_FIELDS)[number]>;

function shownVideo(experience: Experience, videos: Video[]): Video | undefined {
  const ready = videos.filter(
    (video) => video.experienceId === experience.id && video.status === "ready",
  );
  if (experience.videoId) return ready.find((video) => video.id === experience.videoId);
  // A later upload has had no review, so it never displaces the clip that is showing.
  return ready.find((video) => video.storageKey === experience.videoKey) ?? ready[0];
}

export function copiesFor(experience: Experience, videos: Video[], host?: HostProfile): Copies {
  const video = shownVideo(experience, videos);
  return {
    videoKey: video?.storageKey,
    posterKey: video?.thumbnailKey,
    hostName: host?.name,
    hostAvatarUrl: host?.avatarUrl,
  };
}

export function belongsInFeed({ status, videoKey }: Experience): boolean {
  return status === "approved" && Boolean(videoKey);
}
