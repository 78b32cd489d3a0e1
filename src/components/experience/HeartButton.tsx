import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Icon } from "../ui";

const LOBE = "absolute h-[19px] w-[12px] rounded-t-[6px] bg-bad";

/** The icon font has only outlines, so this is two rounded bars that cross at the tip. */
function FilledHeart() {
  return (
    <View className="h-[18px] w-[17px]">
      <View className={`${LOBE} left-0 -rotate-45`} />
      <View className={`${LOBE} right-0 rotate-45`} />
    </View>
  );
}

/** Sits on a picture or a clip. Spread `useSaved`'s result onto it. */
export function HeartButton({ isSaved, toggle }: { isSaved: boolean; toggle(): void }) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t(isSaved ? "experience.heartOff" : "experience.heartOn")}
      onPress={() => toggle()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-70 ${isSaved ? "bg-card" : "bg-muted/70"}`}
    >
      {isSaved ? <FilledHeart /> : <Icon name="heart" color="card" />}
    </Pressable>
  );
}
