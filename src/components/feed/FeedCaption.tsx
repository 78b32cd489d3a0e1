import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import type { Experience } from "../../../domain/catalogue/experience";
import { describeDistance, describeDuration } from "../../utils/wording";
import { CategoryBadge } from "../experience/CategoryBadge";
import { Badge, Text } from "../ui";

/** A longer title is set smaller, to leave the video in sight. */
const LONG_TITLE = 40;

interface FeedCaptionProps {
  experience: Experience;
  distanceKm: number;
  nextDate?: string;
  onOpen(): void;
}

export function FeedCaption({ experience, distanceKm, nextDate, onOpen }: FeedCaptionProps) {
  const { t } = useTranslation();
  const { title, category, durationMin, hostName: host = t("experience.someHost") } = experience;
  return (
    <View className="flex-1 gap-1">
      <View className="flex-row flex-wrap gap-1.5">
        <CategoryBadge category={category} tone="glass" />
        <Badge tone="glass" label={describeDuration(durationMin)} />
        <Badge tone="glass" label={describeDistance(distanceKm)} />
      </View>
      <Pressable
        role="button"
        aria-label={t("feed.openDetails", { title })}
        onPress={onOpen}
        className="min-h-11 justify-center active:opacity-70"
      >
        <Text
          variant={title.length > LONG_TITLE ? "title" : "display"}
          color="card"
          numberOfLines={3}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
      </Pressable>
      <Text color="mist" numberOfLines={2} maxFontSizeMultiplier={1.3}>
        {nextDate ? t("feed.hostAndNext", { host, when: nextDate }) : host}
      </Text>
    </View>
  );
}
