import { useEffect, useRef, useState } from "react";
import type { Wish } from "../../../domain/mood/recommendation";
import { offlineFailure, toFailure } from "../../api/failure";
import { askForIdeas } from "../../api/mood";
import type { Exchange } from "../../types/mood";
import { useDestination } from "../account/useDestination";
import { useIsOnline } from "../useIsOnline";

const EARLIER_EXCHANGES_KEPT = 20;

/** The conversation. A new question cancels an unanswered one and takes its place. */
export function useMoodChat() {
  const { lat, lon } = useDestination();
  const isOnline = useIsOnline();
  const [exchanges, setExchanges] = useState<Exchange[]>([]);
  const inFlight = useRef<AbortController>(undefined);
  const asked = useRef(0);

  useEffect(() => () => inFlight.current?.abort(), []);

  async function ask(wish: Wish) {
    inFlight.current?.abort();
    inFlight.current = new AbortController();
    const { signal } = inFlight.current;
    const id = ++asked.current;
    const update = (change: (exchange: Exchange) => Partial<Exchange>) =>
      setExchanges((all) => all.map((one) => (one.id === id ? { ...one, ...change(one) } : one)));

    setExchanges((all) => [
      ...all.filter(({ answer }) => answer).slice(-EARLIER_EXCHANGES_KEPT),
      { id, wish, wordsSoFar: "" },
    ]);
    if (!isOnline) return update(() => ({ failure: offlineFailure() }));

    try {
      const answer = await askForIdeas(
        { ...wish, lat, lon },
        (words) => update(({ wordsSoFar }) => ({ wordsSoFar: wordsSoFar + words })),
        signal,
      );
      update(() => ({ answer }));
    } catch (error) {
      if (signal.aborted) return;
      const failure = toFailure(error);
      update(() => ({ failure }));
    }
  }

  return { earlier: exchanges.slice(0, -1), latest: exchanges.at(-1), ask };
}
