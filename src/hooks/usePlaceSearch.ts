import { useEffect, useReducer, useState } from "react";
import type { Place, PlaceQuery } from "../../domain/places";
import { toFailure } from "../api/failure";
import { findPlaces } from "../api/places";
import { useServices } from "../services";
import type { Failure, Remote } from "../types/remote";

const SHORTEST_QUERY = 2;
/** The public Photon throttles heavy use, so wait for a pause in the typing. */
const TYPING_PAUSE = 300;

/** Search as you type. Spread the result onto `PlaceSearch`. */
export function usePlaceSearch({ citiesOnly, near }: Omit<PlaceQuery, "text"> = {}) {
  const { photonUrl } = useServices();
  const [text, onChangeText] = useState("");
  const [attempt, refetch] = useReducer((count: number) => count + 1, 0);
  const [answer, setAnswer] = useState<{ to: string; data?: Place[]; error?: Failure }>();
  const query = text.trim();
  const question = `${attempt} ${query}`;
  const { lat, lon } = near ?? {};

  useEffect(() => {
    if (query.length < SHORTEST_QUERY) return;
    const request = new AbortController();
    const near = lat === undefined || lon === undefined ? undefined : { lat, lon };
    const timer = setTimeout(async () => {
      const outcome = await findPlaces(
        photonUrl,
        { text: query, citiesOnly, near },
        request.signal,
      ).then(
        (data) => ({ data }),
        (error: unknown) => ({ error: toFailure(error) }),
      );
      if (!request.signal.aborted) setAnswer({ to: question, ...outcome });
    }, TYPING_PAUSE);
    return () => {
      clearTimeout(timer);
      request.abort();
    };
  }, [photonUrl, query, question, citiesOnly, lat, lon]);

  const results: Remote<Place[]> | null =
    query.length < SHORTEST_QUERY ? null : { ...(answer?.to === question && answer), refetch };
  return { text, onChangeText, results };
}
