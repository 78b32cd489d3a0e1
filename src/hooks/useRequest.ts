import type { SerializedError } from "@reduxjs/toolkit";
import { useEffect, useEffectEvent } from "react";
import type { Failure, Remote } from "../types/remote";
import { useIsOnline } from "./useIsOnline";

interface QueryResult<Data> {
  currentData?: Data;
  error?: Failure | SerializedError;
  isFetching: boolean;
  refetch(): unknown;
}

/** Shapes an RTK Query result like `useLive`'s, and retries a failed one on reconnecting. */
export function useRequest<Data>({
  currentData,
  error,
  isFetching,
  refetch,
}: QueryResult<Data>): Remote<Data> {
  const isOnline = useIsOnline();
  const retryIfFailed = useEffectEvent(() => error && refetch());
  useEffect(() => {
    if (isOnline) retryIfFailed();
  }, [isOnline]);

  // The base query turns everything thrown into a Failure.
  return {
    data: currentData,
    error: isFetching ? undefined : (error as Failure | undefined),
    refetch,
  };
}
