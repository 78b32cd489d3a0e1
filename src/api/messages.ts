import { addDoc, limit, orderBy, query, serverTimestamp, where } from "firebase/firestore";
import type { Conversation, Message, ThreadHeading } from "../../domain/messages/conversation";
import { FIRST_PAGE } from "../constants/paging";
import {
  collectionAt,
  documentAt,
  fetchDocument,
  fetchList,
  liveDocument,
  liveList,
  writeNow,
} from "./firestore";

const messagesOf = (conversationId: string) =>
  collectionAt(`conversations/${encodeURIComponent(conversationId)}/messages`);

export const liveConversation = (id: string) => liveDocument<Conversation>("conversations", id);

/** Newest first. A host can be the traveller in other hosts' threads, so each side is a list. */
export function liveConversations(userId: string, side: "traveller" | "host", size = FIRST_PAGE) {
  return liveList<Conversation>(
    `conversations/${side}/${userId}/${size}`,
    () =>
      query(
        collectionAt("conversations"),
        side === "host" ? where("hostId", "==", userId) : where("travellerId", "==", userId),
        orderBy("lastMessageAt", "desc"),
        limit(size),
      ),
    size === FIRST_PAGE ? "always" : "memory",
  );
}

/** Newest first. */
export function liveMessages(conversationId: string, size = FIRST_PAGE) {
  return liveList<Message>(
    `messages/${conversationId}/${size}`,
    () => query(messagesOf(conversationId), orderBy("sentAt", "desc"), limit(size)),
    size === FIRST_PAGE ? "recent" : "memory",
  );
}

/** Adds the message unless an earlier try already has, opening the thread if it is the first. */
export async function postMessage(thread: ThreadHeading, message: Message): Promise<void> {
  const [conversation, isThere] = await Promise.all([
    fetchDocument(`conversations/${thread.id}`),
    hasArrived(thread, message),
  ]);
  if (isThere) return;
  if (!conversation) await openThread(thread);
  try {
    await addDoc(messagesOf(thread.id), { ...message, sentAt: serverTimestamp() });
  } catch (error) {
    // When an acknowledgement is lost the SDK sends its write again, and the rules deny the repeat.
    if (!(await hasArrived(thread, message))) throw error;
  }
}

async function hasArrived({ id }: ThreadHeading, { senderId, clientId }: Message) {
  const copies = await fetchList<Message>(
    query(messagesOf(id), where("clientId", "==", clientId), where("senderId", "==", senderId)),
  );
  return copies.length > 0;
}

function openThread(thread: ThreadHeading): Promise<void> {
  const conversation = documentAt(`conversations/${thread.id}`);
  return writeNow(async (batch) => {
    if ((await batch.get(conversation)).exists()) return;
    batch.set(conversation, { ...thread, lastMessageAt: serverTimestamp() });
  });
}
