// Each weight is imported by its own path, since a package's index would bundle all of them.
import { Baloo2_700Bold } from "@expo-google-fonts/baloo-2/700Bold";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";

export const FONT_FILES = { Baloo2_700Bold, Inter_400Regular, Inter_600SemiBold };
