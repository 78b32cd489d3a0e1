import { randomUUID } from "node:crypto";
import { HOUR, MINUTE } from "../../../domain/time";
import { ana, ben, bookedOn, refusedWith, shopTest, statusOf } from "./support";

shopTest(
  "a hold takes the seats for ten minutes, and its slot doesn't say who holds",
  async (shop) => {
    const slot = await shop.newSlot();
    const hold = await shop.hold(ana, slot, { guests: 2 });

    expect(await shop.read(`bookings/${hold.bookingId}`)).toMatchObject({
      status: "held",
      heldUntil: shop.now() + 10 * MINUTE,
      totalMinor: 5000,
      paymentIntentId: hold.paymentIntentId,
    });
    expect(await shop.read(`slots/${slot.id}`)).toEqual({
      ...slot,
      booked: 2,
      holds: { [hold.bookingId]: { guests: 2, heldUntil: shop.now() + 10 * MINUTE } },
    });
  },
);

shopTest("more guests than seats are refused, with how many are left", async (shop) => {
  const slot = await shop.newSlot({ capacity: 4 });
  await shop.hold(ana, slot, { guests: 3 });
  await refusedWith(shop.hold(ben, slot, { guests: 2 }), "sold-out", { seatsLeft: 1 });
});

shopTest("Pay tapped twice makes one booking and one charge", async (shop) => {
  const slot = await shop.newSlot();
  const requestId = randomUUID();
  const [first, second] = await Promise.all([
    shop.hold(ana, slot, { requestId }),
    shop.hold(ana, slot, { requestId }),
  ]);

  expect(second).toEqual(first);
  expect(shop.processor.intents.size).toBe(1);
  await refusedWith(shop.hold(ana, slot, { requestId, guests: 2 }), "invalid-input");
  expect((await shop.hold(ben, slot, { requestId })).bookingId).not.toBe(first.bookingId);
});

shopTest(
  "starting again replaces the traveller's own hold, unless the new one is refused",
  async (shop) => {
    const slot = await shop.newSlot({ capacity: 2 });
    const abandoned = await shop.hold(ana, slot, { guests: 2 });
    await refusedWith(shop.hold(ana, slot, { guests: 3 }), "sold-out");
    expect(await statusOf(shop, abandoned)).toBe("held");

    await shop.hold(ana, slot, { guests: 2 });
    expect(await statusOf(shop, abandoned)).toBe("cancelled");
    expect(await bookedOn(shop, slot)).toBe(2);
  },
);

shopTest("a lapsed hold frees its seats before the sweep, and only once", async (shop) => {
  const slot = await shop.newSlot({ capacity: 2 });
  const lapsed = await shop.hold(ana, slot, { guests: 2 });
  shop.advance(10 * MINUTE);
  await shop.hold(ben, slot, { guests: 2 });
  expect(await bookedOn(shop, slot)).toBe(2);

  await shop.sweep();
  expect(await statusOf(shop, lapsed)).toBe("expired");
  expect(await bookedOn(shop, slot)).toBe(2);
});

shopTest("terms that changed while Booking was open hold nothing", async (shop) => {
  const slot = await shop.newSlot({}, { priceMinor: 3000 });
  await refusedWith(shop.hold(ana, slot, { total: 2500 }), "price-changed", {
    totalMinor: 3000,
    currency: "EUR",
  });
  await refusedWith(
    shop.hold(ana, slot, { total: 3000, expectedCurrency: "GBP" }),
    "price-changed",
  );
  await refusedWith(
    shop.hold(ana, slot, { total: 3000, expectedCancelHours: 2 }),
    "price-changed",
    { cancelHoursBefore: 24 },
  );
  expect(await bookedOn(shop, slot)).toBe(0);
});

shopTest("only someone else's approved, future, open date can be held", async (shop) => {
  const closed = [
    { id: "missing" },
    await shop.newSlot({}, { status: "pending" }),
    await shop.newSlot({}, { hostId: ana.id }),
    await shop.newSlot({ startsAt: shop.now() }),
    await shop.newSlot({ callOffReason: "Storm" }),
  ];
  for (const slot of closed) await refusedWith(shop.hold(ana, slot), "unavailable");
});

shopTest("a traveller has at most three live holds", async (shop) => {
  for (let count = 0; count < 3; count++) await shop.hold(ana, await shop.newSlot());
  const fourth = await shop.newSlot();
  await refusedWith(shop.hold(ana, fourth), "rate-limited");
  shop.advance(10 * MINUTE);
  expect(await shop.hold(ana, fourth)).toMatchObject({ status: "held" });
});

shopTest("a traveller gets five new holds an hour on one slot", async (shop) => {
  const slot = await shop.newSlot();
  for (let count = 0; count < 5; count++) await shop.hold(ana, slot);
  await refusedWith(shop.hold(ana, slot), "rate-limited");
  shop.advance(HOUR);
  expect(await shop.hold(ana, slot)).toMatchObject({ status: "held" });
});

shopTest("with no processor, a priced booking holds nothing and a free one works", async (shop) => {
  shop.payments = null;
  const priced = await shop.newSlot();
  await refusedWith(shop.hold(ana, priced), "unavailable");
  expect(await bookedOn(shop, priced)).toBe(0);
  expect(
    await shop.hold(ana, await shop.newSlot({}, { priceMinor: 0 }), { total: 0 }),
  ).toMatchObject({ status: "paid" });
});
