import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Slot } from "../../../domain/catalogue/slot";
import { formatMoment, type Instant } from "../../../domain/time";
import { describeSeats } from "../../utils/seatWording";
import { Badge, Card, Icon, Text } from "../ui";

interface DateCardProps {
  slot: Slot;
  timeZone: string;
  now: Instant;
  onPress(): void;
}

export function DateCard({ slot, timeZone, now, onPress }: DateCardProps) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} className="min-h-16 flex-row items-center gap-3 px-4 py-3">
      <View className="flex-1">
        <Text variant="strong">{formatMoment(slot.startsAt, timeZone)}</Text>
        {slot.callOffReason === undefined && (
          <Text variant="small" color="muted">
            {describeSeats(slot, now)}
          </Text>
        )}
      </View>
      {slot.callOffReason !== undefined && <Badge tone="bad" label={t("studio.dates.calledOff")} />}
      <Icon name="chevron-right" size={18} color="muted" />
    </Card>
  );
}
