import { createVideoPlayer, type VideoThumbnail } from "expo-video";

export async function firstFrameOf(uri: string): Promise<VideoThumbnail | string> {
  const player = createVideoPlayer(null);
  try {
    // On iOS `replaceAsync` settles before the player has the video, when it has no frames to give.
    await new Promise<void>((resolve, reject) => {
      player.addListener("statusChange", ({ status, error }) => {
        if (status === "readyToPlay") resolve();
        if (status === "error") reject(new Error(error?.message));
      });
      player.replaceAsync(uri).catch(reject);
    });
    const [frame] = await player.generateThumbnailsAsync([0]);
    if (!frame) throw new Error("The video has no first frame.");
    return frame;
  } finally {
    player.release();
  }
}
