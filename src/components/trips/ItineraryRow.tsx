import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatDay } from "../../../domain/time";
import type { ItineraryOutline } from "../../../domain/trips/itinerary";
import { describeDates } from "../../utils/tripWording";
import { Card, Icon, Text } from "../ui";

interface ItineraryRowProps {
  itinerary: ItineraryOutline;
  stopCount: number;
  onPress(): void;
}

export function ItineraryRow({ itinerary, stopCount, onPress }: ItineraryRowProps) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3 p-3">
      <View
        aria-hidden
        className="h-16 w-16 items-center justify-center rounded-2xl bg-action-tint"
      >
        <Text variant="label" color="action" allowFontScaling={false}>
          {formatDay(itinerary.startDate, "MMM")}
        </Text>
        <Text variant="title" color="action" allowFontScaling={false}>
          {formatDay(itinerary.startDate, "d")}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {itinerary.title}
        </Text>
        <Text variant="small" color="muted">
          {describeDates(itinerary)}
        </Text>
        <Text variant="small" color="muted">
          {t("trips.itineraries.stops", { count: stopCount })}
        </Text>
      </View>
      <Icon name="chevron-right" size={18} color="muted" />
    </Card>
  );
}
