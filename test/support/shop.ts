import { randomUUID } from "node:crypto";
import { PAYING_CARD } from "../../dev/standIns/payments/cards";
import { simulatedProcessor } from "../../dev/standIns/payments/processor";
import { signEvent } from "../../dev/standIns/payments/signature";
import { fromStored } from "../../domain/stored";
import { createBooking } from "../../functions/src/bookings/createBooking";
import { cancelBooking } from "../../functions/src/bookings/ownBooking";
import { handlePaymentEvent } from "../../functions/src/bookings/paymentEvents";
import { sweep } from "../../functions/src/bookings/sweep";
import { openBackend } from "./backend";
import { addExperience, addSlot } from "./records";

/** A backend with a card processor, and a traveller's steps through the real handlers. */
export function openShop(providers = {}, projectId?) {
  const processor = providers.payments ?? simulatedProcessor();
  const backend = openBackend({ payments: processor, ...providers }, projectId);

  function deliver(event) {
    const { body, headers } = signEvent(event);
    return handlePaymentEvent(backend, body, headers);
  }
  const charge = ({ paymentIntentId }, card = PAYING_CARD) =>
    processor.confirm(paymentIntentId, card);

  return Object.assign(backend, {
    processor,
    /** Charges the card, and returns the event without telling the server. */
    charge,
    deliver,
    pay: (hold, card?) => deliver(charge(hold, card)),
    sweep: () => sweep(backend),
    cancel: (user, { bookingId }) => backend.call(cancelBooking, user, { bookingId }),
    read: async (path) => fromStored((await backend.db.doc(path).get()).data()),
    /** A slot of a new experience, which costs €25 unless told otherwise. */
    async newSlot(slot = {}, experience = {}) {
      const { id } = await addExperience(backend, experience);
      return addSlot(backend, { experienceId: id, ...slot });
    },
    hold: (user, slot, { guests = 1, total = 2500 * guests, ...rest } = {}) =>
      backend.call(createBooking, user, {
        requestId: randomUUID(),
        slotId: slot.id,
        guests,
        expectedTotalMinor: total,
        ...rest,
      }),
  });
}
