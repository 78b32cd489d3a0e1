import type { DocumentReference, Transaction } from "firebase-admin/firestore";
import { hasLapsed } from "../../../domain/booking/holds";
import { catchUp } from "../../../domain/booking/transitions";
import * as contracts from "../../../domain/catalogue/dates";
import { isGoingAhead, type Slot } from "../../../domain/catalogue/slot";
import { Refusal } from "../../../domain/refusal";
import { callOffDate } from "../bookings/callOffDate";
import { commitTransition } from "../bookings/commit";
import type { Backend } from "../platform/backend";
import { slots } from "../platform/collections";
import { type Caller, endpoint } from "../platform/endpoint";
import { HOSTS_ONLY, ownSlot, requireSlot } from "./ownership";

export const resizeSlot = endpoint(contracts.resizeSlot, HOSTS_ONLY, (backend, { caller, input }) =>
  changeOwnSlot(backend, caller, input.slotId, (transaction, stored, slot) => {
    if (!isGoingAhead(slot, backend.now())) {
      throw new Refusal("unavailable", "This date has started or been called off.");
    }
    if (input.capacity < slot.booked) {
      throw new Refusal(
        "conflict",
        `${slot.booked} seats are already booked or on hold, so there can't be fewer.`,
      );
    }
    transaction.update(stored, { capacity: input.capacity });
  }),
);

export const deleteSlot = endpoint(contracts.deleteSlot, HOSTS_ONLY, (backend, { caller, input }) =>
  changeOwnSlot(backend, caller, input.slotId, (transaction, stored, slot) => {
    if (slot.booked > 0 || slot.isCallingOff) {
      throw new Refusal(
        "conflict",
        "Guests have booked this date or are paying for it, so it can't be deleted. Call it off to refund them.",
      );
    }
    transaction.delete(stored);
  }),
);

export const callOffSlot = endpoint(
  contracts.callOffSlot,
  HOSTS_ONLY,
  async (backend, { caller, input }) => {
    const slot = await ownSlot(backend.db, caller, input.slotId);
    if (slot.startsAt <= backend.now()) {
      throw new Refusal("unavailable", "This date has already started.");
    }
    // On a repeat the first reason stands, so that every ticket tells the same story.
    await callOffDate(backend, slot.id, slot.callOffReason ?? input.reason);
  },
);

/** Expires lapsed holds first, so that `booked` counts only the seats that are really taken. */
async function changeOwnSlot(
  backend: Backend,
  caller: Caller,
  slotId: string,
  change: (transaction: Transaction, stored: DocumentReference<Slot>, slot: Slot) => void,
): Promise<void> {
  const { holds = {} } = await ownSlot(backend.db, caller, slotId);
  const lapsed = Object.entries(holds).filter(([, hold]) => hasLapsed(hold, backend.now()));
  await Promise.all(lapsed.map(([id]) => commitTransition(backend, { id, slotId }, catchUp)));

  const stored = slots(backend.db).doc(slotId);
  await backend.db.runTransaction(async (transaction) =>
    change(transaction, stored, requireSlot((await transaction.get(stored)).data())),
  );
}
