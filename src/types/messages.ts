import type { Conversation, Message } from "../../domain/messages/conversation";

/** Where a message that is still in the outbox stands. */
export type Delivery = "sending" | "waiting" | "failed";

export interface ShownMessage extends Message {
  delivery?: Delivery;
}

export interface ShownConversation extends Conversation {
  isUnread: boolean;
  delivery?: Delivery;
}
