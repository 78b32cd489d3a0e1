import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Booking, BookingStatus } from "../../../domain/booking/booking";
import { formatMoment } from "../../../domain/time";
import { describeParty, describeSaving } from "../../utils/bookingWording";
import { describeZone } from "../../utils/wording";
import { Card, Poster, Text } from "../ui";
import { BookingBadge } from "./BookingBadge";

interface BookingRowProps {
  booking: Booking;
  status: BookingStatus;
  onPress(): void;
}

export function BookingRow({ booking, status, onPress }: BookingRowProps) {
  const { t } = useTranslation();
  const saving = status === "paid" || status === "completed" ? describeSaving(booking) : undefined;
  return (
    <Card onPress={onPress} className="flex-row gap-3 p-3">
      <Poster of={booking} className="min-h-24 w-[72px] rounded-field" />
      <View className="flex-1 justify-center gap-1">
        <Text variant="strong" numberOfLines={2}>
          {booking.title}
        </Text>
        <Text variant="small" color="muted">
          {formatMoment(booking.startsAt, booking.timeZone)} · {describeZone(booking.timeZone)}
        </Text>
        <View className="flex-row flex-wrap items-center gap-2">
          <BookingBadge status={status} />
          <Text variant="small">{describeParty(booking)}</Text>
        </View>
        {saving ? (
          <Text variant="small" color="good">
            {saving}
          </Text>
        ) : null}
        {status === "held" && (
          <Text variant="small" color="caution">
            {t("booking.list.payNow")}
          </Text>
        )}
      </View>
    </Card>
  );
}
