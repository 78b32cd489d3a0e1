import { useTranslation } from "react-i18next";
import { EmptyState, Loadable, Screen } from "../../components/ui";
import { useTicket } from "../../hooks/booking/useTicket";
import type { ScreenProps } from "../../types/navigation";
import { Ticket } from "./Ticket";

export function TicketScreen({ route, navigation }: ScreenProps<"Ticket">) {
  const { t } = useTranslation();
  const { bookingId, step } = route.params;
  const ticket = useTicket(bookingId);

  return (
    <Screen title={t("booking.ticket.title")}>
      <Loadable remote={ticket}>
        {(booking) =>
          booking ? (
            <Ticket
              key={booking.id}
              booking={booking}
              step={step}
              onPaymentOpened={() => navigation.setParams({ step: undefined })}
            />
          ) : (
            <EmptyState icon="search" title={t("booking.ticket.missing")} />
          )
        }
      </Loadable>
    </Screen>
  );
}
