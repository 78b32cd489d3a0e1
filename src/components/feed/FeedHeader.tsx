import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { type Category, EXPERIENCE_CATEGORIES } from "../../../domain/catalogue/experience";
import type { Playback } from "../../types/playback";
import { Chip, ChipRow, Icon, Text } from "../ui";
import { Layer } from "../video/Layer";
import { MuteButton } from "../video/MuteButton";
import { Scrim } from "../video/Scrim";

interface FeedHeaderProps extends PropsWithChildren {
  destination: string;
  category?: Category;
  playback: Playback;
  onChooseCity(): void;
  onCategory(category?: Category): void;
}

/** Stays in place over the videos. Children go under the category chips. */
export function FeedHeader({
  destination,
  category,
  playback,
  onChooseCity,
  onCategory,
  children,
}: FeedHeaderProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <Layer className="absolute inset-x-0 top-0">
      <Scrim edge="top" height={top + 160} />
      <Layer className="gap-2 px-4" style={{ paddingTop: top + 12 }}>
        <Layer className="flex-row justify-between gap-3">
          <Pressable
            role="button"
            aria-label={t("feed.changeDestination", { destination })}
            onPress={onChooseCity}
            className="min-h-11 shrink flex-row items-center gap-1.5 rounded-full bg-muted/70 px-4 active:opacity-70"
          >
            <Icon name="map-pin" size={15} color="card" />
            <Text variant="strong" color="card" numberOfLines={1} className="shrink">
              {destination}
            </Text>
            <Icon name="chevron-down" size={16} color="card" />
          </Pressable>
          <MuteButton playback={playback} />
        </Layer>
        <ChipRow>
          {[undefined, ...EXPERIENCE_CATEGORIES].map((choice) => (
            <Chip
              key={choice ?? "all"}
              variant="glass"
              label={t(choice ? `common.categories.${choice}` : "feed.allCategories")}
              isSelected={choice === category}
              onPress={() => onCategory(choice)}
            />
          ))}
        </ChipRow>
        {/* On a short screen the overlay's button column reaches this row, so its width stays free. */}
        {children && <Layer className="pr-14">{children}</Layer>}
      </Layer>
    </Layer>
  );
}
