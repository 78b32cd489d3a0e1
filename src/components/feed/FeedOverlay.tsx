import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import type { Experience } from "../../../domain/catalogue/experience";
import type { ExperienceActions } from "../../types/experienceActions";
import { describeDistance, describeDuration } from "../../utils/wording";
import { CategoryBadge } from "../experience/CategoryBadge";
import { HeartButton } from "../experience/HeartButton";
import { PriceTag } from "../experience/PriceTag";
import { Avatar, Badge, Button, IconButton, Text } from "../ui";
import { Layer } from "../video/Layer";

/** A longer title is set smaller, and large text grows only so far, to leave the video in sight. */
const LONG_TITLE = 44;
const MAX_TEXT_SCALE = 1.3;

interface FeedOverlayProps {
  experience: Experience;
  distanceKm: number;
  nextDate?: string;
  offerMinor?: number;
  actions: ExperienceActions;
}

export function FeedOverlay({
  experience,
  distanceKm,
  nextDate,
  offerMinor,
  actions,
}: FeedOverlayProps) {
  const { t } = useTranslation();
  const { title, category, durationMin, hostName: host = t("experience.someHost") } = experience;
  return (
    <Layer className="gap-2 p-4">
      <Layer className="flex-row items-end justify-between gap-3">
        <View className="shrink flex-row flex-wrap gap-1.5">
          <CategoryBadge category={category} tone="glass" />
          <Badge tone="glass" label={describeDuration(durationMin)} />
          <Badge tone="glass" icon="map-pin" label={describeDistance(distanceKm)} />
        </View>
        <View className="items-center gap-3">
          <Pressable
            role="button"
            aria-label={t("feed.openHost", { host })}
            onPress={actions.openHost}
            className="rounded-full border-2 border-card active:opacity-70"
          >
            {/* Keyed, or a recycled page would show the last host's picture until this one loads. */}
            <Avatar key={experience.hostId} name={host} url={experience.hostAvatarUrl} size={44} />
          </Pressable>
          <HeartButton {...actions.saved} />
          <IconButton
            variant="glass"
            icon="share"
            label={t("experience.share")}
            onPress={actions.share}
          />
        </View>
      </Layer>
      <View className="gap-0.5">
        <Pressable
          role="button"
          aria-label={t("feed.openDetails", { title })}
          onPress={actions.open}
          className="min-h-11 justify-center active:opacity-70"
        >
          <Text
            variant={title.length > LONG_TITLE ? "title" : "display"}
            color="card"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
          >
            {title}
          </Text>
        </Pressable>
        <Text color="mist" numberOfLines={2} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {nextDate ? t("feed.hostAndNext", { host, when: nextDate }) : host}
        </Text>
      </View>
      <View className="min-h-[52px] flex-row items-center gap-3">
        <PriceTag of={experience} offerMinor={offerMinor} isDark />
        {actions.isOwn ? (
          <Badge tone="glass" label={t("experience.yoursShort")} />
        ) : (
          <Button
            variant="highlight"
            label={t("experience.book")}
            onPress={actions.book}
            className="w-2/5"
          />
        )}
      </View>
    </Layer>
  );
}
