import { onRequest } from "firebase-functions/https";
import { onSchedule } from "firebase-functions/scheduler";
import type { Backend } from "../platform/backend";
import { callables } from "../platform/callables";
import { createBooking } from "./createBooking";
import { cancelBooking, resumePayment } from "./ownBooking";
import { handlePaymentEvent } from "./paymentEvents";
import { sweep } from "./sweep";
import { validateCoupon } from "./validateCoupon";

export function bookingFunctions(backend: Backend) {
  return {
    ...callables(backend, [createBooking, resumePayment, cancelBooking, validateCoupon]),
    paymentEvents: onRequest(async ({ rawBody = Buffer.of(), headers }, response) => {
      response.sendStatus((await handlePaymentEvent(backend, rawBody, headers)) ? 200 : 400);
    }),
    sweepBookings: onSchedule({ schedule: "every 1 minutes", timeoutSeconds: 300 }, () =>
      sweep(backend),
    ),
  };
}
