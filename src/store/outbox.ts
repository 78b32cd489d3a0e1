import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { randomUUID } from "expo-crypto";
import type { Message, ThreadHeading } from "../../domain/messages/conversation";
import type { OwnWrite } from "../../domain/ownLists";

interface Queued {
  id: string;
  /** What the user would say it is about. Empty for bookkeeping, such as a read marker. */
  subject: string;
  /** How its last try failed. A refused entry stays, out of the way, until retried or dropped. */
  setback?: "unreachable" | "refused";
}

/** Writes that succeed or fail together. */
export interface QueuedEdit extends Queued {
  writes: OwnWrite[];
}

export interface QueuedMessage extends Queued {
  thread: ThreadHeading;
  message: Message;
}

export type OutboxEntry = QueuedEdit | QueuedMessage;

/** What the server hasn't acknowledged yet, oldest first. */
export const outboxSlice = createSlice({
  name: "outbox",
  initialState: [] as OutboxEntry[],
  reducers: {
    editQueued: {
      prepare: (writes: OwnWrite[], subject: string = "") => ({
        payload: { id: randomUUID(), subject, writes },
      }),
      reducer: (outbox, { payload }: PayloadAction<QueuedEdit>) => [...outbox, payload],
    },
    messageQueued(outbox, { payload }: PayloadAction<Pick<QueuedMessage, "thread" | "message">>) {
      outbox.push({ ...payload, id: payload.message.clientId, subject: payload.thread.title });
    },
    entryRemoved: (outbox, { payload: id }: PayloadAction<string>) =>
      outbox.filter((entry) => entry.id !== id),
    entryFailed: (outbox, { payload }: PayloadAction<Pick<Queued, "id" | "setback">>) =>
      outbox.map((entry) => (entry.id === payload.id ? { ...entry, ...payload } : entry)),
    entryRetried: (outbox, { payload: id }: PayloadAction<string>) =>
      outbox.map((entry) => (entry.id === id ? { ...entry, setback: undefined } : entry)),
  },
});

export const { editQueued, messageQueued, entryRemoved, entryFailed, entryRetried } =
  outboxSlice.actions;

export const isRefused = (entry: OutboxEntry) => entry.setback === "refused";
export const isEdit = (entry: OutboxEntry): entry is QueuedEdit => "writes" in entry;
export const isMessage = (entry: OutboxEntry): entry is QueuedMessage => "message" in entry;

/** Whether the user made this entry and would miss it. */
export const isUsersWork = (entry: OutboxEntry) => entry.subject !== "";

export const nextToSend = (outbox: OutboxEntry[]) => outbox.find((entry) => !isRefused(entry));
