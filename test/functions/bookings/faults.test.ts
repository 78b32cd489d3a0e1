import { randomUUID } from "node:crypto";
import { DECLINED_CARD } from "../../../dev/standIns/payments/cards";
import { DAY, MINUTE } from "../../../domain/time";
import { resumePayment } from "../../../functions/src/bookings/ownBooking";
import { logError } from "../../../functions/src/platform/log";
import { addBooking, addCoupon } from "../../support/records";
import { ana, ben, book, bookedOn, refusedWith, shopTest, statusOf } from "./support";

// Each test ends with shopTest's audit: seats, coupon counts and the processor's ledger agree.

jest.mock("../../../functions/src/platform/log", () => ({ logError: jest.fn() }));

/** Stops the function for good at its next call of `method`, just before or just after it. */
function killAt(shop, method, moment) {
  const real = shop.processor[method];
  return new Promise((killed) => {
    jest.spyOn(shop.processor, method).mockImplementationOnce(async (...args) => {
      if (moment === "after") await real(...args);
      killed(args);
      return new Promise(() => {});
    });
  });
}

const discounted = async (shop) => ({
  couponCode: (await addCoupon(shop)).code,
  total: 2000,
  requestId: randomUUID(),
});

for (const moment of ["before", "after"]) {
  shopTest(
    `killed ${moment} opening the payment, a retry or the ticket finishes it`,
    async (shop) => {
      const [slot, order] = [await shop.newSlot(), await discounted(shop)];
      const killed = killAt(shop, "openIntent", moment);
      void shop.hold(ana, slot, order);
      const [{ bookingId }] = await killed;

      const resumed = await shop.call(resumePayment, ana, { bookingId });
      expect(await shop.hold(ana, slot, order)).toEqual(resumed);
      await shop.pay(resumed);
      expect([await statusOf(shop, resumed), shop.processor.intents.size]).toEqual(["paid", 1]);
    },
  );

  shopTest(
    `killed ${moment} opening the payment with no retry, the sweep frees the seats`,
    async (shop) => {
      const slot = await shop.newSlot();
      const killed = killAt(shop, "openIntent", moment);
      void shop.hold(ana, slot, await discounted(shop));
      await killed;
      shop.advance(10 * MINUTE);
      await shop.sweep();
      expect(await bookedOn(shop, slot)).toBe(0);
    },
  );

  shopTest(
    `killed ${moment} asking for a refund, the sweep asks under the same key`,
    async (shop) => {
      const booking = await book(shop, ana, await shop.newSlot(), await discounted(shop));
      const killed = killAt(shop, "refund", moment);
      void shop.cancel(ana, booking);
      const firstCall = await killed;
      await shop.sweep();
      expect(shop.processor.refund.mock.calls).toEqual([firstCall, firstCall]);
    },
  );
}

shopTest("a processor that can't open the payment has the hold released", async (shop) => {
  const slot = await shop.newSlot();
  jest.spyOn(shop.processor, "openIntent").mockRejectedValue(new Error("down"));
  await refusedWith(shop.hold(ana, slot, await discounted(shop)), "unavailable");
  expect(await bookedOn(shop, slot)).toBe(0);
});

shopTest("a refund is owed through every failure until the processor takes it", async (shop) => {
  const booking = await book(shop, ana, await shop.newSlot());
  const outage = jest.spyOn(shop.processor, "refund").mockRejectedValue(new Error("down"));
  expect(await shop.cancel(ana, booking)).toEqual({ status: "refunded" });
  await shop.sweep();
  expect(shop.processor.intentOf(booking.paymentIntentId).status).toBe("paid");
  outage.mockRestore();
  await shop.sweep();
});

shopTest("events that come repeated and out of order change nothing", async (shop) => {
  const hold = await shop.hold(ana, await shop.newSlot(), await discounted(shop));
  const [declined, paid] = [shop.charge(hold, DECLINED_CARD), shop.charge(hold)];
  for (const event of [paid, declined, paid]) await shop.deliver(event);
  expect(await statusOf(shop, hold)).toBe("paid");
  await shop.cancel(ana, hold);
  await shop.deliver(paid);
  expect(await statusOf(shop, hold)).toBe("refunded");
});

shopTest("a call-off cut short is finished by the sweep, even after the start", async (shop) => {
  const slot = await shop.newSlot();
  const booking = await book(shop, ana, slot, await discounted(shop));
  await shop.db.doc(`slots/${slot.id}`).update({ callOffReason: "Storm", isCallingOff: true });
  shop.advance(3 * DAY);
  await shop.sweep();
  expect(await shop.read(`bookings/${booking.bookingId}`)).toMatchObject({
    status: "refunded",
    callOffReason: "Storm",
  });
});

shopTest("one bad booking is logged and stops no other from expiring", async (shop) => {
  const slot = await shop.newSlot();
  const holds = [await shop.hold(ana, slot), await shop.hold(ben, slot)];
  const bad = await addBooking(shop, {
    status: "held",
    slotId: slot.id,
    userId: "a/b",
    heldUntil: shop.now() + 11 * MINUTE,
  });
  shop.advance(11 * MINUTE);
  await shop.sweep();

  expect(await Promise.all(holds.map((hold) => statusOf(shop, hold)))).toEqual([
    "expired",
    "expired",
  ]);
  expect(logError).toHaveBeenCalledWith(expect.stringContaining(bad.id), expect.anything());
});
