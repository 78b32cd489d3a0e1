import { useOfflineSync } from "../hooks/outbox/useOfflineSync";

/** A component of its own, so that what it follows never re-renders the navigator. */
export function OfflineSync(): null {
  useOfflineSync();
  return null;
}
