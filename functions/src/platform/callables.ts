import { type FunctionsErrorCode, HttpsError, onCall } from "firebase-functions/https";
import { withoutBlanks } from "../../../domain/contract";
import { Refusal, type RefusalReason } from "../../../domain/refusal";
import type { Backend } from "./backend";
import type { Endpoint } from "./endpoint";

const ERROR_CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  "signed-out": "unauthenticated",
  forbidden: "permission-denied",
  "invalid-input": "invalid-argument",
  "unsupported-link": "invalid-argument",
  "not-found": "not-found",
  "rate-limited": "resource-exhausted",
  busy: "aborted",
};

/** Publishes endpoints as callable functions, each under its contract's name. */
export function callables(backend: Backend, endpoints: Endpoint[]) {
  return Object.fromEntries(endpoints.map((served) => [served.name, toCallable(backend, served)]));
}

function toCallable(backend: Backend, served: Endpoint) {
  const { timeoutSeconds = 60 } = served.options;
  return onCall({ timeoutSeconds }, async ({ auth, data }, stream) => {
    try {
      return withoutBlanks(await served.run(backend, { auth, data, stream }));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { reason, message, facts } = error;
      throw new HttpsError(ERROR_CODES[reason] ?? "failed-precondition", message, {
        ...facts,
        reason,
      });
    }
  });
}
