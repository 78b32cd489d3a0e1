import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Category, Experience } from "../../../domain/catalogue/experience";
import { distanceKm, type Position } from "../../../domain/distance";
import { FeedEnding } from "../../components/feed/FeedEnding";
import { Pager } from "../../components/feed/Pager";
import { Loadable } from "../../components/ui";
import { useFeed } from "../../hooks/feed/useFeed";
import type { Presence } from "../../types/pager";
import type { Playback } from "../../types/playback";
import { FeedItem } from "./FeedItem";

interface FeedPagesProps {
  destination: Position;
  category?: Category;
  playback: Playback;
  takesKeys: boolean;
  offerPrice(experience: Experience): number | undefined;
  onChooseCity(): void;
  onShowAll(): void;
}

/** One search's videos, then a last page that is loading, has failed, or ends the feed. */
export function FeedPages({
  destination,
  category,
  playback,
  takesKeys,
  offerPrice,
  ...waysOn
}: FeedPagesProps) {
  const { t } = useTranslation();
  const { items, index, ending, moveTo, restart } = useFeed(
    destination,
    category,
    playback.isActive,
  );

  function renderPage(page: number, presence: Presence) {
    const experience = items[page];
    return experience ? (
      <FeedItem
        experience={experience}
        distanceKm={distanceKm(destination, experience)}
        offerMinor={offerPrice(experience)}
        presence={presence}
        playback={playback}
      />
    ) : (
      <View className="flex-1 pt-24">
        <Loadable isDark remote={ending}>
          {(radiusKm) => (
            <FeedEnding
              count={items.length}
              radiusKm={radiusKm}
              category={category}
              onRestart={restart}
              {...waysOn}
            />
          )}
        </Loadable>
      </View>
    );
  }

  return (
    <Pager
      label={t("feed.label")}
      count={items.length + 1}
      index={index}
      takesKeys={takesKeys}
      onMove={moveTo}
      onRefresh={restart}
      renderPage={renderPage}
    />
  );
}
