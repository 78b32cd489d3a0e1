import { callOff } from "../../../domain/booking/transitions";
import type { Backend } from "../platform/backend";
import { bookings, slots } from "../platform/collections";
import { commitTransition } from "./commit";

/**
 * Closes a slot, refunds its guests and voids its holds. Once the slot is marked, no hold or
 * payment can land on it, and if the rest is cut short the sweep finishes it.
 */
export async function callOffDate(backend: Backend, slotId: string, reason: string): Promise<void> {
  const slot = slots(backend.db).doc(slotId);
  await slot.update({ callOffReason: reason, isCallingOff: true });
  const open = await bookings(backend.db)
    .where("slotId", "==", slotId)
    .where("status", "in", ["held", "paid"])
    .get();
  await Promise.all(
    open.docs.map((booking) => commitTransition(backend, booking.data(), callOff(reason))),
  );
  await slot.update({ isCallingOff: false });
}
