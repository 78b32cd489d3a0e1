import { isMessage, isRefused, type QueuedMessage } from "../../store/outbox";
import type { Delivery } from "../../types/messages";
import { useOutbox } from "../outbox/useOutbox";

/** The messages in the outbox, oldest first. */
export function useUnsent(): (QueuedMessage & { delivery: Delivery })[] {
  const { entries, isCutOff } = useOutbox();
  const queued = isCutOff ? "waiting" : "sending";
  return entries
    .filter(isMessage)
    .map((entry) => ({ ...entry, delivery: isRefused(entry) ? "failed" : queued }));
}
