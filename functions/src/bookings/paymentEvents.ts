import type { IncomingHttpHeaders } from "node:http";
import { receive } from "../../../domain/booking/transitions";
import type { Backend } from "../platform/backend";
import { bookings } from "../platform/collections";
import { commitTransition } from "./commit";

/** Acts on what the processor posted, and says whether it was genuine. Throwing makes it post again. */
export async function handlePaymentEvent(
  backend: Backend,
  body: Buffer,
  headers: IncomingHttpHeaders,
): Promise<boolean> {
  const event = backend.payments?.verifyEvent(body, headers);
  // A declined card changes nothing: the hold stands, and the traveller can try another.
  if (event?.outcome === "paid") {
    const booking = (await bookings(backend.db).doc(event.bookingId).get()).data();
    await commitTransition(backend, booking ?? { id: event.bookingId }, receive(event));
  }
  return Boolean(event);
}
