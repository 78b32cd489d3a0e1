import { useTranslation } from "react-i18next";
import { priceOf } from "../../../domain/booking/price";
import type { Experience } from "../../../domain/catalogue/experience";
import { formatMoney } from "../../../domain/money";
import type { SlotOption } from "../../components/booking/SlotPicker";
import { describeCouponRefusal } from "../../utils/couponWording";
import { useIsOnline } from "../useIsOnline";
import { useCheckoutCoupon } from "./useCheckoutCoupon";
import { useHoldSeats } from "./useHoldSeats";
import { useSeatChoice } from "./useSeatChoice";

export function useCheckout(
  experience: Experience,
  options: [SlotOption, ...SlotOption[]],
  linkedSlotId?: string,
) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const choice = useSeatChoice(options, linkedSlotId);
  const { slot, guests } = choice;
  const coupon = useCheckoutCoupon({ experience, guests }, slot.id);
  const hold = useHoldSeats(coupon.recheck);
  const price = priceOf(experience, guests, coupon.terms);
  // While the hold is being placed, the missing seats are the traveller's own.
  const hasSeats = guests <= slot.seatsLeft || hold.isBusy;

  function submit() {
    // Someone who typed a code and went straight for Pay doesn't mean to pay in full.
    if (coupon.isUnapplied) return coupon.apply();
    void hold.run({
      slotId: slot.id,
      guests,
      couponCode: coupon.terms?.code,
      expectedTotalMinor: price.totalMinor,
      expectedCurrency: price.currency,
      expectedCancelHours: experience.cancelHoursBefore,
    });
  }

  function describeProblem(): string | undefined {
    if (!isOnline) return t("booking.needsConnection");
    if (!hasSeats) return t("booking.fewerSeats", { count: slot.seatsLeft });
    if (hold.failure?.reason !== "price-changed")
      return hold.failure && describeCouponRefusal(hold.failure);
    const { totalMinor, currency } = hold.failure.facts;
    return t("booking.priceChanged", { amount: formatMoney(Number(totalMinor), String(currency)) });
  }

  return {
    ...choice,
    coupon,
    price,
    submit,
    canSubmit: isOnline && hasSeats && !coupon.isChecking,
    isBusy: hold.isBusy,
    problem: describeProblem(),
  };
}
