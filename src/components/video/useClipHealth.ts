import { useEventListener } from "expo";
import type { VideoPlayer } from "expo-video";
import { useState } from "react";
import { useHasLasted } from "../../utils/useHasLasted";

/** A shorter wait, such as the one where a clip loops, isn't worth showing. */
const PATIENCE = 600;

export function useClipHealth(player: VideoPlayer): "fine" | "stalled" | "failed" {
  // Not `useEvent`, which would carry one player's last status over to the next.
  const [news, setNews] = useState({ player, status: player.status });
  useEventListener(player, "statusChange", ({ status }) => setNews({ player, status }));
  const { status } = news.player === player ? news : player;

  const isStalled = useHasLasted(status === "idle" || status === "loading", PATIENCE);
  if (status === "error") return "failed";
  return isStalled ? "stalled" : "fine";
}
