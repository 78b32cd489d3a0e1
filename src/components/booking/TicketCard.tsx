import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Booking, BookingStatus } from "../../../domain/booking/booking";
import { formatMoment } from "../../../domain/time";
import { describeParty, describeSaving } from "../../utils/bookingWording";
import { describeDuration, describeZone } from "../../utils/wording";
import { Card, FactRow, Poster, Text } from "../ui";
import { BookingBadge } from "./BookingBadge";

interface TicketCardProps {
  booking: Booking;
  status: BookingStatus;
  onOpenMap(): void;
}

export function TicketCard({ booking, status, onOpenMap }: TicketCardProps) {
  const { t } = useTranslation();
  return (
    <Card className="">
      <Poster of={booking} className="h-36 rounded-t-card">
        <View className="absolute left-3 top-3 rounded-full bg-card">
          <BookingBadge status={status} />
        </View>
      </Poster>
      <View className="gap-2 p-4">
        <Text variant="title">{booking.title}</Text>
        <FactRow
          icon="calendar"
          title={formatMoment(booking.startsAt, booking.timeZone)}
          detail={`${describeZone(booking.timeZone)} · ${describeDuration(booking.durationMin)}`}
        />
        <FactRow
          icon="map-pin"
          title={booking.address}
          detail={t("common.openInMaps")}
          onPress={onOpenMap}
        />
        <FactRow icon="users" title={describeParty(booking)} detail={describeSaving(booking)} />
        {/* iOS dashes a border only if it goes all the way round, so this shows the top of a box. */}
        <View className="my-1 h-0.5 overflow-hidden">
          <View className="h-2 border-2 border-dashed border-line" />
        </View>
        <View accessible className="flex-row flex-wrap items-center justify-between">
          <Text variant="label" color="action">
            {t("booking.ticket.reference")}
          </Text>
          <Text selectable variant="title" className="tracking-widest">
            {booking.reference}
          </Text>
        </View>
      </View>
    </Card>
  );
}
