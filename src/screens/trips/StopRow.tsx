import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { nameOf, type Stop } from "../../../domain/trips/stops";
import { BookingBadge } from "../../components/booking/BookingBadge";
import { Badge, Card, Icon, IconButton, Poster, Text } from "../../components/ui";
import { useStop } from "../../hooks/trips/useStop";
import { describeStop } from "../../utils/tripWording";

const PICTURE = "h-14 w-14 rounded-2xl";

export function StopRow({ stop, onArrange }: { stop: Stop; onArrange(): void }) {
  const { t } = useTranslation();
  const { bookingStatus, isWithdrawn, open = onArrange } = useStop(stop);
  const { category, posterKey, note } = stop;

  return (
    <Card className="flex-row items-center py-3 pl-3 pr-1">
      <Pressable
        role="button"
        onPress={() => open()}
        className="flex-1 flex-row items-center gap-3 active:opacity-70"
      >
        {category ? (
          <Poster of={{ category, posterKey }} className={PICTURE} />
        ) : (
          <View className={`items-center justify-center bg-action-tint ${PICTURE}`}>
            <Icon name="map-pin" color="action" />
          </View>
        )}
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{nameOf(stop)}</Text>
          <Text variant="small" color="muted">
            {describeStop(stop)}
          </Text>
          {note ? <Text variant="small">{note}</Text> : null}
          <View className="flex-row">
            {bookingStatus && <BookingBadge status={bookingStatus} />}
            {isWithdrawn && <Badge tone="bad" label={t("trips.withdrawn")} />}
          </View>
        </View>
      </Pressable>
      <IconButton
        icon="more-vertical"
        variant="plain"
        label={t("trips.stop.arrange", { name: nameOf(stop) })}
        onPress={onArrange}
      />
    </Card>
  );
}
