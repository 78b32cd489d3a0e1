import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { SectionList } from "react-native";
import { type Booking, statusAt } from "../../../domain/booking/booking";
import { SECOND } from "../../../domain/time";
import { BookingRow } from "../../components/booking/BookingRow";
import { Button, EmptyState, Loadable, Section } from "../../components/ui";
import { useLiveBookings } from "../../hooks/booking/useMyBookings";
import { useNow } from "../../hooks/useNow";

export function BookingsPane() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(5 * SECOND);
  const mine = useLiveBookings();

  const isUpcoming = (booking: Booking) => ["held", "paid"].includes(statusAt(booking, now));
  const inOrder = [...(mine.data ?? [])].sort(
    (a, b) => a.startsAt - b.startsAt || a.createdAt - b.createdAt,
  );
  const sections = [
    { title: t("booking.list.upcoming"), data: inOrder.filter(isUpcoming) },
    {
      title: t("booking.list.past"),
      data: inOrder.filter((booking) => !isUpcoming(booking)).reverse(),
    },
  ];

  return (
    <Loadable remote={mine}>
      {() => (
        <SectionList
          sections={sections.filter(({ data }) => data.length > 0)}
          stickySectionHeadersEnabled={false}
          contentContainerStyle={{ flexGrow: 1, gap: 12, padding: 16 }}
          renderSectionHeader={({ section }) => <Section title={section.title} />}
          renderItem={({ item }) => (
            <BookingRow
              booking={item}
              status={statusAt(item, now)}
              onPress={() => navigation.navigate("Ticket", { bookingId: item.id })}
            />
          )}
          onEndReached={mine.showMore}
          ListEmptyComponent={
            <EmptyState
              icon="calendar"
              title={t("booking.list.empty")}
              detail={t("booking.list.emptyDetail")}
            >
              <Button
                label={t("booking.list.explore")}
                onPress={() => navigation.navigate("Tabs", { screen: "Feed" })}
              />
            </EmptyState>
          }
        />
      )}
    </Loadable>
  );
}
