// These Latin subsets total 68 kB, against 493 kB for the gzipped TTF files that phones bundle.
// Other scripts fall back to the system font (see tailwind.config.js).
export const FONT_FILES = {
  Baloo2_700Bold: require("@fontsource/baloo-2/files/baloo-2-latin-700-normal.woff2"),
  Inter_400Regular: require("@fontsource/inter/files/inter-latin-400-normal.woff2"),
  Inter_600SemiBold: require("@fontsource/inter/files/inter-latin-600-normal.woff2"),
};
