import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import Svg, { Path } from "react-native-svg";
import { palette } from "../../theme";

// The icon font has only outlines.
const HEART = "M12 20.5 4.1 12.6a5.2 5.2 0 0 1 7.35-7.35L12 5.8l.55-.55a5.2 5.2 0 0 1 7.35 7.35Z";

/** Sits on a picture or a clip. Spread `useSaved`'s result onto it. */
export function HeartButton({ isSaved, toggle }: { isSaved: boolean; toggle(): void }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t(isSaved ? "experience.unsave" : "experience.save")}
      onPress={() => toggle()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-70 ${isSaved ? "bg-card" : "border border-card/20 bg-night/50"}`}
    >
      <Svg width={22} height={22} viewBox="0 0 24 24">
        <Path
          d={HEART}
          fill={isSaved ? palette.bad : "none"}
          stroke={isSaved ? palette.bad : palette.card}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </Pressable>
  );
}
