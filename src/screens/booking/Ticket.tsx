import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { DELETED_USER_ID } from "../../../domain/accounts/deletion";
import { type Booking, isRefundable, statusAt } from "../../../domain/booking/booking";
import { formatMoney } from "../../../domain/money";
import { SECOND } from "../../../domain/time";
import { bookingStop } from "../../../domain/trips/stops";
import { TicketCard } from "../../components/booking/TicketCard";
import { TicketHeadline } from "../../components/booking/TicketHeadline";
import { TicketOutcome } from "../../components/booking/TicketOutcome";
import { Button, Notice, ScreenBody, ScreenFooter } from "../../components/ui";
import { openInMaps } from "../../device/links";
import { useCancellation } from "../../hooks/booking/useCancellation";
import { usePayment } from "../../hooks/booking/usePayment";
import { useNow } from "../../hooks/useNow";
import type { StackRoutes } from "../../types/navigation";
import { describeCountdown, momentInZone } from "../../utils/bookingWording";
import { AddToItinerarySheet } from "../trips/AddToItinerarySheet";

interface TicketProps {
  booking: Booking;
  step: StackRoutes["Ticket"]["step"];
  onPaymentOpened(): void;
}

/** A booking in whatever state it is in, from the hold's countdown to the ticket itself. */
export function Ticket({ booking, step, onPaymentOpened }: TicketProps) {
  const { t } = useTranslation();
  const now = useNow(SECOND);
  const payment = usePayment(booking);
  const cancellation = useCancellation(booking);
  const status = payment.isConfirming ? "held" : statusAt(booking, now);
  const awaitsPayment = status === "held" && !payment.isConfirming;
  const deadline = momentInZone(booking.cancelDeadline, booking.timeZone);

  const startPaying = useEffectEvent(() => {
    onPaymentOpened();
    if (awaitsPayment) void payment.run();
  });
  useEffect(() => {
    if (step === "pay") startPaying();
  }, [step]);

  return (
    <>
      <ScreenBody>
        {awaitsPayment && (
          <TicketHeadline
            icon="clock"
            tone="caution"
            title={t("booking.hold.title", {
              countdown: describeCountdown(booking.heldUntil - now),
            })}
            detail={t("booking.hold.detail")}
          />
        )}
        {payment.isConfirming && (
          <Notice tone="action" icon="loader" message={t("booking.hold.confirming")} />
        )}
        {status === "paid" && (
          <TicketHeadline icon="check" tone="good" title={t("booking.ticket.going")} />
        )}
        <TicketOutcome booking={booking} status={status} />
        <TicketCard
          booking={booking}
          status={status}
          onOpenMap={() => openInMaps(booking, booking.address)}
        />
        {isRefundable(booking, now) ? (
          <>
            <Notice
              tone="neutral"
              icon="rotate-ccw"
              message={t("booking.cancellableUntil", deadline)}
            />
            <Button
              variant="dangerPlain"
              label={t("booking.cancel.button")}
              isBusy={cancellation.isBusy}
              onPress={cancellation.run}
            />
          </>
        ) : (
          status === "paid" && (
            <Notice tone="neutral" message={t("booking.ticket.tooLate", deadline)} />
          )
        )}
      </ScreenBody>
      {!payment.isConfirming && booking.hostId !== DELETED_USER_ID && (
        <ScreenFooter>
          <Notice message={cancellation.failure?.message} />
          {awaitsPayment ? (
            <>
              <Notice
                message={
                  payment.wasDeclined ? t("booking.hold.declined") : payment.failure?.message
                }
              />
              <Button
                label={t("booking.pay", {
                  amount: formatMoney(booking.totalMinor, booking.currency),
                })}
                isBusy={payment.isBusy}
                onPress={payment.run}
              />
              <Button
                variant="outline"
                label={t("booking.hold.release")}
                isBusy={cancellation.isBusy}
                onPress={cancellation.run}
              />
            </>
          ) : (
            <NextSteps booking={booking} isGoing={status === "paid"} />
          )}
        </ScreenFooter>
      )}
    </>
  );
}

function NextSteps({ booking, isGoing }: { booking: Booking; isGoing: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isPlanning, setIsPlanning] = useState(false);
  const { experienceId } = booking;

  return (
    <>
      {isGoing ? (
        <Button label={t("trips.add.title")} onPress={() => setIsPlanning(true)} />
      ) : (
        <Button
          label={t("booking.ticket.bookAgain")}
          onPress={() => navigation.navigate("Booking", { experienceId })}
        />
      )}
      <Button
        variant="outline"
        label={t("booking.ticket.messageHost")}
        onPress={() => navigation.navigate("Thread", { experienceId })}
      />
      {isPlanning && (
        <AddToItinerarySheet stop={bookingStop(booking)} onClose={() => setIsPlanning(false)} />
      )}
    </>
  );
}
