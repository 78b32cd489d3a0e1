import { useVideoPlayer, type VideoView } from "expo-video";
import { useEffect, useEffectEvent, useRef } from "react";
import type { PlayerOrders } from "../../types/playback";

/** By then the page has slid almost out of view, so its change to the poster is not noticeable. */
const UNLOAD_DELAY_MS = 120;

const elementOf = (view: VideoView | null): HTMLVideoElement => view?.nativeRef.current;

/** Rewinds, and aborts the download so that the current clip gets the bandwidth. */
function unloadVideo(video: HTMLVideoElement) {
  video.preload = "none";
  // Not `load()`, which makes Chromium ignore `preload`.
  video.setAttribute("src", video.src);
}

/**
 * In a browser expo-video has no buffer options, plays whatever `replaceAsync` loads, and drops the
 * promise of `play()`. So this drives the view's element. Gives `VideoView`'s props.
 */
export function usePlayer({ url, mode, isMuted, onSoundRefused }: PlayerOrders) {
  const ref = useRef<VideoView>(null);
  const player = useVideoPlayer(url, (created) => {
    created.loop = true;
  });

  // A pause rejects too, and a clip that can't play is reported through the player's status.
  const onRejected = useEffectEvent(({ name }: DOMException) => {
    if (name === "NotAllowedError") onSoundRefused();
  });

  useEffect(() => {
    const video = elementOf(ref.current);
    video.muted = isMuted;
    video.preload = mode === "cued" ? "metadata" : "auto";
    if (mode === "playing") video.play().catch((error: DOMException) => onRejected(error));
    else video.pause();

    if (mode !== "cued" || video.played.length === 0) return;
    const timer = setTimeout(() => unloadVideo(video), UNLOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [player, mode, isMuted]);

  useEffect(() => {
    const video = elementOf(ref.current);
    return () => {
      if (video.isConnected) return;
      video.removeAttribute("src");
      video.load();
    };
  }, []);

  return { player, ref };
}
