import { useVideoPlayer, type VideoPlayer } from "expo-video";
import { useEffect, useLayoutEffect, useState } from "react";
import type { PlayerMode, PlayerOrders } from "../../types/playback";

/** Short, so that a clip which is swiped away has taken little of the line from the next one. */
const SECONDS_AHEAD: Record<PlayerMode, number> = { playing: 6, paused: 6, cued: 1.5 };

function obey(player: VideoPlayer, mode: PlayerMode, isMuted: boolean) {
  player.muted = isMuted;
  player.bufferOptions = {
    preferredForwardBufferDuration: SECONDS_AHEAD[mode],
    minBufferForPlayback: 0.5,
  };
  if (mode === "playing") player.play();
  else player.pause();
  if (mode === "cued" && player.currentTime > 0) player.currentTime = 0;
}

/** One native player for the component's life, whatever clips pass through it. Gives `VideoView`'s props. */
export function usePlayer({ url, mode, isMuted }: PlayerOrders) {
  const player = useVideoPlayer(null, (created) => {
    created.loop = true;
    // By default iOS stops the traveller's own music, even for a muted clip.
    created.audioMixingMode = "auto";
  });
  const [loadedUrl, setLoadedUrl] = useState<string>();

  useEffect(() => {
    let isLatest = true;
    player
      .replaceAsync({ uri: url, useCaching: url.startsWith("http") })
      .then(() => isLatest && setLoadedUrl(url), console.warn);
    return () => {
      isLatest = false;
    };
  }, [player, url]);

  const loadedMode = loadedUrl === url ? mode : "cued";
  useLayoutEffect(() => obey(player, loadedMode, isMuted), [player, loadedMode, isMuted]);

  // A layout effect ends before `useVideoPlayer` releases the player, after which a call throws.
  useLayoutEffect(() => () => player.pause(), [player]);

  return { player };
}
