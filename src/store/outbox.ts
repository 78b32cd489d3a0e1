import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { randomUUID } from "expo-crypto";
import type { Message, ThreadHeading } from "../../domain/messages/conversation";
import type { OwnWrite } from "../../domain/ownLists";

interface Queued {
  id: string;
  /** The server said no. It stays, out of the queue's way, until the user retries or drops it. */
  isRefused?: boolean;
}

/** Writes that succeed or fail together. */
export interface QueuedEdit extends Queued {
  /** What the user would call the thing changed. Bookkeeping, such as a read marker, has none. */
  subject?: string;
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
      prepare: (writes: OwnWrite[], subject?: string) => ({
        payload: { id: randomUUID(), subject, writes },
      }),
      reducer: (outbox, { payload }: PayloadAction<QueuedEdit>) => [...outbox, payload],
    },
    messageQueued(outbox, { payload }: PayloadAction<Omit<QueuedMessage, "id">>) {
      outbox.push({ ...payload, id: payload.message.clientId });
    },
    entryRemoved: (outbox, { payload: id }: PayloadAction<string>) =>
      outbox.filter((entry) => entry.id !== id),
    entryRefused: (outbox, { payload: id }: PayloadAction<string>) =>
      outbox.map((entry) => (entry.id === id ? { ...entry, isRefused: true } : entry)),
    entryRetried: (outbox, { payload: id }: PayloadAction<string>) =>
      outbox.map((entry) => (entry.id === id ? { ...entry, isRefused: false } : entry)),
  },
});

export const { editQueued, messageQueued, entryRemoved, entryRefused, entryRetried } =
  outboxSlice.actions;

export const isEdit = (entry: OutboxEntry): entry is QueuedEdit => "writes" in entry;
export const isMessage = (entry: OutboxEntry): entry is QueuedMessage => "message" in entry;

/** Whether the user made this entry and would miss it. */
export const isUsersWork = (entry: OutboxEntry) => isMessage(entry) || entry.subject !== undefined;
