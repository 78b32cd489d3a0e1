import { withMessages } from "../../domain/messages/conversation";
import { withWrites } from "../../domain/ownLists";
import { isFinalRefusal, type LiveQuery } from "../api/firestore";
import { liveMessages, postMessage } from "../api/messages";
import { commitEdit, liveOwnList } from "../api/ownLists";
import type { AppDispatch } from ".";
import {
  entryFailed,
  entryRemoved,
  isMessage,
  isUsersWork,
  nextToSend,
  type OutboxEntry,
} from "./outbox";
import type { AppState } from "./reducer";
import { snapshotArrived, storedResult } from "./snapshots";

/** Sends the outbox in order, until it is empty or the server is out of reach. Run one at a time. */
export function replayOutbox(userId: string, onRefused: (entry: OutboxEntry) => void) {
  return async (dispatch: AppDispatch, getState: () => AppState): Promise<void> => {
    const isSameUser = () => getState().session.userId === userId;

    // The listener's copy may come late, or not before the signal goes again.
    function amendStored<Item>(query: LiveQuery<Item[]>, amend: (stored: Item[]) => Item[]) {
      if (!isSameUser()) return;
      const data = amend(storedResult(getState(), query) ?? []);
      dispatch(snapshotArrived({ key: query.key, retention: query.retention, data }));
    }

    async function send(entry: OutboxEntry) {
      if (isMessage(entry)) {
        await postMessage(entry.thread, entry.message);
        amendStored(liveMessages(entry.thread.id), (stored) =>
          withMessages(stored, [entry.message]),
        );
      } else if (await commitEdit(userId, entry.id, entry.writes)) {
        for (const list of new Set(entry.writes.map((write) => write.list)))
          amendStored(liveOwnList(userId, list), (stored) =>
            withWrites(list, stored, entry.writes),
          );
      }
    }

    while (isSameUser()) {
      const entry = nextToSend(getState().outbox);
      if (!entry) return;
      try {
        await send(entry);
        dispatch(entryRemoved(entry.id));
      } catch (error) {
        if (!isFinalRefusal(error)) {
          dispatch(entryFailed({ id: entry.id, setback: "unreachable" }));
          return;
        }
        console.warn("The server refused an outbox entry.", error);
        dispatch(entryFailed({ id: entry.id, setback: "refused" }));
        if (!isUsersWork(entry)) dispatch(entryRemoved(entry.id));
        else if (isSameUser()) onRefused(entry);
      }
    }
  };
}
