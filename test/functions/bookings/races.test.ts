import { randomUUID } from "node:crypto";
import { addCoupon } from "../../support/records";
import { openShop } from "../../support/shop";
import { ana, bookedOn, shopTest, usesOf } from "./support";

const INSTANCES = 3;
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, n) => make(n)));
const traveller = (n) => ({ id: `traveller${n}` });

/** Races attempts across several server instances, pays for the winners, and counts the endings. */
async function race(shop, count, attempt) {
  const instances = await times(INSTANCES, () =>
    openShop({ payments: shop.processor }, shop.db.projectId),
  );
  const endings = {};
  await times(count, async (n) => {
    const instance = instances[n % INSTANCES];
    const ending = await attempt(instance, n).then(
      (hold) => instance.pay(hold).then(() => "paid"),
      (error) => error.reason ?? error.message,
    );
    endings[ending] = (endings[ending] ?? 0) + 1;
  });
  await Promise.all(instances.map((instance) => instance.close()));
  return endings;
}

const withCode = (couponCode) => ({ couponCode, total: 2000 });

async function addBatch(shop, size) {
  const { code: campaignId } = await addCoupon(shop, { code: "BATCH_RACE", maxUses: size });
  return times(size, async (n) => {
    const code = `PARTNER${n}`;
    await shop.db
      .doc(`coupons/${code}`)
      .set({ code, campaignId, active: true, maxUses: 1, usedCount: 0 });
    return code;
  });
}

function expectWinners({ paid, ...refused }, count) {
  expect(paid).toBe(count);
  expect(Object.keys(refused).filter((reason) => !reason.startsWith("coupon-"))).toEqual([]);
}

shopTest("30 callers for 10 seats", async (shop) => {
  const slot = await shop.newSlot({ capacity: 10 });
  expect(await race(shop, 30, (server, n) => server.hold(traveller(n), slot))).toEqual({
    paid: 10,
    "sold-out": 20,
  });
  expect(await bookedOn(shop, slot)).toBe(10);
});

shopTest("one request for the last seat, sent to every instance", async (shop) => {
  const slot = await shop.newSlot({ capacity: 1 });
  const requestId = randomUUID();
  expect(await race(shop, 9, (server) => server.hold(ana, slot, { requestId }))).toEqual({
    paid: 9,
  });
  expect(shop.processor.intents.size).toBe(1);
});

for (const [name, terms] of Object.entries({
  "a 5-use code": { maxUses: 5 },
  "a budget that covers 5": { currency: "EUR", budgetMinor: 2999 },
})) {
  shopTest(`50 travellers for ${name}`, async (shop) => {
    const { code } = await addCoupon(shop, terms);
    const slots = await times(5, () => shop.newSlot({ capacity: 50 }));
    const endings = await race(shop, 50, (server, n) =>
      server.hold(traveller(n), slots[n % 5], withCode(code)),
    );
    expect(endings).toEqual({ paid: 5, "coupon-exhausted": 45 });
    expect(await usesOf(shop, code)).toBe(5);
  });
}

shopTest("50 travellers for a batch's 5 single-use codes", async (shop) => {
  const codes = await addBatch(shop, 20);
  const slot = await shop.newSlot({ capacity: 50 });
  const endings = await race(shop, 50, (server, n) =>
    server.hold(traveller(n), slot, withCode(codes[n % 5])),
  );
  expect(endings).toEqual({ paid: 5, "coupon-exhausted": 45 });
});

for (const [name, winners, addCodes] of [
  [
    "a code allowed twice each",
    2,
    async (shop) => [(await addCoupon(shop, { perUserLimit: 2 })).code],
  ],
  [
    "several first-booking codes",
    1,
    (shop) => times(4, async () => (await addCoupon(shop, { firstBookingOnly: true })).code),
  ],
  ["every code of a batch", 1, (shop) => addBatch(shop, 50)],
]) {
  shopTest(`one traveller on 50 slots with ${name}`, async (shop) => {
    const codes = await addCodes(shop);
    const slots = await times(50, () => shop.newSlot());
    expectWinners(
      await race(shop, 50, (server, n) =>
        server.hold(ana, slots[n], withCode(codes[n % codes.length])),
      ),
      winners,
    );
  });
}
