import { useEffect } from "react";
import type { Booking } from "../../../domain/booking/booking";
import { liveBooking } from "../../api/bookings";
import { useAppDispatch, useAppSelector } from "../../store";
import { offerDismissed } from "../../store/checkout";
import { couponChecksOutdated } from "../../store/couponChecks";
import type { Remote } from "../../types/remote";
import { useLive } from "../useLive";
import { useMyBookings } from "./useMyBookings";

/** One booking, from the device's own copy if it has one, so that a ticket opens without signal. */
export function useTicket(bookingId: string): Remote<Booking | null> {
  const dispatch = useAppDispatch();
  const live = useLive(liveBooking(bookingId));
  const booking = useMyBookings()?.find(({ id }) => id === bookingId) ?? live.data;
  const { status, couponCode } = booking ?? {};
  const usedOffer = useAppSelector((state) => state.checkout.offerCode === couponCode);

  // Whatever happens to a booking here can change whether a code may be used elsewhere.
  useEffect(() => {
    if (status === "paid" && usedOffer) dispatch(offerDismissed());
    else if (status === "cancelled" || status === "refunded") dispatch(couponChecksOutdated());
  }, [dispatch, status, usedOffer]);

  return { ...live, data: booking };
}
