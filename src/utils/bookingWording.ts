import type { Booking } from "../../domain/booking/booking";
import { HOLD_DURATION } from "../../domain/booking/holds";
import { formatMoney } from "../../domain/money";
import { formatMoment, type Instant, SECOND } from "../../domain/time";
import { i18n } from "../i18n";
import { describeZone } from "./wording";

/** "2 guests · €40.00". */
export function describeParty({ guests, totalMinor, currency }: Booking): string {
  return `${i18n.t("common.guests", { count: guests })} · ${formatMoney(totalMinor, currency)}`;
}

/** "NIGHTOWL saved you €10.00", if a code was used. */
export function describeSaving({
  couponCode,
  discountMinor,
  currency,
}: Booking): string | undefined {
  return (
    couponCode &&
    i18n.t("booking.ticket.saved", {
      code: couponCode,
      amount: formatMoney(discountMinor, currency),
    })
  );
}

/** The values of a sentence that names a deadline. */
export function momentInZone(instant: Instant, timeZone: string) {
  return { moment: formatMoment(instant, timeZone), zone: describeZone(timeZone) };
}

/** "9:41". Never above a hold's length, which a slow reply from the server's clock could cause. */
export function describeCountdown(left: number): string {
  const seconds = Math.floor(Math.min(left, HOLD_DURATION) / SECOND);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
