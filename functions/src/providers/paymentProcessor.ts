export interface Charge {
  bookingId: string;
  amountMinor: number;
  currency: string;
}

export interface PaymentEvent extends Charge {
  outcome: "paid" | "failed";
  paymentIntentId: string;
}

/** A card processor, as the server needs it. */
export interface PaymentProcessor {
  openIntent(charge: Charge): Promise<string>;
  cancelIntent(paymentIntentId: string): Promise<void>;
  refund(paymentIntentId: string, idempotencyKey: string): Promise<void>;
  /** Returns null unless the processor really sent this request. */
  verifyEvent(body: Buffer, headers: Record<string, unknown>): PaymentEvent | null;
}
