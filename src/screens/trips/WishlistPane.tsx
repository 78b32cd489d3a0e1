import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Pressable, View } from "react-native";
import type { WishlistItem } from "../../../domain/trips/wishlist";
import { HeartButton } from "../../components/experience/HeartButton";
import { Button, EmptyState, Loadable, Poster, Text } from "../../components/ui";
import { useOwnList } from "../../hooks/outbox/useOwnList";
import { useCurrentListing } from "../../hooks/trips/useCurrentListing";
import { useSaved } from "../../hooks/trips/useSaved";
import { describeOffer } from "../../utils/tripWording";

export function WishlistPane() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Loadable remote={useOwnList("wishlist")}>
      {(items) => (
        <FlatList
          data={items}
          numColumns={2}
          renderItem={({ item }) => <SavedTile item={item} />}
          // Each tile that is drawn follows its listing, so few are.
          initialNumToRender={3}
          windowSize={5}
          contentContainerClassName="grow px-2.5 pt-2"
          ListEmptyComponent={
            <EmptyState icon="heart" title={t("trips.wishlist.empty")}>
              <Button
                label={t("trips.wishlist.toFeed")}
                onPress={() => navigation.navigate("Tabs", { screen: "Feed" })}
              />
            </EmptyState>
          }
        />
      )}
    </Loadable>
  );
}

const SavedTile = memo(function SavedTile({ item }: { item: WishlistItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { experienceId } = item;
  const { listing = item, isWithdrawn } = useCurrentListing(experienceId);

  return (
    <View role="group" aria-label={listing.title} className="w-1/2 px-1.5 pb-4">
      <Pressable
        role="button"
        disabled={isWithdrawn}
        onPress={() => navigation.navigate("Experience", { experienceId })}
        className="gap-0.5 active:opacity-70"
      >
        <Poster
          of={listing}
          className={`mb-1.5 aspect-[4/5] w-full rounded-card ${isWithdrawn ? "opacity-40" : ""}`}
        />
        <Text variant="strong" numberOfLines={2} className="px-1">
          {listing.title}
        </Text>
        <Text variant="small" color={isWithdrawn ? "bad" : "muted"} className="px-1">
          {isWithdrawn ? t("trips.withdrawn") : describeOffer(listing)}
        </Text>
      </Pressable>
      <View className="absolute right-3.5 top-2">
        <HeartButton {...useSaved(listing)} />
      </View>
    </View>
  );
});
