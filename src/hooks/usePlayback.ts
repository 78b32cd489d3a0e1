import { useIsFocused } from "@react-navigation/native";
import { useMemo } from "react";
import { useAppDispatch, useAppSelector } from "../store";
import { muteChanged } from "../store/feed";
import type { Playback } from "../types/playback";
import { useIsForeground } from "./useIsForeground";
import { useIsOnline } from "./useIsOnline";

export function usePlayback(): Playback {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isActive = useIsForeground() && isFocused;
  const isOnline = useIsOnline();
  const isMuted = useAppSelector((state) => state.feed.isMuted);
  return useMemo(
    () => ({ isActive, isOnline, isMuted, setMuted: (muted) => dispatch(muteChanged(muted)) }),
    [dispatch, isActive, isOnline, isMuted],
  );
}
