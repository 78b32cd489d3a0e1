import { randomUUID } from "node:crypto";
import { conversationIdOf } from "../../domain/messages/conversation";
import { collectionOf } from "../../functions/src/platform/collections";

export async function addThread({ db }, experience, traveller, fields = {}) {
  const thread = {
    id: conversationIdOf(experience.id, traveller.id),
    travellerId: traveller.id,
    hostId: experience.hostId,
    experienceId: experience.id,
    title: experience.title,
    travellerName: traveller.displayName,
    hostName: experience.hostName,
    lastMessageAt: Date.now(),
    ...fields,
  };
  await collectionOf(db, "conversations").doc(thread.id).set(thread);
  return thread;
}

/** Each message needs `senderId`, `text` and `sentAt`. */
export async function addMessages({ db }, thread, messages) {
  const collection = collectionOf(db, `conversations/${thread.id}/messages`);
  const batch = db.batch();
  for (const message of messages)
    batch.set(collection.doc(), { clientId: randomUUID(), ...message });
  await batch.commit();
}
