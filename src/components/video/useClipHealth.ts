import { useEventListener } from "expo";
import type { VideoPlayer, VideoPlayerStatus } from "expo-video";
import { useEffect, useState } from "react";

/** A shorter wait, such as the one where a clip loops, isn't worth showing. */
const PATIENCE = 600;

/** How the clip at `url` is doing. A player is recycled, so news of its earlier clips is ignored. */
export function useClipHealth(player: VideoPlayer, url: string): "fine" | "stalled" | "failed" {
  const [news, setNews] = useState<{ url: string; status: VideoPlayerStatus | "stalled" }>();
  useEventListener(player, "statusChange", ({ status }) => setNews({ url, status }));

  const status = news?.url === url ? news.status : "loading";
  useEffect(() => {
    if (status !== "loading") return;
    const timer = setTimeout(() => {
      setNews({ url, status: player.status === "readyToPlay" ? player.status : "stalled" });
    }, PATIENCE);
    return () => clearTimeout(timer);
  }, [player, url, status]);

  if (status === "error") return "failed";
  return status === "stalled" ? status : "fine";
}
