import { type Booking, statusAt } from "../../../domain/booking/booking";
import type { PaymentReference } from "../../../domain/booking/contracts";
import { attachIntent, bookingIn, release } from "../../../domain/booking/transitions";
import { Refusal } from "../../../domain/refusal";
import type { Backend } from "../platform/backend";
import { logError } from "../platform/log";
import type { PaymentProcessor } from "../providers/paymentProcessor";
import { commitTransition } from "./commit";

export function requireProcessor({ payments }: Backend): PaymentProcessor {
  if (!payments)
    throw new Refusal(
      "unavailable",
      "Card payments aren't available yet, so only free bookings can be made.",
    );
  return payments;
}

/** Gives a live hold its payment intent, unless it has one. */
export async function openPayment(backend: Backend, booking: Booking): Promise<PaymentReference> {
  const needsIntent = statusAt(booking, backend.now()) === "held" && !booking.paymentIntentId;
  const current = needsIntent ? await withIntent(backend, booking) : booking;
  return {
    bookingId: current.id,
    status: statusAt(current, backend.now()),
    paymentIntentId: current.paymentIntentId,
  };
}

async function withIntent(backend: Backend, booking: Booking): Promise<Booking> {
  const paymentIntentId = await requireProcessor(backend)
    .openIntent({
      bookingId: booking.id,
      amountMinor: booking.totalMinor,
      currency: booking.currency,
    })
    .catch(async (error: unknown) => {
      logError(`No payment could be opened for booking ${booking.id}`, error);
      await commitTransition(backend, booking, release);
      throw new Refusal(
        "unavailable",
        "Payments aren't answering. You weren't charged; try again.",
      );
    });
  return bookingIn(
    await commitTransition(backend, booking, attachIntent(paymentIntentId)),
    booking.id,
  );
}
