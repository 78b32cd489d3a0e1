import * as fc from "fast-check";
import { PAYING_CARD } from "../../dev/standIns/payments/cards";
import { simulatedProcessor } from "../../dev/standIns/payments/processor";
import { placeHold } from "../../domain/booking/placeHold";
import { attachIntent, callOff, cancel, catchUp, receive } from "../../domain/booking/transitions";
import { marketSteps, openingBooks, playMarketDay } from "../support/marketDay";

/** The pure transitions with no database, which is fast enough for hundreds of runs. */
function marketInMemory() {
  const processor = simulatedProcessor();
  let now = Date.now();
  let books = { ...openingBooks(now), bookings: {}, ledgers: {}, debts: {} };

  async function apply(transition, bookingIds) {
    for (const id of bookingIds) books = transition(books, id, now);
    for (const { kind, paymentIntentId } of Object.values(books.debts))
      await processor[kind](paymentIntentId);
    books = { ...books, debts: {} };
  }

  return {
    processor,
    now: () => now,
    books: () => books,
    advance: (milliseconds) => (now += milliseconds),
    async hold(user, slot, { total, ...order }) {
      const bookingId = `booking${Object.keys(books.bookings).length}`;
      books = placeHold(
        books,
        { ...order, bookingId, userId: user.id, slotId: slot.id, expectedTotalMinor: total },
        now,
      );
      if (total === 0) return { bookingId };
      const paymentIntentId = await processor.openIntent({
        bookingId,
        amountMinor: total,
        currency: books.bookings[bookingId].currency,
      });
      await apply(attachIntent(paymentIntentId), [bookingId]);
      return { bookingId, paymentIntentId };
    },
    charge: (hold) => processor.confirm(hold.paymentIntentId, PAYING_CARD),
    deliver: (event) => apply(receive(event), [event.bookingId]),
    cancel: (_, hold) => apply(cancel, [hold.bookingId]),
    sweep: () => apply(catchUp, Object.keys(books.bookings)),
    callOff(slotId) {
      books = {
        ...books,
        slots: { ...books.slots, [slotId]: { ...books.slots[slotId], callOffReason: "Storm" } },
      };
      return apply(
        callOff("Storm"),
        Object.keys(books.bookings).filter((id) => books.bookings[id].slotId === slotId),
      );
    },
  };
}

test("seats, coupon limits, reports and money balance in any order of events", async () => {
  const endings = new Set();
  await fc.assert(
    fc.asyncProperty(marketSteps(30), async (steps) => {
      for (const { status, paidAt, heldUntil } of await playMarketDay(marketInMemory(), steps)) {
        endings.add(status);
        if (paidAt >= heldUntil) endings.add("paid late");
        if (status === "refunded" && !paidAt) endings.add("payment sent back");
      }
    }),
    { seed: 2027, numRuns: 400 },
  );
  expect([...endings].sort()).toEqual([
    "cancelled",
    "completed",
    "expired",
    "held",
    "paid",
    "paid late",
    "payment sent back",
    "refunded",
  ]);
});
