import { randomUUID } from "node:crypto";
import { PAYING_CARD } from "../../../dev/standIns/payments/cards";
import { addSlot } from "../../support/records";
import { urlOf } from "../../support/stack";
import {
  test as base,
  callAs,
  findDocuments,
  getButton,
  getField,
  getText,
  readField,
  signIn,
} from ".";

export async function applyCoupon(page, code) {
  await getButton(page, "Add a coupon").click();
  await getField(page, "Coupon code").fill(code);
  await getButton(page, "Apply").click();
}

export async function payWithTestCard(page, formattedTotal) {
  await getButton(page, `Pay ${formattedTotal}`).click();
  await getButton(page, `Confirm ${formattedTotal}`).click();
  await getText(page, "You're going!").waitFor();
}

/** Calls `createBooking` over HTTP. `fields` overrides the default of one guest at €25. */
export function callCreateBooking(user, slotId, fields = {}) {
  const order = { requestId: randomUUID(), slotId, guests: 1, expectedTotalMinor: 2500, ...fields };
  return callAs(user, "createBooking", order);
}

/** Pays a `createBooking` result at the stand-in processor, without the payment sheet. */
export function confirmPayment(request, { paymentIntentId }) {
  const url = `${urlOf("standIns")}/payments/${paymentIntentId}/confirm`;
  return request.post(url, { data: { card: PAYING_CARD } });
}

export const test = base.extend({
  /** Publishes an experience with one slot, signs in a new traveller and opens Booking from the feed. */
  openBooking: ({ page, backend, createUser, publishExperience }, provide) =>
    provide(async (slotFields = {}, experienceFields = {}) => {
      const user = await createUser();
      const experience = await publishExperience(experienceFields);
      const slot = await addSlot(backend, { experienceId: experience.id, ...slotFields });
      await signIn(page, user);
      await getButton(page, "Book").click();

      const readBookedCount = () => readField(backend, `slots/${slot.id}`, "booked");
      const readBookings = () => findDocuments(backend, "bookings", "userId", user.id);
      const readStatuses = async () => (await readBookings()).map(({ status }) => status);
      return { user, experience, slot, readBookedCount, readBookings, readStatuses };
    }),
});
