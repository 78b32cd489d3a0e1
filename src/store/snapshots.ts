import { createAction, type Reducer } from "@reduxjs/toolkit";
import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";
import type { LiveQuery, Retention } from "../api/firestore";

export const snapshotArrived = createAction<{ key: string; retention: Retention; data: unknown }>(
  "snapshots/arrived",
);

/** The last result of each live query, oldest first. Past `capacity`, the oldest is dropped. */
function shelf(retention: Retention, capacity: number): Reducer<Record<string, unknown>> {
  return (results = {}, action) => {
    if (!snapshotArrived.match(action) || action.payload.retention !== retention) return results;
    const { [action.payload.key]: previous, ...others } = results;
    const data: unknown = copyWithStructuralSharing(previous, action.payload.data);
    if (data === previous) return results;
    return Object.fromEntries(
      [...Object.entries(others), [action.payload.key, data]].slice(-capacity),
    );
  };
}

/** `recent` and `always` are persisted, and so open without a connection. */
export const snapshotShelves = {
  memory: shelf("memory", 60),
  recent: shelf("recent", 20),
  always: shelf("always", Infinity),
};

export function storedResult<Data>(
  shelves: Record<Retention, Record<string, unknown>>,
  { retention, key }: LiveQuery<Data>,
): Data | undefined {
  return shelves[retention][key] as Data | undefined;
}
