import { HOUR, SECOND } from "../../../domain/time";
import { cancelBooking } from "../../../functions/src/bookings/ownBooking";
import { addCoupon } from "../../support/records";
import { ana, ben, book, bookedOn, refusedWith, shopTest, statusOf, usesOf } from "./support";

shopTest(
  "a refund returns the seats and the coupon use, and a second cancel changes nothing",
  async (shop) => {
    const slot = await shop.newSlot();
    const { code } = await addCoupon(shop);
    const order = { couponCode: code, total: 2000 };
    const booking = await book(shop, ana, slot, order);
    await book(shop, ben, slot, order);

    const replies = await Promise.all([shop.cancel(ana, booking), shop.cancel(ana, booking)]);
    expect(replies).toEqual([{ status: "refunded" }, { status: "refunded" }]);
    expect([await bookedOn(shop, slot), await usesOf(shop, code)]).toEqual([1, 1]);
    expect(await shop.hold(ana, slot, order)).toMatchObject({ status: "held" });
  },
);

shopTest("cancelling works up to the deadline, and not a second later", async (shop) => {
  const slot = await shop.newSlot({ startsAt: shop.now() + 48 * HOUR });
  const [onTime, late] = [await book(shop, ana, slot), await book(shop, ben, slot)];
  shop.advance(24 * HOUR);
  expect(await shop.cancel(ana, onTime)).toEqual({ status: "refunded" });
  shop.advance(SECOND);
  await refusedWith(shop.cancel(ben, late), "too-late-to-cancel");
});

shopTest("a ticket keeps its rule when the host changes the listing's", async (shop) => {
  const slot = await shop.newSlot();
  const booking = await book(shop, ana, slot);
  await shop.db
    .doc(`experiences/${slot.experienceId}`)
    .update({ cancelHoursBefore: 720, status: "archived" });
  expect(await shop.cancel(ana, booking)).toEqual({ status: "refunded" });
});

shopTest("a booking is completed once it has started", async (shop) => {
  const booking = await book(
    shop,
    ana,
    await shop.newSlot({ startsAt: shop.now() + HOUR }, { cancelHoursBefore: 0 }),
  );
  shop.advance(HOUR);
  await refusedWith(shop.cancel(ana, booking), "too-late-to-cancel");
  await shop.sweep();
  expect(await statusOf(shop, booking)).toBe("completed");
});

shopTest("nobody cancels someone else's booking", async (shop) => {
  await refusedWith(shop.cancel(ben, await book(shop, ana, await shop.newSlot())), "not-found");
});

shopTest("releasing seats never refunds a booking whose payment got there first", async (shop) => {
  const { bookingId } = await book(shop, ana, await shop.newSlot());
  expect(await shop.call(cancelBooking, ana, { bookingId, onlyIfHeld: true })).toEqual({
    status: "paid",
  });
});
