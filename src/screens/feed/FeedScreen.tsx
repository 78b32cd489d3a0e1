import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { View } from "react-native";
import type { Category } from "../../../domain/catalogue/experience";
import { cellOf } from "../../../domain/feed/cells";
import { OfferBanner } from "../../components/coupons/OfferBanner";
import { FeedHeader } from "../../components/feed/FeedHeader";
import { useDestination } from "../../hooks/account/useDestination";
import { useOffer } from "../../hooks/booking/useOffer";
import { usePlayback } from "../../hooks/usePlayback";
import { DestinationSheet } from "./DestinationSheet";
import { FeedPages } from "./FeedPages";

export function FeedScreen() {
  const destination = useDestination();
  const playback = usePlayback();
  const { offerPrice, banner } = useOffer();
  const [category, setCategory] = useState<Category>();
  const [isChoosingCity, setIsChoosingCity] = useState(false);
  const chooseCity = () => setIsChoosingCity(true);

  return (
    <View className="flex-1 bg-night">
      {playback.isActive && <StatusBar style="light" />}
      <FeedPages
        // Another city or category starts from the top; a stroll with "Near me" on does not.
        key={`${destination.name} ${cellOf(destination)} ${category}`}
        destination={destination}
        category={category}
        playback={playback}
        offerPrice={offerPrice}
        takesKeys={playback.isActive && !isChoosingCity}
        onChooseCity={chooseCity}
        onShowAll={() => setCategory(undefined)}
      />
      <FeedHeader
        destination={destination.name}
        category={category}
        playback={playback}
        onChooseCity={chooseCity}
        onCategory={setCategory}
      >
        {banner && <OfferBanner isCompact {...banner} />}
      </FeedHeader>
      {isChoosingCity && <DestinationSheet onClose={() => setIsChoosingCity(false)} />}
    </View>
  );
}
