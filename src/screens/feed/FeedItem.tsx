import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { shallowEqual } from "react-redux";
import type { Experience } from "../../../domain/catalogue/experience";
import { distanceKm } from "../../../domain/distance";
import { HeartButton } from "../../components/experience/HeartButton";
import { PriceTag } from "../../components/experience/PriceTag";
import { FeedCaption } from "../../components/feed/FeedCaption";
import { Badge, Button, IconButton } from "../../components/ui";
import { ClipPlayer } from "../../components/video/ClipPlayer";
import { Layer } from "../../components/video/Layer";
import { Scrim } from "../../components/video/Scrim";
import { useDestination } from "../../hooks/account/useDestination";
import { useExperienceActions } from "../../hooks/feed/useExperienceActions";
import { useNextDate } from "../../hooks/feed/useNextDate";
import type { Presence } from "../../types/pager";
import type { Playback } from "../../types/playback";

interface FeedItemProps {
  experience: Experience;
  presence: Presence;
  playback: Playback;
}

// Without a comparison of its own, React 19.2 leaves a memoised component's effect events stale.
export const FeedItem = memo(Item, shallowEqual);

function Item({ experience, presence, playback }: FeedItemProps) {
  const { t } = useTranslation();
  const destination = useDestination();
  const actions = useExperienceActions(experience);
  const nextDate = useNextDate(experience, presence === "current" && playback.isActive);

  return (
    <View className="flex-1 justify-end">
      <ClipPlayer of={experience} presence={presence} playback={playback}>
        <Scrim edge="bottom" height="48%" />
      </ClipPlayer>
      <Layer className="gap-3 p-4">
        <Layer className="flex-row items-end gap-3">
          <FeedCaption
            experience={experience}
            distanceKm={distanceKm(destination, experience)}
            nextDate={nextDate}
            onOpen={actions.open}
          />
          <Layer className="items-center gap-3">
            <HeartButton {...actions.saved} />
            <IconButton
              variant="glass"
              icon="share"
              label={t("experience.share")}
              onPress={actions.share}
            />
          </Layer>
        </Layer>
        <View className="min-h-[52px] flex-row items-center gap-3">
          <PriceTag of={experience} isDark />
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
    </View>
  );
}
