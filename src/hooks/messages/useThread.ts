import { useIsFocused } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useEffect, useEffectEvent } from "react";
import {
  headingOf,
  messageKey,
  readUntilIn,
  type ThreadHeading,
  withMessages,
} from "../../../domain/messages/conversation";
import type { Instant } from "../../../domain/time";
import { liveMessages } from "../../api/messages";
import { useAppDispatch, useAppSelector } from "../../store";
import { editQueued, messageQueued } from "../../store/outbox";
import { selectOwn } from "../../store/ownLists";
import type { ShownMessage } from "../../types/messages";
import type { Paged } from "../../types/paged";
import { useAccount } from "../account/useAccount";
import { useIsForeground } from "../useIsForeground";
import { useNow } from "../useNow";
import { useLivePages } from "../useLivePages";
import { useUnsent } from "./useUnsent";

/** A thread's messages, newest first and with the unsent ones, which it marks as read. */
export function useThread(thread: ThreadHeading) {
  const dispatch = useAppDispatch();
  const userId = useAccount().id;
  const now = useNow();
  const known = useLivePages((size) => liveMessages(thread.id, size));
  const unsent = useUnsent().filter((entry) => entry.thread.id === thread.id);
  useMarkRead(thread.id, known.data?.find(({ senderId }) => senderId !== userId)?.sentAt);

  const deliveries = new Map(unsent.map((entry) => [messageKey(entry.message), entry.delivery]));
  const shown = withMessages(
    known.data ?? [],
    unsent.map(({ message }) => message),
  ).map((message) => ({ ...message, delivery: deliveries.get(messageKey(message)) }));
  const messages: Paged<ShownMessage> = {
    ...known,
    data: known.data || shown.length > 0 ? shown : undefined,
  };

  function send(text: string) {
    const message = { clientId: randomUUID(), senderId: userId, text, sentAt: now };
    dispatch(messageQueued({ thread: headingOf(thread), message }));
  }

  return { messages, send };
}

function useMarkRead(id: string, newestReceivedAt: Instant | undefined): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isInView = useIsForeground() && isFocused;
  const marked = useAppSelector((state) => readUntilIn(selectOwn.readMarkers(state), id));

  const markUntil = useEffectEvent((readUntil: Instant) => {
    if (readUntil > marked) dispatch(editQueued([{ list: "readMarkers", set: { id, readUntil } }]));
  });
  useEffect(() => {
    if (isInView && newestReceivedAt) markUntil(newestReceivedAt);
  }, [isInView, newestReceivedAt]);
}
