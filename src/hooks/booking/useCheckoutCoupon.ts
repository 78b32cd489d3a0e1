import { useState } from "react";
import { type Purchase, purchaseRefusal } from "../../../domain/coupons/checks";
import { couponCode } from "../../../domain/coupons/code";
import * as bookingsApi from "../../api/bookings";
import { toFailure } from "../../api/failure";
import { useToast } from "../../components/overlays/Toast";
import { useAppDispatch, useAppSelector } from "../../store";
import { couponChecksOutdated } from "../../store/couponChecks";
import type { Failure } from "../../types/remote";
import { describeCouponRefusal } from "../../utils/couponWording";
import { useAction } from "../useAction";
import { useCouponCheck } from "./useCouponCheck";

const isAboutCoupon = (failure: Failure | undefined) => failure?.reason.startsWith("coupon-");

/**
 * The code stays on the order until the traveller removes it, and is judged afresh on every
 * change: at once by the shared rules, then by the server, which also knows the limits.
 */
export function useCheckoutCoupon(purchase: Purchase, slotId: string) {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [code, setCode] = useState(useAppSelector((state) => state.checkout.offerCode));
  /** The field, which is null while it is closed. */
  const [draft, setDraft] = useState<{ text: string; isSubmitted?: boolean } | null>(
    code ? { text: code } : null,
  );
  const typed = couponCode.safeParse(draft?.text);

  const known = useCouponCheck(code ? { code } : null);
  const misfit = known.terms && purchaseRefusal(known.terms, purchase);
  const confirmed = useCouponCheck(
    code && known.terms && !misfit ? { code, slotId, guests: purchase.guests } : null,
  );
  const problem =
    known.problem ?? (misfit && toFailure(misfit)) ?? [confirmed.problem].find(isAboutCoupon);

  const recheck = () => dispatch(couponChecksOutdated());
  const releaseHold = useAction(
    (bookingId: string) => bookingsApi.releaseHold(bookingId).then(recheck),
    {
      onFailure: ({ message }) => toast(message),
    },
  );

  const isTypedCodeOnOrder = typed.data === code;
  const typingProblem = draft?.isSubmitted ? typed.error?.issues[0]?.message : undefined;

  return {
    text: draft?.text,
    terms: problem ? undefined : known.terms,
    error: isTypedCodeOnOrder ? problem && describeCouponRefusal(problem) : typingProblem,
    /** The traveller's other hold, where that is what stands in the code's way. */
    blockingHoldId: isTypedCodeOnOrder ? problem?.facts.bookingId?.toString() : undefined,
    isChecking: Boolean(code) && !known.terms && !problem,
    isUnapplied: Boolean(draft?.text.trim()) && !isTypedCodeOnOrder,
    type: (text: string) => setDraft({ text }),
    apply() {
      setDraft(draft && { ...draft, isSubmitted: true });
      if (isTypedCodeOnOrder) recheck();
      else setCode(typed.data ?? null);
    },
    remove() {
      setDraft(null);
      setCode(null);
    },
    recheck,
    releaseHold,
  };
}
