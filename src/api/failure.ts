import { FirebaseError } from "firebase/app";
import { FunctionsError } from "firebase/functions";
import {
  Refusal,
  REFUSAL_MESSAGES,
  type RefusalFacts,
  type RefusalReason,
} from "../../domain/refusal";
import { i18n } from "../i18n";
import type { Failure } from "../types/remote";

const OFFLINE_CODES = [
  "unavailable",
  "auth/network-request-failed",
  "functions/unavailable",
  "functions/deadline-exceeded",
];

/** The SDK ends a callable's message with the HTTP status, which is 0 when nothing answered. */
const HTTP_STATUS_SUFFIX = / \[\d+\]$/;

export function offlineFailure(): Failure {
  return { reason: "offline", message: i18n.t("common.offline"), facts: {} };
}

/** Turns anything thrown into something to show. */
export function toFailure(error: unknown): Failure {
  const refusal = asRefusal(error);
  if (refusal) {
    const { reason, message, facts } = refusal;
    const isStock = message === REFUSAL_MESSAGES[reason];
    return {
      reason,
      facts,
      message: isStock ? i18n.t(`refusals.${reason}`) : String(facts.problem ?? message),
    };
  }
  if (isUnreachable(error)) return offlineFailure();
  console.error(error);
  return { reason: "unexpected", message: i18n.t("common.unexpected"), facts: {} };
}

export function asRefusal(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error instanceof FunctionsError && error.details) {
    const { reason, ...facts } = error.details as RefusalFacts & { reason: RefusalReason };
    return new Refusal(reason, error.message.replace(HTTP_STATUS_SUFFIX, ""), facts);
  }
  if (!(error instanceof FirebaseError)) return undefined;
  if (error.code === "functions/unauthenticated") return new Refusal("signed-out");
  return error.code === "permission-denied" ? new Refusal("forbidden") : undefined;
}

function isUnreachable(error: unknown): boolean {
  if (!(error instanceof FirebaseError)) return false;
  return OFFLINE_CODES.includes(error.code) || error.message.endsWith(" [0]");
}
