import type {
  Charge,
  PaymentEvent,
  PaymentProcessor,
} from "../../../functions/src/providers/paymentProcessor";
import { PAYING_CARD } from "./cards";
import { verifyEvent } from "./signature";

export interface Intent extends Charge {
  status: "open" | "paid" | "cancelled" | "refunded";
}

/** Express answers with the error's `status`. */
const refusal = (status: number, message: string) => Object.assign(new Error(message), { status });

/** A card processor's books. It knows nothing of seats or coupons. */
export function simulatedProcessor(intents = new Map<string, Intent>()) {
  function intentOf(id: string): Intent {
    const intent = intents.get(id);
    if (!intent) throw refusal(404, "No such payment.");
    return intent;
  }

  const forServer: PaymentProcessor = {
    verifyEvent,
    async openIntent({ bookingId, amountMinor, currency }) {
      const id = `pi_${bookingId}`;
      if (!intents.has(id)) intents.set(id, { bookingId, amountMinor, currency, status: "open" });
      return id;
    },
    async cancelIntent(id) {
      const intent = intentOf(id);
      if (intent.status === "open") intent.status = "cancelled";
    },
    async refund(id) {
      const intent = intentOf(id);
      if (intent.status === "open" || intent.status === "cancelled")
        throw refusal(409, "Nothing was paid.");
      intent.status = "refunded";
    },
  };

  /** Charges a card, and returns the event that the server must be told. */
  function confirm(paymentIntentId: string, card: string): PaymentEvent {
    const { status, ...charge } = intentOf(paymentIntentId);
    if (status === "cancelled" || status === "refunded")
      throw refusal(409, `This payment was ${status}.`);
    const isPaid = status === "paid" || card.replace(/[\s-]/g, "") === PAYING_CARD;
    if (isPaid) intentOf(paymentIntentId).status = "paid";
    return { ...charge, paymentIntentId, outcome: isPaid ? "paid" : "failed" };
  }

  return { ...forServer, intents, intentOf, confirm };
}
