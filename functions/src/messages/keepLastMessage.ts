import type { Conversation, Message } from "../../../domain/messages/conversation";
import { toStored } from "../../../domain/stored";
import type { Backend } from "../platform/backend";
import { collectionOf, experiences, hostProfiles, users } from "../platform/collections";

const PREVIEW_LENGTH = 120;

/**
 * Copies a thread's newest message, and its parties' current names, onto the conversation for the
 * list. It reads them afresh, so a repeated or late trigger changes nothing.
 */
export function keepLastMessage({ db }: Backend, conversationId: string): Promise<void> {
  const reference = collectionOf<Conversation>(db, "conversations").doc(conversationId);
  const messages = collectionOf<Message>(db, `${reference.path}/messages`);

  return db.runTransaction(async (transaction) => {
    const conversation = (await transaction.get(reference)).data();
    // It went with a deleted account while this message was on its way.
    if (!conversation) {
      for (const stray of (await transaction.get(messages)).docs) transaction.delete(stray.ref);
      return;
    }

    // Outside the transaction, where they would hold up senders and bookings.
    const [newest, traveller, host, listing] = await Promise.all([
      messages.orderBy("sentAt", "desc").limit(1).get(),
      users(db).doc(conversation.travellerId).get(),
      hostProfiles(db).doc(conversation.hostId).get(),
      experiences(db).doc(conversation.experienceId).get(),
    ]);
    const message = newest.docs[0]?.data();
    if (!message) return;

    const experience = listing.data();
    const changes: Partial<Conversation> = {
      lastMessageAt: message.sentAt,
      lastMessage: {
        senderId: message.senderId,
        preview: [...message.text].slice(0, PREVIEW_LENGTH).join(""),
      },
      travellerName: traveller.data()?.displayName,
      hostName: host.data()?.name,
      hostAvatarUrl: host.data()?.avatarUrl,
      // A title that is waiting for review isn't public yet.
      title: experience?.status === "approved" ? experience.title : undefined,
    };
    transaction.update(reference, toStored(changes));
  });
}
