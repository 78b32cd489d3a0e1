import { memo } from "react";
import { View } from "react-native";
import { shallowEqual } from "react-redux";
import type { Experience } from "../../../domain/catalogue/experience";
import { FeedOverlay } from "../../components/feed/FeedOverlay";
import { ClipPlayer } from "../../components/video/ClipPlayer";
import { Scrim } from "../../components/video/Scrim";
import { useExperienceActions } from "../../hooks/feed/useExperienceActions";
import { useNextDate } from "../../hooks/feed/useNextDate";
import type { Presence } from "../../types/pager";
import type { Playback } from "../../types/playback";

interface FeedItemProps {
  experience: Experience;
  distanceKm: number;
  offerMinor?: number;
  presence: Presence;
  playback: Playback;
}

function Item({ experience, presence, playback, ...facts }: FeedItemProps) {
  const actions = useExperienceActions(experience);
  const nextDate = useNextDate(experience, presence === "current" && playback.isActive);
  return (
    <View className="flex-1 justify-end">
      <ClipPlayer of={experience} presence={presence} playback={playback}>
        <Scrim edge="bottom" height={380} />
      </ClipPlayer>
      <FeedOverlay experience={experience} nextDate={nextDate} actions={actions} {...facts} />
    </View>
  );
}

// Without a comparison of its own, React 19.2 leaves a memoised component's effect events stale.
export const FeedItem = memo(Item, shallowEqual);
