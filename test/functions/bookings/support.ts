import { auditShop } from "../../support/audit";
import { openShop } from "../../support/shop";

export const [ana, ben] = [{ id: "ana" }, { id: "ben" }];

/** A test with a shop of its own, whose books must balance when it ends. */
export function shopTest(name, body) {
  test(name, async () => {
    const shop = openShop();
    try {
      await body(shop);
      await auditShop(shop);
    } finally {
      await shop.close();
    }
  });
}

export const refusedWith = (attempt, reason, facts = {}) =>
  expect(attempt).rejects.toMatchObject({ reason, facts });

export const statusOf = async (shop, { bookingId }) =>
  (await shop.read(`bookings/${bookingId}`)).status;
export const bookedOn = async (shop, { id }) => (await shop.read(`slots/${id}`)).booked;
export const usesOf = async (shop, code) => (await shop.read(`coupons/${code}`)).usedCount;

export async function book(shop, user, slot, order?) {
  const hold = await shop.hold(user, slot, order);
  await shop.pay(hold);
  return hold;
}
