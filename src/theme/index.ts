export { gradients, palette, TONES } from "./colors";
export type { PaletteColor, Tone } from "./colors";
export { elevation } from "./elevation";
