import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { gradients } from "../../theme";

/** Fills its parent, behind the siblings that follow it. */
export function Gradient({ name }: { name: keyof typeof gradients }) {
  return (
    <LinearGradient
      colors={gradients[name]}
      start={[0.2, 0]}
      end={[0.8, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}
