import fc from "fast-check";
import { decimalsOf } from "../../domain/money";
import { fromStored } from "../../domain/stored";
import { DAY, wallClock } from "../../domain/time";
import { setCouponActive } from "../../functions/src/coupons/change";
import { listCouponUses } from "../../functions/src/coupons/report";
import { openConsole } from "../support/console";
import { parseCsv } from "../support/csv";
import { addAccount } from "../support/records";
import { openShop } from "../support/shop";

let shop, desk;
beforeEach(async () => {
  shop = openShop();
  desk = await openConsole(shop);
});
afterEach(() => shop.close());

const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

const ENDINGS = {
  paid: (_, hold) => shop.pay(hold),
  refunded: (user, hold) => shop.pay(hold).then(() => shop.cancel(user, hold)),
  released: (user, hold) => shop.cancel(user, hold),
  abandoned: () => {},
  async paidAfterRelease(user, hold) {
    const event = shop.charge(hold);
    await shop.cancel(user, hold);
    await shop.deliver(event);
  },
};

/** Three days of bookings in two currencies, which end in every way that one can. */
async function trade(codes) {
  const listings = [
    { priceMinor: 1999, currency: "EUR" },
    { priceMinor: 8333, currency: "JPY" },
  ];
  const orders = fc.sample(
    fc.record({
      listing: fc.constantFrom(...listings),
      guests: fc.integer({ min: 1, max: 3 }),
      ending: fc.constantFrom("paid", ...Object.keys(ENDINGS)),
    }),
    { seed: 3, numRuns: codes.length },
  );
  for (let day = 0; day < 3; day++) {
    await shop.sweep();
    shop.advance(DAY);
    const todays = codes.map(async (couponCode, index) => {
      if (index % 3 !== day) return;
      const { listing, guests, ending } = orders[index];
      const slot = await shop.newSlot({ startsAt: shop.now() + DAY }, listing);
      const user = await addAccount(shop);
      const total = Math.ceil((listing.priceMinor * guests * 4) / 5);
      await ENDINGS[ending](user, await shop.hold(user, slot, { couponCode, guests, total }));
    });
    await Promise.all(todays);
  }
}

it.each(["a public code", "a batch"])("reports the sum of the bookings for %s", async (kind) => {
  const terms = { timeZone: "Asia/Tokyo", size: 36 };
  const isBatch = kind === "a batch";
  const id = isBatch
    ? await desk.createBatch(terms)
    : (await desk.create({ ...terms, code: "OWL" })).code;
  await trade(isBatch ? await desk.codesOf(id) : Array(terms.size).fill(id));

  const bookings = (await shop.db.collection("bookings").get()).docs.map((one) =>
    fromStored(one.data()),
  );
  const withStatus = (...statuses) => bookings.filter(({ status }) => statuses.includes(status));
  const [sold, refunded] = [withStatus("paid", "completed"), withStatus("refunded")];
  const held = withStatus("held").filter(({ heldUntil }) => heldUntil > shop.now());
  expect(new Set(bookings.map(({ status }) => status)).size).toBe(6);

  const report = await desk.report(id);
  const rows = parseCsv(await desk.csv(id, "uses"));
  expect(report.uses).toMatchObject({ used: sold.length, held: held.length });
  expect(Object.keys(report.totals).sort()).toEqual(["EUR", "JPY"]);
  for (const [currency, totals] of Object.entries(report.totals)) {
    const [sales, refunds] = [sold, refunded].map((all) =>
      all.filter((one) => one.currency === currency),
    );
    expect(totals).toEqual({
      uses: sales.length,
      salesMinor: sum(sales, (one) => one.totalMinor),
      discountsMinor: sum(sales, (one) => one.discountMinor),
      refunds: refunds.length,
      refundedMinor: sum(refunds, (one) => one.totalMinor),
    });
    const column = (name) =>
      sum(
        rows.filter((row) => row.Currency === currency),
        (row) => Math.round(row[name] * 10 ** decimalsOf(currency)),
      );
    expect(totals).toMatchObject({
      salesMinor: column("Sales"),
      discountsMinor: column("Discounts"),
      refundedMinor: column("Refunded"),
    });
  }

  const days = sold.map(({ paidAt }) => wallClock(paidAt, terms.timeZone).day);
  expect(report.usesByDay).toEqual(
    Object.fromEntries(days.map((day) => [day, days.filter((other) => other === day).length])),
  );
  const ids = (items) => items.map((item) => item.id).sort();
  expect(ids(await desk.all(listCouponUses, { code: id }))).toEqual(
    ids([...sold, ...refunded, ...held]),
  );
});

describe("CSV", () => {
  it("keeps codes and hosts' titles as text, and names no traveller", async () => {
    await desk.create({ code: "0025", perUserLimit: 9 });
    const traveller = await addAccount(shop);
    const titles = ["=SUM(A1:A9)", 'Fado, "live";\nat night', "夜のカヤック", "9-11"];
    for (const title of titles) {
      shop.advance(1);
      const slot = await shop.newSlot({}, { title });
      await shop.pay(await shop.hold(traveller, slot, { couponCode: "0025", total: 2000 }));
    }

    const csv = await desk.csv("0025", "uses");
    expect(csv).not.toContain(traveller.displayName);
    expect(parseCsv(csv).reverse()).toMatchObject([
      { Code: "'0025", Experience: "'=SUM(A1:A9)", Sales: "20.00", Discounts: "5.00" },
      { Experience: titles[1] },
      { Experience: titles[2] },
      { Experience: "'9-11" },
    ]);
  });

  it("joins a long file's parts under one byte-order mark and one heading", async () => {
    const id = await desk.createBatch({ size: 1100 });
    const [stopped] = await desk.codesOf(id);
    await desk.call(setCouponActive, { code: stopped, active: false });

    const linkStart = "oddjaunt://feed?coupon=";
    const csv = await desk.csv(id, "codes", { linkStart });
    const [first, ...rest] = parseCsv(csv);
    expect(csv.lastIndexOf("\ufeff")).toBe(0);
    expect(first).toEqual({
      Code: stopped,
      Status: "stopped",
      "Last day": desk.day(30),
      Link: linkStart + stopped,
    });
    expect(rest.map((row) => row.Status)).toEqual(Array(1099).fill("unused"));
  });
});
