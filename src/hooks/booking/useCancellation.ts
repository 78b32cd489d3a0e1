import { useTranslation } from "react-i18next";
import type { Booking } from "../../../domain/booking/booking";
import { formatMoney } from "../../../domain/money";
import { cancelBooking, releaseHold } from "../../api/bookings";
import { useConfirm } from "../../components/overlays/Dialog";
import { useAction } from "../useAction";

/** Releases a hold at once, and cancels a paid booking after stating the refund. */
export function useCancellation({ id, status, totalMinor, currency }: Booking) {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return useAction(async () => {
    if (status === "held") return releaseHold(id);
    const isSure = await confirm({
      title: t("booking.cancel.question"),
      message:
        totalMinor > 0
          ? t("booking.cancel.refund", { amount: formatMoney(totalMinor, currency) })
          : t("booking.cancel.nothingToRefund"),
      confirmLabel: t("booking.cancel.confirm"),
      cancelLabel: t("booking.cancel.keep"),
      isDestructive: true,
    });
    if (isSure) await cancelBooking(id);
  });
}
