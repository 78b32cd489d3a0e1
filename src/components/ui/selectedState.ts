import { Platform } from "react-native";

/** Tells a screen reader that a button is on: "pressed" in a browser, "selected" on a phone. */
export function selectedState(isSelected: boolean | undefined) {
  return { [Platform.OS === "web" ? "aria-pressed" : "aria-selected"]: isSelected };
}
