import { randomUUID } from "node:crypto";
import { HOLD_DURATION } from "../../domain/booking/holds";
import { DAY } from "../../domain/time";
import { validateCoupon } from "../../functions/src/bookings/validateCoupon";
import { listBatchCodes } from "../../functions/src/coupons/batchCodes";
import { editCoupon, setCouponActive } from "../../functions/src/coupons/change";
import { issueBatchCodes } from "../../functions/src/coupons/create";
import { openConsole } from "../support/console";
import { addAccount } from "../support/records";
import { openShop } from "../support/shop";

let shop, desk, slot;
beforeEach(async () => {
  shop = openShop();
  [desk, slot] = await Promise.all([openConsole(shop), shop.newSlot({ capacity: 20 })]);
});
afterEach(() => shop.close());

const faultIn = (field, message = /./) => ({
  reason: "invalid-input",
  message: expect.stringMatching(message),
  facts: { field },
});
const validate = async (code) => shop.call(validateCoupon, await addAccount(shop), { code });
const holdWith = async (couponCode, user?) =>
  shop.hold(user ?? (await addAccount(shop)), slot, { couponCode, total: 2000 });

describe("creating a coupon", () => {
  it("stores the normalised code, valid for whole days in its time zone", async () => {
    const days = { firstDay: "2027-10-30", lastDay: "2027-10-31" };
    expect(await desk.create({ code: " night-owl ", ...days, currency: null })).toEqual({
      code: "NIGHTOWL",
    });
    expect(await shop.read("coupons/NIGHTOWL")).toMatchObject({
      active: true,
      usedCount: 0,
      minSubtotalMinor: 0,
      validFrom: Date.parse("2027-10-30T00:00:00.000+01:00"),
      validTo: Date.parse("2027-10-31T23:59:59.999+00:00"),
    });
  });

  it("names the field at fault, and stores nothing", async () => {
    const faults = [
      ["code", { code: "A/B" }],
      ["code", { code: "PARTNER_0123456789AB" }],
      ["value", { value: 101 }],
      ["value", { value: 12.5 }],
      ["value", { kind: "fixed", value: 0, currency: "EUR" }],
      ["currency", { kind: "fixed", value: 500 }],
      ["currency", { minSubtotalMinor: 3000 }],
      ["currency", { maxDiscountMinor: 1500 }],
      ["currency", { budgetMinor: 10_000 }],
      ["maxDiscountMinor", { kind: "fixed", currency: "EUR", maxDiscountMinor: 5 }],
      ["maxUses", { maxUses: 0 }],
      ["lastDay", { lastDay: desk.day(-1) }],
      ["firstDay", { firstDay: "2027-02-30" }],
      ["timeZone", { timeZone: "Mars/Olympus" }],
    ];
    for (const [field, fields] of faults) {
      await expect(desk.create({ code: "OWL", ...fields })).rejects.toMatchObject(faultIn(field));
    }
    expect((await shop.db.collection("coupons").get()).size).toBe(0);
  });

  it("never overwrites a code, even in a race or when it belongs to a batch", async () => {
    const values = [10, 20, 30];
    const tries = await Promise.allSettled(
      values.map((value) => desk.create({ code: "OWL", value })),
    );
    const winners = values.filter((_, index) => tries[index].status === "fulfilled");
    expect(winners).toEqual([(await shop.read("coupons/OWL")).value]);

    const [code] = await desk.codesOf(await desk.createBatch());
    await expect(desk.create({ code, value: 90 })).rejects.toMatchObject(
      faultIn("code", /already exists/),
    );
    expect((await validate(code)).terms.value).toBe(20);
  });
});

describe("a batch", () => {
  it("has exactly its size in distinct codes, however its steps are repeated or raced", async () => {
    const request = { requestId: randomUUID(), prefix: "part-ner", size: 620 };
    const { code } = await desk.openBatch(request);
    expect(await desk.call(issueBatchCodes, { code })).toEqual({ issued: 250, missing: 370 });
    expect(await desk.openBatch(request)).toEqual({ code });
    await Promise.all([1, 2].map(() => desk.call(issueBatchCodes, { code })));
    expect(await desk.call(issueBatchCodes, { code })).toEqual({ issued: 620, missing: 0 });

    const codes = await desk.codesOf(code);
    expect(new Set(codes).size).toBe(620);
    expect(codes.filter((one) => !/^PARTNER(-[^01258BGILOSUVZ]{5}){2}$/.test(one))).toEqual([]);
    expect((await shop.db.collection("coupons").count().get()).data().count).toBe(621);
    await expect(desk.openBatch({ size: 5001 })).rejects.toMatchObject(faultIn("size", /5,000/));
  });

  it("gives each traveller one code and each code one use, and its id is no code", async () => {
    const id = await desk.createBatch();
    const [first, second] = await desk.codesOf(id);
    const traveller = await addAccount(shop);
    await shop.pay(await holdWith(first, traveller));

    await expect(holdWith(second, traveller)).rejects.toMatchObject({
      reason: "coupon-already-used",
    });
    await expect(holdWith(first)).rejects.toMatchObject({ reason: "coupon-exhausted" });
    await expect(validate(id)).rejects.toMatchObject({ reason: "invalid-input" });
    await expect(validate("PARTNER")).rejects.toMatchObject({ reason: "coupon-unknown" });
  });

  it("stops whole or one code at a time, and a restart leaves the leaked code stopped", async () => {
    const id = await desk.createBatch();
    const [leaked, other] = await desk.codesOf(id);
    await desk.call(setCouponActive, { code: leaked.toLowerCase(), active: false });
    await validate(other);

    await desk.call(setCouponActive, { code: id, active: false });
    await expect(validate(other)).rejects.toMatchObject({ reason: "coupon-inactive" });
    await desk.call(setCouponActive, { code: id, active: true });
    await validate(other);
    await expect(validate(leaked)).rejects.toMatchObject({ reason: "coupon-inactive" });
  });

  it("counts a stopped code once, whether it was unused, on hold or used", async () => {
    const id = await desk.createBatch();
    const codes = await desk.codesOf(id);
    await shop.pay(await holdWith(codes[0]));
    await holdWith(codes[1]);
    for (const code of codes.slice(0, 3)) await desk.call(setCouponActive, { code, active: false });

    expect(await desk.report(id)).toMatchObject({
      uses: { used: 1, held: 1 },
      usesStopped: 1,
      usesLeft: 2,
    });
    shop.advance(HOLD_DURATION);
    expect(await desk.report(id)).toMatchObject({ uses: { held: 0 }, usesStopped: 2, usesLeft: 2 });
  });

  it("lists its codes in pages, by state and by their first characters", async () => {
    const code = await desk.createBatch({ size: 45 });
    await desk.createBatch();
    const [used, stopped, ...unused] = await desk.codesOf(code);
    await shop.pay(await holdWith(used));
    await desk.call(setCouponActive, { code: stopped, active: false });
    const found = async (input) =>
      (await desk.all(listBatchCodes, { code, ...input })).map((item) => item.code);

    expect(await found({ search: "part" })).toEqual([used, stopped, ...unused]);
    expect(await found({ filter: "unused" })).toEqual(unused);
    expect(await found({ filter: "used" })).toEqual([used]);
    expect(await found({ filter: "stopped" })).toEqual([stopped]);
    expect(await found({ search: used.slice(0, -2).toLowerCase() })).toEqual([used]);
    expect(await found({ search: used.slice(-11, -2) })).toEqual([used]);
  });
});

describe("editing", () => {
  const edit = (fields) => desk.call(editCoupon, { code: "OWL", ...fields });

  it("never sets a limit below what is used and held", async () => {
    await desk.create({ code: "OWL", perUserLimit: 5, currency: "EUR", budgetMinor: 9000 });
    const regular = await addAccount(shop);
    await shop.pay(await holdWith("OWL", regular));
    await holdWith("OWL", regular);
    await holdWith("OWL");

    await expect(edit({ maxUses: 2 })).rejects.toMatchObject(faultIn("maxUses", /least 3/));
    await expect(edit({ perUserLimit: 1 })).rejects.toMatchObject(
      faultIn("perUserLimit", /least 2/),
    );
    await expect(edit({ budgetMinor: 1499 })).rejects.toMatchObject(
      faultIn("budgetMinor", /€15.00/),
    );
    await edit({ maxUses: 3, perUserLimit: 2, budgetMinor: 1500 });
    await expect(holdWith("OWL")).rejects.toMatchObject({ reason: "coupon-exhausted" });

    shop.advance(HOLD_DURATION);
    await edit({ maxUses: 1, perUserLimit: 1, budgetMinor: null });
    expect(await desk.report("OWL")).toMatchObject({ state: "usedUp", budget: undefined });
  });

  it("holds the new limit against travellers who book at the same moment", async () => {
    await desk.create({ code: "OWL" });
    const [, ...holds] = await Promise.allSettled([
      edit({ maxUses: 2 }),
      ...[1, 2, 3, 4, 5].map(() => holdWith("OWL")),
    ]);
    const { uses } = await desk.report("OWL");
    expect(uses.held).toBe(holds.filter(({ status }) => status === "fulfilled").length);
    expect(uses.held).toBe(Math.min(5, uses.limit));
  });

  it("revives an expired coupon, changes nothing else, and says who did it", async () => {
    await desk.create({ code: "OWL", lastDay: desk.day(0), note: "Launch" });
    shop.advance(2 * DAY);
    await expect(validate("OWL")).rejects.toMatchObject({ reason: "coupon-expired" });
    await expect(edit({ lastDay: desk.day(-5) })).rejects.toMatchObject(faultIn("lastDay"));
    await expect(edit({ budgetMinor: 100 })).rejects.toMatchObject(faultIn("budgetMinor"));

    const colleague = await openConsole(shop, { displayName: "Ines" });
    await colleague.call(editCoupon, { code: "OWL", lastDay: desk.day(0) });
    await validate("OWL");
    expect(await desk.report("OWL")).toMatchObject({
      note: "Launch",
      uses: { limit: 100 },
      created: { name: "Noor", at: shop.now() - 2 * DAY },
      changed: { name: "Ines", at: shop.now() },
    });
  });

  it("lets a batch grow, but not shrink or allow a second code per traveller", async () => {
    const code = await desk.createBatch();
    await expect(edit({ code, maxUses: 4 })).rejects.toMatchObject(faultIn("maxUses"));
    await expect(edit({ code, maxUses: 5001 })).rejects.toMatchObject(faultIn("maxUses"));
    await expect(edit({ code, perUserLimit: 2 })).rejects.toMatchObject(faultIn("perUserLimit"));
    await edit({ code, maxUses: 8 });
    await desk.call(issueBatchCodes, { code });
    expect(await desk.codesOf(code)).toHaveLength(8);
  });
});
