/** expo-video makes no thumbnails in a browser. */
export async function firstFrameOf(uri: string): Promise<string> {
  const video = document.createElement("video");
  await new Promise((resolve, reject) => {
    // A frame is sure to be drawable only after a seek.
    video.onloadedmetadata = () => (video.currentTime = 0.001);
    video.onseeked = resolve;
    video.onerror = () => reject(new Error(video.error?.message));
    video.src = uri;
  });

  const canvas = document.createElement("canvas");
  canvas.width = video.videoWidth;
  canvas.height = video.videoHeight;
  canvas.getContext("2d")?.drawImage(video, 0, 0);
  return canvas.toDataURL("image/jpeg");
}
