import { StyleSheet, View, type ViewProps } from "react-native";

const styles = StyleSheet.create({ passThrough: { pointerEvents: "box-none" } });

/** A view over a clip: its children take touches, and the gaps between them pass touches on. */
export function Layer({ style, ...view }: ViewProps) {
  return <View style={[styles.passThrough, style]} {...view} />;
}
