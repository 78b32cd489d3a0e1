import axios from "axios";
import { SECOND } from "../../../domain/time";
import type { PaymentProcessor } from "../../../functions/src/providers/paymentProcessor";
import { verifyEvent } from "./signature";

/** The server's adapter for the stand-in processor. */
export function standInProcessor(baseURL: string): PaymentProcessor {
  const http = axios.create({ baseURL, timeout: 10 * SECOND });
  return {
    verifyEvent,
    openIntent: async (charge) => (await http.post<{ id: string }>("/", charge)).data.id,
    cancelIntent: async (id) => void (await http.post(`/${id}/cancel`)),
    refund: async (id, idempotencyKey) =>
      void (await http.post(`/${id}/refund`, { idempotencyKey })),
  };
}
