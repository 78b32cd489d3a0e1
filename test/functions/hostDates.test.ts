import { DAY, MINUTE, shiftDay, wallClock } from "../../domain/time";
import { addSlots } from "../../functions/src/catalogue/addSlots";
import { callOffSlot, deleteSlot, resizeSlot } from "../../functions/src/catalogue/changeSlot";
import { listGuests } from "../../functions/src/catalogue/listGuests";
import { proposeTimeZone } from "../../functions/src/catalogue/proposeTimeZone";
import { slots } from "../../functions/src/platform/collections";
import { addHost, addListing } from "../support/hosting";
import { addAccount, addBooking, addCoupon, addSlot } from "../support/records";
import { openShop } from "../support/shop";

let shop, host, listing, slot, slotId;

beforeEach(async () => {
  shop = openShop();
  host = await addHost(shop);
  listing = await addListing(shop, host);
  slot = await addSlot(shop, { experienceId: listing.id, capacity: 6 });
  slotId = slot.id;
});
afterEach(() => shop.close());

const asHost = (endpoint, data = {}) => shop.call(endpoint, host, { slotId, ...data });
const storedSlot = () => shop.read(`slots/${slotId}`);
const holdFor = async (displayName, order?) =>
  shop.hold(await addAccount(shop, { displayName }), slot, order);
const plan = (fields = {}) => ({
  experienceId: listing.id,
  day: shiftDay(wallClock(shop.now(), listing.timeZone).day, 3),
  time: "21:00",
  capacity: 8,
  weeks: 3,
  ...fields,
});

test("a time zone is proposed from the meeting point", async () => {
  expect(await asHost(proposeTimeZone, { lat: 35.66, lon: 139.7 })).toEqual({
    timeZone: "Asia/Tokyo",
  });
});

test("weekly dates are added once, however often the host taps", async () => {
  const taps = await Promise.all([asHost(addSlots, plan()), asHost(addSlots, plan())]);
  expect(taps.map(({ added }) => added).sort()).toEqual([0, 3]);
  expect(await asHost(addSlots, plan({ weeks: 4 }))).toEqual({ added: 1 });

  const added = await slots(shop.db).where("capacity", "==", 8).get();
  const times = added.docs.map((each) => wallClock(each.data().startsAt, listing.timeZone).time);
  expect(times).toEqual(Array(4).fill("21:00"));
});

test("a listing has at most 120 upcoming dates", async () => {
  for (const time of ["10:00", "12:00", "14:00", "16:00"])
    await asHost(addSlots, plan({ time, weeks: 26 }));
  await expect(asHost(addSlots, plan({ weeks: 16 }))).rejects.toThrow("this one has 105");
  expect(await asHost(addSlots, plan({ weeks: 15 }))).toEqual({ added: 15 });
});

test.each([
  { day: "2020-01-01" },
  { day: "2030-02-30" },
  { time: "24:00" },
  { capacity: 0 },
  { capacity: 1.5 },
  { weeks: 27 },
])("dates with %j are refused", (fields) =>
  expect(asHost(addSlots, plan(fields))).rejects.toMatchObject({ reason: "invalid-input" }),
);

test("nobody but the listing's host touches its dates or sees its guests", async () => {
  const others = [
    await addHost(shop),
    await addAccount(shop),
    await addAccount(shop, { role: "curator" }),
  ];
  const data = { ...plan(), slotId, reason: "Rain" };
  for (const endpoint of [addSlots, resizeSlot, deleteSlot, callOffSlot, listGuests]) {
    for (const other of others) {
      await expect(shop.call(endpoint, other, data)).rejects.toMatchObject({ reason: "forbidden" });
    }
  }
  expect(await storedSlot()).toEqual(slot);
});

test("capacity never goes below the seats taken, which a lapsed hold no longer is", async () => {
  await shop.pay(await holdFor("Ana", { guests: 2 }));
  await holdFor("Bo", { guests: 3 });
  await expect(asHost(resizeSlot, { capacity: 4 })).rejects.toThrow("5 seats are already");

  shop.advance(10 * MINUTE);
  await asHost(resizeSlot, { capacity: 2 });
  expect(await storedSlot()).toMatchObject({ capacity: 2, booked: 2 });
});

test("a date can't be deleted under a live hold, but can once it lapses", async () => {
  await holdFor("Ana");
  await expect(asHost(deleteSlot)).rejects.toMatchObject({ reason: "conflict" });
  shop.advance(10 * MINUTE);
  await asHost(deleteSlot);
  expect(await storedSlot()).toBeUndefined();
});

test("a date with a paid booking can't be deleted", async () => {
  await shop.pay(await holdFor("Ana"));
  shop.advance(DAY);
  await expect(asHost(deleteSlot)).rejects.toThrow("Call it off");
});

test.each([
  ["deleting", deleteSlot],
  ["shrinking", resizeSlot],
])("when %s a date races a hold, exactly one wins", async (_, endpoint) => {
  const traveller = await addAccount(shop);
  const outcomes = await Promise.allSettled([
    asHost(endpoint, { capacity: 1 }),
    shop.hold(traveller, slot, { guests: 2 }),
  ]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
});

test("calling off refunds past the deadline, returns coupon uses, voids holds and says why", async () => {
  shop.advance(1.5 * DAY);
  const { code } = await addCoupon(shop);
  const paid = await holdFor("Ana", { couponCode: code, total: 2000 });
  await shop.pay(paid);
  const held = await holdFor("Bo", { couponCode: code, total: 2000 });

  await asHost(callOffSlot, { reason: " Gale warning " });
  await asHost(callOffSlot, { reason: "Tapped again" });

  const callOffReason = "Gale warning";
  expect(await shop.read(`bookings/${paid.bookingId}`)).toMatchObject({
    status: "refunded",
    callOffReason,
  });
  expect(await shop.read(`bookings/${held.bookingId}`)).toMatchObject({
    status: "cancelled",
    callOffReason,
  });
  expect([...shop.processor.intents.values()].map(({ status }) => status)).toEqual([
    "refunded",
    "cancelled",
  ]);
  const { usedCount, holds } = await shop.read(`coupons/${code}`);
  expect({ usedCount, holds }).toEqual({ usedCount: 0, holds: {} });
  expect(await storedSlot()).toMatchObject({ booked: 0, callOffReason });
  await expect(holdFor("Cy")).rejects.toMatchObject({ reason: "unavailable" });
});

test("calling off needs a reason and a date that hasn't started", async () => {
  await expect(asHost(callOffSlot, { reason: " " })).rejects.toThrow("Tell your guests why");
  shop.advance(3 * DAY);
  await expect(asHost(callOffSlot, { reason: "Rain" })).rejects.toThrow("already started");
});

test("the guest list gives name, guests, status and reference, and nothing else", async () => {
  await holdFor("Lapsed Lu");
  shop.advance(10 * MINUTE);
  await shop.pay(await holdFor("Bo", { guests: 2 }));
  await holdFor("Ana");

  const reference = expect.stringMatching(/^\w{4}-\w{4}$/);
  expect(await asHost(listGuests)).toEqual({
    items: [
      { name: "Ana", guests: 1, status: "held", reference },
      { name: "Bo", guests: 2, status: "paid", reference },
    ],
  });
});

test("a long guest list comes in pages that miss no namesake", async () => {
  const references = Array.from({ length: 30 }, (_, index) => `REF-${100 + index}`);
  await Promise.all(references.map((reference) => addBooking(shop, { slotId, reference })));

  const first = await asHost(listGuests);
  const last = await asHost(listGuests, { after: first.next });
  expect([...first.items, ...last.items].map(({ reference }) => reference)).toEqual(references);
  expect(last.next).toBeUndefined();
});
