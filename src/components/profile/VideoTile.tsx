import { Pressable, View } from "react-native";
import type { Experience } from "../../../domain/catalogue/experience";
import { describeOffer } from "../../utils/tripWording";
import { Icon, Poster, Text } from "../ui";

export function VideoTile({ listing, onPress }: { listing: Experience; onPress(): void }) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="max-w-[48.4%] flex-1 gap-0.5 active:opacity-70"
    >
      <Poster of={listing} className="mb-1.5 aspect-[3/4] rounded-card">
        <View className="absolute bottom-3 left-3 h-8 w-8 items-center justify-center rounded-full bg-night/50 pl-0.5">
          <Icon name="play" size={14} color="card" />
        </View>
      </Poster>
      <Text variant="smallStrong" numberOfLines={2}>
        {listing.title}
      </Text>
      <Text variant="small" color="muted">
        {describeOffer(listing)}
      </Text>
    </Pressable>
  );
}
