import { createHmac } from "node:crypto";
import type {
  PaymentEvent,
  PaymentProcessor,
} from "../../../functions/src/providers/paymentProcessor";

const SECRET = "stand-in-processor";
const HEADER = "x-processor-signature";

const signatureOf = (body: Buffer) => createHmac("sha256", SECRET).update(body).digest("hex");

export function signEvent(event: PaymentEvent) {
  const body = Buffer.from(JSON.stringify(event));
  return { body, headers: { "content-type": "application/json", [HEADER]: signatureOf(body) } };
}

export const verifyEvent: PaymentProcessor["verifyEvent"] = (body, headers) =>
  headers[HEADER] === signatureOf(body) ? JSON.parse(body.toString()) : null;
