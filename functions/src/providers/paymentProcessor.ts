import type { IncomingHttpHeaders } from "node:http";

export interface Charge {
  bookingId: string;
  amountMinor: number;
  currency: string;
}

export interface PaymentEvent extends Charge {
  outcome: "paid" | "failed";
  paymentIntentId: string;
}

/** A card processor, as the server needs it. test/contracts/ checks an adapter against this. */
export interface PaymentProcessor {
  /** Returns the intent's id, and the same id when asked again for the same booking. */
  openIntent(charge: Charge): Promise<string>;
  /** Stops an unpaid intent from being paid. Succeeds, changing nothing, on any other. */
  cancelIntent(paymentIntentId: string): Promise<void>;
  /** Returns the whole payment, once however often it is called with the same key. */
  refund(paymentIntentId: string, idempotencyKey: string): Promise<void>;
  /** Returns null unless the processor really sent this request. */
  verifyEvent(body: Buffer, headers: IncomingHttpHeaders): PaymentEvent | null;
}
