import { useAppDispatch, useAppSelector } from "../../store";
import { entryRemoved, entryRetried } from "../../store/outbox";
import { useIsOnline } from "../useIsOnline";

/** What hasn't been sent, and what the user can do about a refused entry. */
export function useOutbox() {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const entries = useAppSelector((state) => state.outbox);
  return {
    entries,
    isCutOff: !isOnline || entries.some(({ setback }) => setback === "unreachable"),
    retry: (id: string) => void dispatch(entryRetried(id)),
    discard: (id: string) => void dispatch(entryRemoved(id)),
  };
}
