import { useCallback } from "react";
import { priceOf } from "../../../domain/booking/price";
import { type Purchase, purchaseRefusal } from "../../../domain/coupons/checks";
import { useAppDispatch, useAppSelector } from "../../store";
import { offerDismissed } from "../../store/checkout";
import { useCouponCheck } from "./useCouponCheck";

/** The coupon that arrived by link. Spread `banner` onto `OfferBanner`. */
export function useOffer() {
  const dispatch = useAppDispatch();
  const code = useAppSelector((state) => state.checkout.offerCode);
  const { terms, problem } = useCouponCheck(code ? { code } : null);

  /** One guest's price with the coupon, or undefined where it would be refused. */
  const offerPrice = useCallback(
    (experience: Purchase["experience"]): number | undefined => {
      if (!terms || purchaseRefusal(terms, { experience, guests: 1 })) return undefined;
      const { discountMinor, totalMinor } = priceOf(experience, 1, terms);
      return discountMinor > 0 ? totalMinor : undefined;
    },
    [terms],
  );

  const onDismiss = () => dispatch(offerDismissed());
  return {
    offerPrice,
    banner: code && (terms || problem) ? { code, terms, problem, onDismiss } : null,
  };
}
