import { randomUUID } from "node:crypto";

/**
 * What the booking rules rely on from a `PaymentProcessor`. `sandbox()` gives:
 * - `processor`: the adapter, on the provider's test mode
 * - `pay(intentId)` and `decline(intentId)`: try a card, and resolve to the `{ body, headers }`
 *   that the provider posts about it; `pay` rejects if the intent can't be paid
 * - `kept(intentId)`: the minor units that the provider now holds for the intent
 */
export function describePaymentProcessor(name, sandbox) {
  async function opened(amountMinor = 4000, currency = "EUR") {
    const charge = { bookingId: randomUUID(), amountMinor, currency };
    return { ...sandbox(), charge, id: await sandbox().processor.openIntent(charge) };
  }

  describe(`${name} as a payment processor`, () => {
    test("opens one intent for a booking, however often it is asked", async () => {
      const { processor, charge, id } = await opened();
      expect(await processor.openIntent(charge)).toBe(id);
      expect((await opened()).id).not.toBe(id);
    });

    test.each([
      [4000, "EUR"],
      [8500, "JPY"],
    ])("reports a payment of %d %s as it was asked for", async (amountMinor, currency) => {
      const { processor, pay, kept, charge, id } = await opened(amountMinor, currency);
      const { body, headers } = await pay(id);
      expect(processor.verifyEvent(body, headers)).toEqual({
        ...charge,
        paymentIntentId: id,
        outcome: "paid",
      });
      expect(await kept(id)).toBe(amountMinor);
    });

    test("reports a decline, and takes another card afterwards", async () => {
      const { processor, pay, decline, kept, id } = await opened();
      const { body, headers } = await decline(id);
      expect(processor.verifyEvent(body, headers)).toMatchObject({ outcome: "failed" });
      await pay(id);
      expect(await kept(id)).toBe(4000);
    });

    test("verifies no altered or unsigned event", async () => {
      const { processor, pay, id } = await opened();
      const { body, headers } = await pay(id);
      expect(processor.verifyEvent(Buffer.concat([body, Buffer.from(" ")]), headers)).toBeNull();
      expect(processor.verifyEvent(body, {})).toBeNull();
    });

    test("takes no payment on a cancelled intent, and can cancel it again", async () => {
      const { processor, pay, kept, id } = await opened();
      await processor.cancelIntent(id);
      await processor.cancelIntent(id);
      await expect(pay(id)).rejects.toThrow();
      expect(await kept(id)).toBe(0);
    });

    test("keeps a payment that a cancellation crossed", async () => {
      const { processor, pay, kept, id } = await opened();
      await pay(id);
      await processor.cancelIntent(id);
      expect(await kept(id)).toBe(4000);
    });

    test("refunds in full, and once for one key", async () => {
      const { processor, pay, kept, id } = await opened();
      await pay(id);
      await processor.refund(id, `refund-${id}`);
      await processor.refund(id, `refund-${id}`);
      expect(await kept(id)).toBe(0);
    });
  });
}
