import { CAMPAIGN_STATES } from "../../domain/coupons/state";
import { DAY } from "../../domain/time";
import { CONSOLE_ENDPOINTS } from "../../functions/src/coupons";
import { editCoupon, setCouponActive } from "../../functions/src/coupons/change";
import { listCoupons } from "../../functions/src/coupons/list";
import { openConsole } from "../support/console";
import { addAccount } from "../support/records";
import { openShop } from "../support/shop";

let shop, desk;
beforeEach(async () => {
  shop = openShop();
  desk = await openConsole(shop);
});
afterEach(() => shop.close());

const names = async (input) => (await desk.all(listCoupons, input)).map(({ name }) => name);

async function namesByState() {
  const everything = await desk.all(listCoupons);
  const found = {};
  for (const state of CAMPAIGN_STATES) {
    found[state] = (await names({ state })).sort();
    const badged = everything.filter((row) => row.state === state).map(({ name }) => name);
    expect(found[state]).toEqual(badged.sort());
  }
  return found;
}

it("refuses everyone but curators, at every callable", async () => {
  const outsiders = [await addAccount(shop), await addAccount(shop, { role: "host" })];
  for (const endpoint of CONSOLE_ENDPOINTS) {
    await expect(shop.call(endpoint, null)).rejects.toMatchObject({ reason: "signed-out" });
    for (const user of outsiders) {
      await expect(shop.call(endpoint, user)).rejects.toMatchObject({ reason: "forbidden" });
    }
  }
});

it("filters by state as time passes and uses come and go", async () => {
  await desk.create({ code: "PLAIN" });
  await desk.create({ code: "SOON", firstDay: desk.day(3), lastDay: desk.day(60) });
  await desk.create({ code: "OVER", firstDay: desk.day(-9), lastDay: desk.day(-1) });
  await desk.create({ code: "ONCE", maxUses: 1 });
  await desk.create({ code: "THRIFTY", currency: "EUR", minSubtotalMinor: 2500, budgetMinor: 900 });
  await desk.create({ code: "PULLED" });
  await desk.call(setCouponActive, { code: "PULLED", active: false });
  const [slot, traveller] = [await shop.newSlot(), await addAccount(shop)];
  await shop.pay(await shop.hold(traveller, slot, { couponCode: "THRIFTY", total: 2000 }));
  const booking = await shop.hold(traveller, slot, { couponCode: "ONCE", total: 2000 });
  await shop.pay(booking);

  expect(await namesByState()).toEqual({
    live: ["PLAIN"],
    scheduled: ["SOON"],
    usedUp: ["ONCE", "THRIFTY"],
    expired: ["OVER"],
    off: ["PULLED"],
  });

  await shop.cancel(traveller, booking);
  await desk.call(editCoupon, { code: "THRIFTY", budgetMinor: 1000 });
  expect((await namesByState()).live).toEqual(["ONCE", "PLAIN", "THRIFTY"]);

  shop.advance(40 * DAY);
  expect(await namesByState()).toMatchObject({ live: ["SOON"], scheduled: [], off: ["PULLED"] });
});

it("pages without gaps or repeats, newest first, with a batch as one row", async () => {
  const codes = Array.from({ length: 44 }, (_, index) => `CODE${index}`);
  await Promise.all(codes.map((code) => desk.create({ code })));
  shop.advance(1);
  await desk.createBatch({ size: 30 });

  const { items } = await desk.call(listCoupons);
  expect([items.length, items[0].name]).toEqual([20, "PARTNER"]);
  for (const state of [undefined, "live"]) {
    expect((await names({ state })).sort()).toEqual([...codes, "PARTNER"].sort());
  }
  await expect(names({ after: "NOWHERE" })).rejects.toMatchObject({ reason: "invalid-input" });
});

it("finds a campaign by any part of its code, or by words of its note", async () => {
  await desk.create({ code: "NIGHTOWL", note: "Inês's podcast, spring" });
  await desk.create({ code: "EARLYBIRD" });
  for (const search of ["night", " owl ", "ｎｉｇｈｔ–ｏｗｌ", "ines", "PODCAST spr"]) {
    expect(await names({ search })).toEqual(["NIGHTOWL"]);
  }
  expect(await names({ search: "owl", state: "off" })).toEqual([]);
  expect(await names({ search: "../users/__name__" })).toEqual([]);

  await desk.call(editCoupon, { code: "NIGHTOWL", note: "Radio" });
  expect(await names({ search: "radio" })).toEqual(["NIGHTOWL"]);
  expect(await names({ search: "podcast" })).toEqual([]);
});

it("finds the batch of a leaked code, however it is typed or pasted", async () => {
  await desk.createBatch();
  const id = await desk.createBatch();
  const [code] = await desk.codesOf(id);
  const spellings = [
    code.toLowerCase().replaceAll("-", " "),
    `“${code.replaceAll("-", "\u200b—")}”.`,
    `oddjaunt://feed?coupon=${code}&utm_source=forum`,
  ];
  for (const search of spellings) {
    expect(await desk.call(listCoupons, { search, state: "expired" })).toMatchObject({
      items: [{ id }],
      matchedCode: { code, state: "unused", active: true },
    });
  }
});
