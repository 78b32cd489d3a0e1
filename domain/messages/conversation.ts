import type { Instant } from "../time";
import { uniqueBy } from "../uniqueBy";

/** Repeated in firestore.rules; a rules test keeps the two equal. */
export const MESSAGE_LIMIT = 1000;

/** Who talks with whom about what. The traveller writes it; the server then keeps the names true. */
export interface ThreadHeading {
  id: string;
  travellerId: string;
  hostId: string;
  experienceId: string;
  title: string;
  travellerName: string;
  hostName: string;
}

/** conversations/{id} */
export interface Conversation extends ThreadHeading {
  lastMessageAt: Instant;
  /** Absent until the server has seen the first message. */
  lastMessage?: { senderId: string; preview: string };
  hostAvatarUrl?: string;
}

/** conversations/{id}/messages/{any} */
export interface Message {
  /** Made on the sender's device. `addDoc` picks a new document id on every try; this stays. */
  clientId: string;
  senderId: string;
  text: string;
  sentAt: Instant;
}

/** users/{userId}/readMarkers/{conversationId} */
export interface ReadMarker {
  id: string;
  /** When the newest message seen was sent, so that no phone's clock is involved. */
  readUntil: Instant;
}

/** One thread for each traveller and experience. No id holds the separator. */
export function conversationIdOf(experienceId: string, travellerId: string): string {
  return `${experienceId}~${travellerId}`;
}

export function messageKey({ senderId, clientId }: Message): string {
  return `${senderId}/${clientId}`;
}

/** A thread, newest first, with those of `sent` (oldest first) that it lacks, and no repeats. */
export function withMessages(thread: Message[], sent: Message[]): Message[] {
  return uniqueBy([...[...thread].reverse(), ...sent], messageKey).reverse();
}

export function headingOf(thread: ThreadHeading): ThreadHeading {
  const { id, travellerId, hostId, experienceId, title, travellerName, hostName } = thread;
  return { id, travellerId, hostId, experienceId, title, travellerName, hostName };
}

export function otherPartyName(thread: ThreadHeading, userId: string): string {
  return thread.hostId === userId ? thread.travellerName : thread.hostName;
}

export function isUnread(conversation: Conversation, userId: string, readUntil: Instant): boolean {
  const { lastMessage, lastMessageAt } = conversation;
  return lastMessage !== undefined && lastMessage.senderId !== userId && lastMessageAt > readUntil;
}

/** Only the newest markers are followed. A thread older than all of those counts as read. */
export const READ_MARKERS_FOLLOWED = 500;

export function readUntilIn(markers: ReadMarker[], conversationId: string): Instant {
  const own = markers.find(({ id }) => id === conversationId);
  if (own) return own.readUntil;
  if (markers.length < READ_MARKERS_FOLLOWED) return 0;
  return Math.min(...markers.map(({ readUntil }) => readUntil));
}
