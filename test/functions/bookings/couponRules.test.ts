import { MINUTE } from "../../../domain/time";
import { validateCoupon } from "../../../functions/src/bookings/validateCoupon";
import { wholeDays } from "../../../functions/src/platform/zonedTime";
import { addCoupon } from "../../support/records";
import { ana, ben, book, bookedOn, refusedWith, shopTest, statusOf, usesOf } from "./support";

const check = (shop, user, code, slot?, guests = 1) =>
  shop.call(validateCoupon, user, { code, ...(slot && { slotId: slot.id, guests }) });
const withCode = ({ code }) => ({ couponCode: code, total: 2000 });

shopTest("a code applies however it is typed", async (shop) => {
  await addCoupon(shop, { code: "NIGHTOWL" });
  const slot = await shop.newSlot();
  expect(await check(shop, ana, " nightowl ", slot, 2)).toMatchObject({
    subtotalMinor: 5000,
    discountMinor: 1000,
    totalMinor: 4000,
    currency: "EUR",
  });
  await book(shop, ana, slot, withCode({ code: "night‑owl" }));
  expect(await usesOf(shop, "NIGHTOWL")).toBe(1);
});

shopTest("a plain percentage works in any currency", async (shop) => {
  const { code } = await addCoupon(shop, { value: 15 });
  const slot = await shop.newSlot({}, { priceMinor: 10000, currency: "JPY" });
  const { paymentIntentId } = await shop.hold(ana, slot, { couponCode: code, total: 8500 });
  expect(shop.processor.intentOf(paymentIntentId)).toMatchObject({
    amountMinor: 8500,
    currency: "JPY",
  });
});

shopTest("a zero total is paid with no call to the processor", async (shop) => {
  const { code } = await addCoupon(shop, { value: 100 });
  const booking = await shop.hold(ana, await shop.newSlot(), {
    guests: 4,
    couponCode: code,
    total: 0,
  });
  expect([booking.status, shop.processor.intents.size, await usesOf(shop, code)]).toEqual([
    "paid",
    0,
    1,
  ]);
});

shopTest(
  "each refusal has its reason and fact, from both callables, and holds nothing",
  async (shop) => {
    const slot = await shop.newSlot();
    const tomorrow = shop.now() + 24 * 60 * MINUTE;
    for (const [terms, reason, facts] of [
      [{ active: false }, "coupon-inactive"],
      [{ validFrom: tomorrow }, "coupon-not-started", { validFrom: tomorrow }],
      [{ validTo: shop.now() - 1 }, "coupon-expired"],
      [{ maxUses: 0 }, "coupon-exhausted"],
      [
        { kind: "fixed", value: 1000, currency: "USD" },
        "coupon-wrong-currency",
        { currency: "USD" },
      ],
      [{ categories: ["food"] }, "coupon-not-applicable", { categories: ["food"] }],
      [{ experienceIds: ["another"] }, "coupon-not-applicable"],
      [{ minSubtotalMinor: 3000, currency: "EUR" }, "coupon-below-minimum", { missingMinor: 500 }],
      [{ budgetMinor: 499, currency: "EUR" }, "coupon-exhausted"],
    ]) {
      const coupon = await addCoupon(shop, terms);
      await refusedWith(check(shop, ana, coupon.code, slot), reason, facts);
      await refusedWith(shop.hold(ana, slot, withCode(coupon)), reason, facts);
    }
    expect(await bookedOn(shop, slot)).toBe(0);
  },
);

shopTest("the window runs through the end of its last day, in its own zone", async (shop) => {
  const { code } = await addCoupon(shop, wholeDays("2040-03-01", "2040-03-31", "Asia/Tokyo"));
  shop.advance(Date.parse("2040-03-31T23:59:59.999+09:00") - shop.now());
  expect(await check(shop, ana, code)).toHaveProperty("terms.code", code);
  shop.advance(1);
  await expect(check(shop, ana, code)).rejects.toThrow("Coupon expired");
});

shopTest("a code alone gives its terms and none of its limits or results", async (shop) => {
  const { code } = await addCoupon(shop, { currency: "EUR", budgetMinor: 777777, maxUses: 888888 });
  const reply = await check(shop, ana, code);
  expect(reply.terms).toMatchObject({ code, kind: "percent", value: 20 });
  expect(JSON.stringify(reply)).not.toMatch(/budget|maxUses|usedCount/);
});

shopTest("a hold reserves the last use until it lapses", async (shop) => {
  const order = withCode(await addCoupon(shop, { maxUses: 1 }));
  const slot = await shop.newSlot();
  await shop.hold(ana, slot, order);
  await refusedWith(shop.hold(ben, slot, order), "coupon-exhausted");
  shop.advance(10 * MINUTE);
  expect(await shop.hold(ben, slot, order)).toMatchObject({ status: "held" });
});

shopTest("a second hold with a once-only code is pointed back to the first", async (shop) => {
  const coupon = await addCoupon(shop, { perUserLimit: 1 });
  const [slot, other] = [await shop.newSlot(), await shop.newSlot()];
  const first = await shop.hold(ana, slot, withCode(coupon));
  await refusedWith(shop.hold(ana, other, withCode(coupon)), "coupon-in-use", {
    bookingId: first.bookingId,
  });
  expect(await check(shop, ana, coupon.code, slot)).toMatchObject({ totalMinor: 2000 });

  await shop.pay(first);
  await expect(shop.hold(ana, other, withCode(coupon))).rejects.toThrow("Coupon already used");
});

shopTest("a live hold keeps its price when its coupon is stopped", async (shop) => {
  const coupon = await addCoupon(shop);
  const hold = await shop.hold(ana, await shop.newSlot(), withCode(coupon));
  await shop.db.doc(`coupons/${coupon.code}`).update({ active: false, validTo: new Date(0) });
  await shop.pay(hold);
  expect(await statusOf(shop, hold)).toBe("paid");
});

shopTest("a first-booking code needs a traveller with nothing paid or on hold", async (shop) => {
  const order = withCode(await addCoupon(shop, { firstBookingOnly: true }));
  const slot = await shop.newSlot();
  const earlier = await shop.hold(ana, await shop.newSlot());
  await refusedWith(shop.hold(ana, slot, order), "coupon-first-booking-only", {
    bookingId: earlier.bookingId,
  });
  await shop.pay(earlier);
  await refusedWith(shop.hold(ana, slot, order), "coupon-first-booking-only");
  await shop.cancel(ana, earlier);
  expect(await shop.hold(ana, slot, order)).toMatchObject({ status: "held" });
});

shopTest(
  "ten unknown codes, even in parallel, stop that user's codes for a while",
  async (shop) => {
    const coupon = await addCoupon(shop);
    const slot = await shop.newSlot();
    const guesses = await Promise.allSettled(
      Array.from({ length: 30 }, (_, n) =>
        n % 2
          ? check(shop, ana, `GUESS${n}`)
          : shop.hold(ana, slot, withCode({ code: `GUESS${n}` })),
      ),
    );
    const answered = (reason) => guesses.filter((guess) => guess.reason.reason === reason).length;
    expect([answered("coupon-unknown"), answered("rate-limited")]).toEqual([10, 20]);

    await refusedWith(check(shop, ana, coupon.code), "rate-limited");
    await refusedWith(shop.hold(ana, slot, withCode(coupon)), "rate-limited");
    expect(await shop.hold(ana, slot)).toMatchObject({ status: "held" });
    expect(await check(shop, ben, coupon.code)).toHaveProperty("terms");
    shop.advance(10 * MINUTE);
    expect(await check(shop, ana, coupon.code)).toHaveProperty("terms");
  },
);
