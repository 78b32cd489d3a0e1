import type { RefusalFacts, RefusalReason } from "../../domain/refusal";

/** Why something didn't work, with a message that is ready to show. */
export interface Failure {
  reason: RefusalReason | "offline" | "unexpected";
  message: string;
  facts: RefusalFacts;
}

/** Data from the server. With neither `data` nor `error`, it is still loading. */
export interface Remote<Data> {
  data?: Data;
  error?: Failure;
  refetch(): unknown;
}
