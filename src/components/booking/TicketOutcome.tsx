import { useTranslation } from "react-i18next";
import type { Booking, BookingStatus } from "../../../domain/booking/booking";
import { formatMoney } from "../../../domain/money";
import { Notice } from "../ui";

function outcomeOf({ paidAt, totalMinor }: Booking, status: BookingStatus) {
  if (status === "expired") return "expired";
  if (status === "cancelled") return "released";
  if (status !== "refunded") return undefined;
  if (totalMinor === 0) return "refundedFree";
  return paidAt ? "refunded" : "notAccepted";
}

/** Why a booking didn't go ahead, and what happened to the money. */
export function TicketOutcome({ booking, status }: { booking: Booking; status: BookingStatus }) {
  const { t } = useTranslation();
  const { callOffReason: reason, totalMinor, currency } = booking;
  const outcome = outcomeOf(booking, status);
  return (
    <>
      <Notice tone="caution" message={reason && t("booking.ticket.calledOff", { reason })} />
      <Notice
        tone="action"
        message={
          outcome && t(`booking.ticket.${outcome}`, { amount: formatMoney(totalMinor, currency) })
        }
      />
    </>
  );
}
