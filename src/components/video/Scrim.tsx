import { LinearGradient } from "expo-linear-gradient";
import type { DimensionValue } from "react-native";
import { palette } from "../../theme";

const FADE = [`${palette.night}F2`, `${palette.night}B3`, `${palette.night}00`] as const;

/** Darkens one edge of a clip, so that white text can be read over any footage. */
export function Scrim({ edge, height }: { edge: "top" | "bottom"; height: DimensionValue }) {
  const isTop = edge === "top";
  return (
    <LinearGradient
      colors={isTop ? [FADE[1], FADE[2]] : [FADE[2], FADE[1], FADE[0]]}
      style={{ position: "absolute", [edge]: 0, width: "100%", height, pointerEvents: "none" }}
    />
  );
}
