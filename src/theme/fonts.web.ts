// These Latin subsets total 68 kB, against 493 kB for the gzipped TTF files that phones bundle.
// Other scripts fall back to the system font (see tailwind.config.js).
import Baloo2_700Bold from "@fontsource/baloo-2/files/baloo-2-latin-700-normal.woff2";
import Inter_400Regular from "@fontsource/inter/files/inter-latin-400-normal.woff2";
import Inter_600SemiBold from "@fontsource/inter/files/inter-latin-600-normal.woff2";

export const FONT_FILES = { Baloo2_700Bold, Inter_400Regular, Inter_600SemiBold };
