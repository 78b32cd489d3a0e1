import assert from "node:assert/strict";
import { fromStored } from "../../domain/stored";

const sum = (items, amountOf) => items.reduce((total, item) => total + amountOf(item), 0);
const isSold = ({ status }) => status === "paid" || status === "completed";

/** Everything in the database that `audit` looks at. */
export async function readAllBooks({ db }) {
  const table = async (query, idOf = (found) => found.id) =>
    Object.fromEntries(
      (await query.get()).docs.map((found) => [idOf(found), fromStored(found.data())]),
    );
  const [bookings, slots, coupons, debts, ledgers] = await Promise.all([
    ...["bookings", "slots", "coupons", "processorDebts"].map((name) => table(db.collection(name))),
    table(db.collectionGroup("private"), (found) => found.ref.parent.parent.id),
  ]);
  return { bookings, slots, coupons, debts, ledgers };
}

/** Counts seats, uses and amounts again from the bookings alone, and checks every limit. */
export function audit(books, now) {
  const bookings = Object.values(books.bookings);
  const isLive = (booking) => booking.status === "held" && booking.heldUntil > now;
  const counts = (booking) => isSold(booking) || isLive(booking);
  const assertHolds = (record, own) => {
    const live = Object.entries(record.holds ?? {}).filter(([, hold]) => hold.heldUntil > now);
    assert.equal(
      String(live.map(([id]) => id).sort()),
      String(
        own
          .filter(isLive)
          .map(({ id }) => id)
          .sort(),
      ),
    );
  };

  for (const slot of Object.values(books.slots)) {
    const own = bookings.filter(({ slotId }) => slotId === slot.id);
    const seated = own.filter(
      (booking) => isSold(booking) || (booking.status === "held" && slot.holds[booking.id]),
    );
    assert.equal(
      slot.booked,
      sum(seated, ({ guests }) => guests),
      "booked",
    );
    assert(slot.booked <= slot.capacity, "oversold");
    assertHolds(slot, own);
  }

  for (const coupon of Object.values(books.coupons)) {
    const own = bookings.filter(({ couponCode, campaignId }) =>
      [couponCode, campaignId].includes(coupon.code),
    );
    assert.equal(coupon.usedCount, own.filter(isSold).length, "usedCount");
    assert(own.filter(counts).length <= coupon.maxUses, "maxUses passed");
    assertHolds(coupon, own);
    if (coupon.campaignId) continue;

    assert(
      sum(own.filter(counts), (use) => use.discountMinor) <= (coupon.budgetMinor ?? Infinity),
      "budget passed",
    );
    for (const { userId } of own) {
      const uses = own.filter((use) => use.userId === userId && counts(use));
      assert(uses.length <= coupon.perUserLimit, "perUserLimit passed");
    }
    auditReport(coupon, own);
  }

  for (const [id, ledger] of Object.entries(books.ledgers)) {
    const own = bookings.filter(({ userId }) => userId === id);
    assert.equal(ledger.paidBookings, own.filter(isSold).length, "paidBookings");
    const claims = own.filter(
      (booking) => counts(booking) && books.coupons[booking.campaignId]?.firstBookingOnly,
    );
    assert(claims.length <= 1, "two first bookings");
    assertHolds(ledger, own);
  }
}

function auditReport({ totals = {}, usesByDay = {}, usedCount }, uses) {
  assert.equal(sum(Object.values(usesByDay), Number), usedCount, "usesByDay");
  for (const currency of new Set([...Object.keys(totals), ...uses.map((use) => use.currency)])) {
    const sold = uses.filter((use) => use.currency === currency && isSold(use));
    const refunded = uses.filter((use) => use.currency === currency && use.status === "refunded");
    const expected = {
      uses: sold.length,
      salesMinor: sum(sold, (use) => use.totalMinor),
      discountsMinor: sum(sold, (use) => use.discountMinor),
      refunds: refunded.length,
      refundedMinor: sum(refunded, (use) => use.totalMinor),
    };
    for (const [name, value] of Object.entries(expected))
      assert.equal(totals[currency]?.[name] ?? 0, value, name);
  }
}

/** Once events are delivered and a sweep has run, the processor keeps money for sold seats alone. */
export function auditMoney(books, processor) {
  assert.equal(Object.keys(books.debts).length, 0, "calls still owed");
  const kept = [...processor.intents.values()].filter(({ status }) => status === "paid");
  const charged = Object.values(books.bookings).filter(
    (booking) => isSold(booking) && booking.totalMinor > 0,
  );
  assert.equal(
    String(
      kept.map(({ bookingId, amountMinor, currency }) => [bookingId, amountMinor, currency]).sort(),
    ),
    String(charged.map(({ id, totalMinor, currency }) => [id, totalMinor, currency]).sort()),
  );
  for (const { id, status, paymentIntentId } of Object.values(books.bookings)) {
    if (status !== "held")
      assert.notEqual(
        processor.intents.get(paymentIntentId)?.status,
        "open",
        `${id} can still be paid`,
      );
  }
}

export async function auditShop(shop) {
  const books = await readAllBooks(shop);
  audit(books, shop.now());
  auditMoney(books, shop.processor);
}
