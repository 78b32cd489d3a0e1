import { DECLINED_CARD } from "../../../dev/standIns/payments/cards";
import { signEvent } from "../../../dev/standIns/payments/signature";
import { MINUTE, SECOND } from "../../../domain/time";
import { callOffDate } from "../../../functions/src/bookings/callOffDate";
import { handlePaymentEvent } from "../../../functions/src/bookings/paymentEvents";
import { addCoupon } from "../../support/records";
import { ana, ben, book, bookedOn, shopTest, statusOf, usesOf } from "./support";

shopTest(
  "a declined card keeps the hold, and the coupon is used once the next is accepted",
  async (shop) => {
    const { code } = await addCoupon(shop);
    const hold = await shop.hold(ana, await shop.newSlot(), { couponCode: code, total: 2000 });
    await shop.pay(hold, DECLINED_CARD);
    expect([await statusOf(shop, hold), await usesOf(shop, code)]).toEqual(["held", 0]);

    const paid = shop.charge(hold);
    await Promise.all([shop.deliver(paid), shop.deliver(paid)]);
    await shop.deliver(paid);
    expect([await statusOf(shop, hold), await usesOf(shop, code)]).toEqual(["paid", 1]);
  },
);

shopTest("an event that the processor didn't sign pays for nothing", async (shop) => {
  const hold = await shop.hold(ana, await shop.newSlot());
  const declined = shop.charge(hold, DECLINED_CARD);
  const altered = Buffer.from(JSON.stringify({ ...declined, outcome: "paid" }));
  expect(await handlePaymentEvent(shop, altered, signEvent(declined).headers)).toBe(false);
  expect(await statusOf(shop, hold)).toBe("held");
});

shopTest("paid at 9:59 stays paid through the sweep at 10:00", async (shop) => {
  const hold = await shop.hold(ana, await shop.newSlot());
  shop.advance(10 * MINUTE - SECOND);
  await shop.pay(hold);
  shop.advance(SECOND);
  await shop.sweep();
  expect(await statusOf(shop, hold)).toBe("paid");
});

/** Charges a hold, and reports the payment only after it has expired and `meanwhile` has run. */
async function payLate(shop, hold, meanwhile = async () => {}) {
  const paid = shop.charge(hold);
  shop.advance(10.5 * MINUTE);
  await shop.sweep();
  await meanwhile();
  await shop.deliver(paid);
  return statusOf(shop, hold);
}

shopTest("paid at 10:30 takes the seats again if they are still free", async (shop) => {
  const slot = await shop.newSlot();
  expect(await payLate(shop, await shop.hold(ana, slot, { guests: 4 }))).toBe("paid");
  expect(await bookedOn(shop, slot)).toBe(4);
});

shopTest("paid at 10:30 is refunded if the seats were resold", async (shop) => {
  const slot = await shop.newSlot();
  const hold = await shop.hold(ana, slot, { guests: 4 });
  expect(await payLate(shop, hold, () => book(shop, ben, slot, { guests: 4 }))).toBe("refunded");
  expect(await bookedOn(shop, slot)).toBe(4);
});

shopTest("paid at 10:30 is refunded if the coupon's last use has gone", async (shop) => {
  const slot = await shop.newSlot();
  const order = { couponCode: (await addCoupon(shop, { maxUses: 1 })).code, total: 2000 };
  expect(
    await payLate(shop, await shop.hold(ana, slot, order), () => shop.hold(ben, slot, order)),
  ).toBe("refunded");
});

for (const [crossed, act] of Object.entries({
  "a release": (shop, hold) => shop.cancel(ana, hold),
  "a call-off": (shop, _, slot) => callOffDate(shop, slot.id, "Storm"),
})) {
  shopTest(`a payment that crosses ${crossed} is refunded`, async (shop) => {
    const slot = await shop.newSlot();
    const hold = await shop.hold(ana, slot);
    const paid = shop.charge(hold);
    await act(shop, hold, slot);
    await shop.deliver(paid);
    expect([await statusOf(shop, hold), await bookedOn(shop, slot)]).toEqual(["refunded", 0]);
  });
}

for (const wrong of [{ amountMinor: 1 }, { currency: "JPY" }, { bookingId: "unknown" }]) {
  shopTest(`a payment with the wrong ${Object.keys(wrong)} is refunded`, async (shop) => {
    const hold = await shop.hold(ana, await shop.newSlot());
    await shop.deliver({ ...shop.charge(hold), ...wrong });
    expect(shop.processor.intentOf(hold.paymentIntentId).status).toBe("refunded");
  });
}
