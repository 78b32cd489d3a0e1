import { useState } from "react";
import type { Booking } from "../../../domain/booking/booking";
import { Refusal } from "../../../domain/refusal";
import { resumePayment } from "../../api/bookings";
import { i18n } from "../../i18n";
import { useServices } from "../../services";
import type { PaymentOutcome } from "../../services/payments";
import { useAppDispatch } from "../../store";
import { paymentClosed, paymentOpened } from "../../store/checkout";
import { useAction } from "../useAction";

export function usePayment(booking: Booking) {
  const dispatch = useAppDispatch();
  const { payments } = useServices();
  const [outcome, setOutcome] = useState<PaymentOutcome>();

  const pay = useAction(async () => {
    if (!payments) throw new Refusal("unavailable", i18n.t("booking.hold.noPayments"));
    setOutcome(undefined);
    if (!booking.paymentIntentId) await resumePayment(booking.id);
    dispatch(paymentOpened(booking.id));
    setOutcome(await payments.pay(booking.id).finally(() => dispatch(paymentClosed())));
  });

  return {
    ...pay,
    wasDeclined: outcome === "failed",
    /** The card was charged, and the processor has yet to tell the server. */
    isConfirming: outcome === "paid" && (booking.status === "held" || booking.status === "expired"),
  };
}
