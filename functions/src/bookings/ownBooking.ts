import type { Booking } from "../../../domain/booking/booking";
import * as contracts from "../../../domain/booking/contracts";
import { bookingIn, cancel, release } from "../../../domain/booking/transitions";
import { Refusal } from "../../../domain/refusal";
import type { Backend } from "../platform/backend";
import { bookings } from "../platform/collections";
import { endpoint } from "../platform/endpoint";
import { commitTransition } from "./commit";
import { openPayment } from "./openPayment";

export const cancelBooking = endpoint(
  contracts.cancelBooking,
  {},
  async (backend, { caller, input }) => {
    const booking = await ownBooking(backend, caller.id, input.bookingId);
    const { status } = bookingIn(
      await commitTransition(backend, booking, input.onlyIfHeld ? release : cancel),
      booking.id,
    );
    return { status };
  },
);

export const resumePayment = endpoint(
  contracts.resumePayment,
  {},
  async (backend, { caller, input }) =>
    openPayment(backend, await ownBooking(backend, caller.id, input.bookingId)),
);

/** Someone else's booking looks the same as one that doesn't exist. */
async function ownBooking({ db }: Backend, userId: string, bookingId: string): Promise<Booking> {
  const booking = (await bookings(db).doc(bookingId).get()).data();
  if (booking?.userId !== userId) throw new Refusal("not-found", "You have no such booking.");
  return booking;
}
