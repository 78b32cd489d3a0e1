import type { VideoPlayer } from "expo-video";
import { useLayoutEffect, useState } from "react";
import { Animated, Easing, Platform, StyleSheet } from "react-native";
import { palette } from "../../theme";

const TICK = 250;

/** A hairline along the bottom edge that grows as the clip plays. */
export function ClipProgress({ player, isPlaying }: { player: VideoPlayer; isPlaying: boolean }) {
  const [scaleX] = useState(() => new Animated.Value(0));

  useLayoutEffect(() => {
    if (!isPlaying) return;
    let shown = 0;
    const timer = setInterval(() => {
      const played = player.duration > 0 ? player.currentTime / player.duration : 0;
      Animated.timing(scaleX, {
        toValue: played,
        duration: played < shown ? 0 : TICK,
        easing: Easing.linear,
        useNativeDriver: Platform.OS !== "web",
      }).start();
      shown = played;
    }, TICK);
    return () => clearInterval(timer);
  }, [player, isPlaying, scaleX]);

  return <Animated.View style={[styles.line, { transform: [{ scaleX }] }]} />;
}

const styles = StyleSheet.create({
  line: {
    position: "absolute",
    bottom: 0,
    width: "100%",
    height: 2,
    backgroundColor: palette.card,
    transformOrigin: "left",
  },
});
