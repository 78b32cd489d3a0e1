import * as fc from "fast-check";
import { toStored } from "../../../domain/stored";
import { callOffDate } from "../../../functions/src/bookings/callOffDate";
import { readAllBooks } from "../../support/audit";
import { marketSteps, openingBooks, playMarketDay } from "../../support/marketDay";
import { openShop } from "../../support/shop";

async function marketOnFirestore() {
  const shop = openShop();
  const batch = shop.db.batch();
  for (const [collection, models] of Object.entries(openingBooks(shop.now()))) {
    for (const [id, model] of Object.entries(models))
      batch.set(shop.db.doc(`${collection}/${id}`), toStored(model));
  }
  await batch.commit();
  return {
    ...shop,
    books: () => readAllBooks(shop),
    callOff: (slotId) => callOffDate(shop, slotId, "Storm"),
  };
}

test("the handlers keep seats, coupons and money in balance in any order of events", async () => {
  const statuses = new Set();
  await fc.assert(
    fc.asyncProperty(marketSteps(15), async (steps) => {
      const market = await marketOnFirestore();
      const bookings = await playMarketDay(market, steps).finally(market.close);
      bookings.forEach(({ status }) => statuses.add(status));
    }),
    { seed: 2027, numRuns: 8, endOnFailure: true },
  );
  expect([...statuses]).toEqual(expect.arrayContaining(["paid", "refunded", "expired"]));
}, 240_000);
