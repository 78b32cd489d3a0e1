import type { Instant } from "../time";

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

/** Keeps the first of each message that is there more than once. */
export function withoutRepeats<Kept extends Message>(messages: Kept[]): Kept[] {
  const seen = new Set<string>();
  return messages.filter(
    (message) => !seen.has(messageKey(message)) && seen.add(messageKey(message)),
  );
}
