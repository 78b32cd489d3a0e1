import { useEffect, useEffectEvent, useReducer, useState } from "react";
import { SECOND } from "../../domain/time";
import { offlineFailure, toFailure } from "../api/failure";
import type { Listener, LiveQuery } from "../api/firestore";
import { useAppDispatch, useAppSelector } from "../store";
import { snapshotArrived, storedResult } from "../store/snapshots";
import type { Failure, Remote } from "../types/remote";
import { useIsOnline } from "./useIsOnline";

const RELISTEN_AFTER = 5 * SECOND;

/** The query's last result on this device, without listening for more. */
export function useStored<Data>(query: LiveQuery<Data> | null): Data | undefined {
  return useAppSelector((state) => (query ? storedResult(state, query) : undefined));
}

/** Follows a query, showing its stored result until the server answers. Null follows nothing. */
export function useLive<Data>(query: LiveQuery<Data> | null): Remote<Data> {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const stored = useStored(query);
  // A full shelf drops its oldest result, which a screen further back may still be showing.
  const [held, setHeld] = useState<{ key: string; data: Data }>();
  const [problem, setProblem] = useState<{ key: string; error: Failure }>();
  const [attempt, refetch] = useReducer((count: number) => count + 1, 0);
  const listen = useEffectEvent((listener: Listener<Data>) => query?.listen(listener));
  const { key, retention } = query ?? {};
  if (key && stored !== undefined && (held?.key !== key || held.data !== stored))
    setHeld({ key, data: stored });

  useEffect(() => {
    if (!key || !retention) return;
    let timer: ReturnType<typeof setTimeout>;
    const stop = listen({
      onData(data) {
        dispatch(snapshotArrived({ key, retention, data }));
        setProblem(undefined);
      },
      onOffline: () => setProblem({ key, error: offlineFailure() }),
      onError(error) {
        setProblem({ key, error: toFailure(error) });
        timer = setTimeout(refetch, RELISTEN_AFTER);
      },
    });
    return () => {
      clearTimeout(timer);
      stop?.();
    };
  }, [dispatch, key, retention, attempt]);

  const data = stored === undefined && held?.key === key ? held?.data : stored;
  const listenError = problem && problem.key === key ? problem.error : undefined;
  return { data, error: isOnline ? listenError : offlineFailure(), refetch };
}
