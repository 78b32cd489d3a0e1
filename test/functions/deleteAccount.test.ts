import { conversationIdOf } from "../../domain/messages/conversation";
import { DAY, HOUR, MINUTE } from "../../domain/time";
import { experienceStop } from "../../domain/trips/stops";
import { wishlistItemFor } from "../../domain/trips/wishlist";
import { deleteAccount, finishDeletions } from "../../functions/src/accounts/deleteAccount";
import { becomeHost } from "../../functions/src/accounts/roles";
import { logError } from "../../functions/src/platform/log";
import { addHost, addListing } from "../support/hosting";
import { anAccount } from "../support/models";
import { addAccount, addBooking, addCoupon, addSlot } from "../support/records";
import { openShop } from "../support/shop";
import { tracesOf } from "../support/traces";

jest.mock("../../functions/src/platform/log", () => ({ logError: jest.fn() }));

let shop, removeAllOf, host, traveller, listing, coupon;

beforeEach(async () => {
  removeAllOf = jest.fn();
  shop = openShop({ media: { removeAllOf } });
  host = await addHost(shop);
  traveller = await addAccount(shop, { displayName: "Imogen Wanders" });
  await Promise.all(
    [host, traveller].map(({ id, email }) => shop.auth.createUser({ uid: id, email })),
  );
  listing = await addListing(shop, host, { hostName: host.displayName });
  coupon = await addCoupon(shop, { perUserLimit: 5 });
  await planAndTalk();
});
afterEach(() => shop.close());

function planAndTalk() {
  const thread = conversationIdOf(listing.id, traveller.id);
  const documents = {
    [`users/${traveller.id}/wishlist/${listing.id}`]: wishlistItemFor(listing, traveller.id, 0),
    [`users/${traveller.id}/itineraryItems/kayak`]: experienceStop(listing),
    [`users/${traveller.id}/imports/reel`]: { userId: traveller.id },
    [`users/${host.id}/private/payout`]: { payoutAccountId: "acct_1" },
    [`users/${host.id}/readMarkers/${thread}`]: { id: thread },
    [`conversations/${thread}`]: {
      travellerId: traveller.id,
      travellerName: traveller.displayName,
      hostId: host.id,
      hostName: host.displayName,
    },
    [`conversations/${thread}/messages/1`]: {
      senderId: traveller.id,
      text: `Is it ${host.email}?`,
    },
  };
  return Promise.all(Object.entries(documents).map(([path, data]) => shop.db.doc(path).set(data)));
}

async function holdIn(ahead) {
  const slot = await addSlot(shop, { experienceId: listing.id, startsAt: shop.now() + ahead });
  return shop.hold(traveller, slot, { couponCode: coupon.code, total: 2000 });
}

/** One that has taken place, one past its cancellation deadline, one before it, and one unpaid. */
async function bookFourWays() {
  const paid = [];
  for (const ahead of [HOUR, 12 * HOUR, 3 * DAY]) {
    paid.push(await holdIn(ahead));
    await shop.pay(paid.at(-1));
  }
  shop.advance(2 * HOUR);
  await shop.sweep();
  return [...paid, await holdIn(4 * DAY)];
}

const stored = ({ bookingId }) => shop.read(`bookings/${bookingId}`);
const outcomesOf = (holds) =>
  Promise.all(
    holds.map(async (hold) => [
      (await stored(hold)).status,
      shop.processor.intentOf(hold.paymentIntentId).status,
    ]),
  );

async function expectGone(person) {
  expect(await tracesOf(shop, person)).toEqual([]);
  expect(removeAllOf).toHaveBeenCalledWith(person.id);
  await expect(shop.auth.getUser(person.id)).rejects.toMatchObject({ code: "auth/user-not-found" });
}

test("a traveller leaves no trace, and is refunded as far as the cancellation rule allows", async () => {
  const holds = await bookFourWays();
  expect(await tracesOf(shop, traveller)).toContain(`bookings/${holds[0].bookingId}`);
  await shop.call(deleteAccount, traveller);

  await expectGone(traveller);
  expect(await outcomesOf(holds)).toEqual([
    ["completed", "paid"],
    ["paid", "paid"],
    ["refunded", "refunded"],
    ["cancelled", "cancelled"],
  ]);
  expect(await stored(holds[0])).toMatchObject({ totalMinor: 2000, couponCode: coupon.code });
  expect(await shop.read(`coupons/${coupon.code}`)).toMatchObject({ usedCount: 2 });
  expect(await shop.read(`users/${host.id}/private/payout`)).toBeDefined();

  shop.advance(DAY);
  await shop.sweep();
  expect((await stored(holds[1])).status).toBe("completed");
});

test("a host leaves no trace, and every future guest is refunded and told", async () => {
  const holds = await bookFourWays();
  await shop.call(deleteAccount, host);

  await expectGone(host);
  expect(await outcomesOf(holds)).toEqual([
    ["completed", "paid"],
    ["refunded", "refunded"],
    ["refunded", "refunded"],
    ["cancelled", "cancelled"],
  ]);
  expect(await stored(holds[1])).toMatchObject({
    userId: traveller.id,
    callOffReason: "The host has left Oddjaunt.",
  });
  expect((await shop.db.collection("slots").get()).size).toBe(0);
  expect(await shop.read(`users/${traveller.id}/wishlist/${listing.id}`)).toMatchObject({
    title: listing.title,
  });
});

test("a host's call-off reason is removed from their guests' bookings", async () => {
  await addBooking(shop, {
    hostId: host.id,
    status: "refunded",
    callOffReason: `Write to ${host.email}`,
  });
  await shop.call(deleteAccount, host);
  await expectGone(host);
});

test("a curator's coupons outlive them, unsigned", async () => {
  const curator = await addAccount(shop, { role: "curator", displayName: "Cleo Curates" });
  const { code } = await addCoupon(shop, { createdBy: curator.id, changedBy: curator.id });
  await shop.call(deleteAccount, curator);
  await expectGone(curator);
  expect(await shop.read(`coupons/${code}`)).toMatchObject({ active: true });
});

test("someone who never finished the first run can leave", async () => {
  const newcomer = anAccount({ displayName: "Nova Newcomer" });
  await shop.auth.createUser({ uid: newcomer.id });
  await shop.call(deleteAccount, newcomer);
  await expectGone(newcomer);
});

test.each(["traveller", "host"])(
  "a payment that crosses the %s's deletion is refunded",
  async (who) => {
    const leaver = { traveller, host }[who];
    const hold = await holdIn(2 * DAY);
    const event = shop.charge(hold);
    shop.advance(11 * MINUTE);
    await shop.call(deleteAccount, leaver);
    await shop.deliver(event);

    expect(await outcomesOf([hold])).toEqual([["refunded", "refunded"]]);
    await expectGone(leaver);
  },
);

test("an old sign-in deletes nothing", async () => {
  const signedInAt = shop.now() - 6 * MINUTE;
  await expect(shop.call(deleteAccount, { ...traveller, signedInAt })).rejects.toMatchObject({
    reason: "recent-sign-in-needed",
  });
  expect((await holdIn(DAY)).status).toBe("held");
});

test.each([
  ["the person's retry", (person) => shop.call(deleteAccount, person)],
  ["the server alone", () => finishDeletions(shop)],
])("a deletion that fails half-way closes the account, and %s finishes it", async (_, finish) => {
  const hold = await holdIn(2 * DAY);
  await shop.pay(hold);
  const person = { ...host, signedInAt: shop.now() };
  const outage = new Error("The store is down.");
  removeAllOf.mockRejectedValueOnce(outage);

  await expect(shop.call(deleteAccount, person)).rejects.toThrow("we keep trying");
  expect(logError).toHaveBeenCalledWith(expect.not.stringContaining(host.id), outage);
  await expect(shop.call(becomeHost, person)).rejects.toMatchObject({ reason: "signed-out" });

  shop.advance(30 * MINUTE);
  await finish(person);
  await finish(person);
  await expectGone(host);
  expect((await shop.read(`coupons/${coupon.code}`)).totals.EUR).toMatchObject({
    uses: 0,
    refunds: 1,
  });
});
