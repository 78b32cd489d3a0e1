import { Refusal } from "../../../domain/refusal";
import { type Instant, MINUTE } from "../../../domain/time";
import type { Backend } from "./backend";
import { groupCommitter } from "./groupCommit";

export interface RateLimit {
  /** Names the counter, at users/{id}/rateLimits/{name}. */
  name: string;
  most: number;
  /** The sliding window, in milliseconds. */
  per: number;
  /** Opens the refusal, which goes on to say how long to wait: "Too many coupon tries." */
  message: string;
}

const commit = groupCommitter<{ counters: Record<string, { spentAt: Instant[]; turns: number }> }>({
  counters: (path) => path,
});

/**
 * Counts one use, or refuses once the limit is reached. An attempt that `isFree` counts nothing
 * but still takes its turn on the counter, so that it can't slip past in a burst of parallel ones.
 */
export async function spend(
  backend: Backend,
  userId: string,
  limit: RateLimit,
  { isFree = false } = {},
): Promise<void> {
  const path = `users/${userId}/rateLimits/${limit.name}`;
  await commit(backend, path, {
    load: (read) => read("counters", path),
    decide({ counters }, now) {
      const { spentAt = [], turns = 0 } = counters[path] ?? {};
      const recent = spentAt.filter((time) => time > now - limit.per);
      if (recent.length >= limit.most) {
        const retryAt = Math.min(...recent) + limit.per;
        const minutes = Math.ceil((retryAt - now) / MINUTE);
        throw new Refusal("rate-limited", `${limit.message} Try again in ${minutes} min.`, {
          retryAt,
        });
      }
      return {
        counters: { [path]: { spentAt: isFree ? recent : [...recent, now], turns: turns + 1 } },
      };
    },
  });
}
