import * as fc from "fast-check";
import { priceOf } from "../../domain/booking/price";
import { Refusal } from "../../domain/refusal";
import { DAY, MINUTE } from "../../domain/time";
import { audit, auditMoney } from "./audit";
import { aCoupon, anExperience, aSlot } from "./models";

/** A small market in which every limit is near. */
export function openingBooks(now) {
  const byKey = (models) =>
    Object.fromEntries(models.map((model) => [model.id ?? model.code, model]));
  const batchCode = (code) => ({
    code,
    campaignId: "BATCH_A",
    active: true,
    maxUses: 1,
    usedCount: 0,
  });
  return {
    experiences: byKey([
      anExperience({ id: "eur" }),
      anExperience({ id: "jpy", priceMinor: 3333, currency: "JPY" }),
    ]),
    slots: byKey([
      aSlot({ id: "small", experienceId: "eur", capacity: 3, startsAt: now + 3 * DAY }),
      aSlot({ id: "soon", experienceId: "eur", capacity: 5, startsAt: now + 40 * MINUTE }),
      aSlot({ id: "tokyo", experienceId: "jpy", capacity: 6, startsAt: now + 3 * DAY }),
    ]),
    coupons: byKey([
      aCoupon({ code: "TWO", maxUses: 2, perUserLimit: 2 }),
      aCoupon({ code: "FREE", value: 100, maxUses: 2 }),
      aCoupon({ code: "FIRST", firstBookingOnly: true, perUserLimit: 3 }),
      aCoupon({ code: "HELLO", firstBookingOnly: true }),
      aCoupon({
        code: "BUDGET",
        currency: "EUR",
        budgetMinor: 1500,
        maxDiscountMinor: 800,
        perUserLimit: 3,
      }),
      aCoupon({ code: "BATCH_A", maxUses: 2 }),
      batchCode("A1"),
      batchCode("A2"),
    ]),
  };
}

const { experiences, slots, coupons } = openingBooks(0);
const step = (kind, fields, weight) => ({
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
  weight,
});
/** Counts back from the newest, so that most steps land on something that can still change. */
const back = fc.nat(3);

export const marketSteps = (minLength) =>
  fc.array(
    fc.oneof(
      step(
        "hold",
        {
          userId: fc.constantFrom("ana", "ben", "cho"),
          slotId: fc.constantFrom(...Object.keys(slots)),
          guests: fc.integer({ min: 1, max: 2 }),
          couponCode: fc.constantFrom(
            undefined,
            "TWO",
            "FREE",
            "FIRST",
            "HELLO",
            "BUDGET",
            "A1",
            "A2",
          ),
        },
        24,
      ),
      step("pay", { back }, 8),
      step("chargeUnreported", { back }, 6),
      step("deliver", { back }, 8),
      step("cancel", { back }, 6),
      step("wait", { minutes: fc.constantFrom(1, 9, 10) }, 6),
      step("sweep", {}, 3),
      step("callOff", { slotId: fc.constantFrom("small", "tokyo") }, 1),
    ),
    { minLength, maxLength: 2 * minLength },
  );

/** Plays the steps, auditing after each, and the processor's money at the end. */
export async function playMarketDay(market, steps) {
  const holds = [];
  const events = [];
  const recent = (list, { back }) => list.at(-1 - (back % list.length));

  function charge(choice) {
    const hold = recent(holds, choice);
    const isPayable = market.processor.intents.get(hold?.paymentIntentId)?.status === "open";
    return isPayable && events.push(market.charge(hold));
  }

  const actions = {
    async hold({ userId, slotId, guests, couponCode }) {
      const terms = coupons[coupons[couponCode]?.campaignId ?? couponCode];
      const total = priceOf(experiences[slots[slotId].experienceId], guests, terms).totalMinor;
      const user = { id: userId };
      holds.push({
        user,
        ...(await market.hold(user, { id: slotId }, { guests, couponCode, total })),
      });
    },
    chargeUnreported: charge,
    pay: (choice) => charge(choice) && market.deliver(events.at(-1)),
    deliver: (choice) => events.length > 0 && market.deliver(recent(events, choice)),
    cancel: (choice) =>
      holds.length > 0 && market.cancel(recent(holds, choice).user, recent(holds, choice)),
    wait: ({ minutes }) => market.advance(minutes * MINUTE),
    sweep: () => market.sweep(),
    callOff: ({ slotId }) => market.callOff(slotId),
  };

  for (const next of steps) {
    try {
      await actions[next.kind](next);
    } catch (error) {
      if (!(error instanceof Refusal) || error.reason === "busy") throw error;
    }
    audit(await market.books(), market.now());
  }

  for (const event of events) await market.deliver(event);
  await market.sweep();
  const books = await market.books();
  audit(books, market.now());
  auditMoney(books, market.processor);
  return Object.values(books.bookings);
}
