import { useRef, useState } from "react";
import { offlineFailure, toFailure } from "../api/failure";
import type { Failure } from "../types/remote";
import { useIsOnline } from "./useIsOnline";

interface ActionOptions {
  onFailure?(failure: Failure): void;
  worksOffline?: boolean;
}

/** Runs what a button does, one run at a time, and keeps its failure for the screen to show. */
export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
  { onFailure, worksOffline }: ActionOptions = {},
) {
  const isOnline = useIsOnline();
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<Failure>();
  // A second tap can arrive before the render that disables the button.
  const isRunning = useRef(false);

  function fail(reason: Failure) {
    setFailure(reason);
    onFailure?.(reason);
  }

  async function run(...args: Args): Promise<void> {
    if (isRunning.current) return;
    if (!isOnline && !worksOffline) return fail(offlineFailure());
    isRunning.current = true;
    setIsBusy(true);
    setFailure(undefined);
    try {
      await perform(...args);
    } catch (error) {
      fail(toFailure(error));
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return { run, isBusy, failure, reset: () => setFailure(undefined) };
}
