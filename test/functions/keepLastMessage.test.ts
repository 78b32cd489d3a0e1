import { keepLastMessage } from "../../functions/src/messages/keepLastMessage";
import { collectionOf, hostProfiles } from "../../functions/src/platform/collections";
import { openBackend } from "../support/backend";
import { addAccount, addExperience } from "../support/records";
import { addMessages, addThread } from "../support/threads";

const backend = openBackend();
afterAll(() => backend.close());

async function openThread(listing = {}) {
  const traveller = await addAccount(backend, { displayName: "Sam Traveller" });
  const { id: hostId } = await addAccount(backend, { role: "host" });
  await hostProfiles(backend.db).doc(hostId).set({ name: "Tagus Paddlers", avatarUrl: "" });
  const experience = await addExperience(backend, { hostId, ...listing });
  const claimed = { title: "As booked", travellerName: "Oddjaunt Support", hostName: "Your host" };
  const thread = await addThread(backend, experience, traveller, claimed);
  return { ...thread, reference: collectionOf(backend.db, "conversations").doc(thread.id) };
}

test("keeps the newest message and the real names, however often it runs", async () => {
  const thread = await openThread({ title: "Lantern kayak" });
  await addMessages(backend, thread, [
    { senderId: thread.hostId, text: "🛶".repeat(200), sentAt: 2000 },
    { senderId: thread.travellerId, text: "Is it wet?", sentAt: 1000 },
  ]);
  await keepLastMessage(backend, thread.id);
  await keepLastMessage(backend, thread.id);

  expect((await thread.reference.get()).data()).toMatchObject({
    lastMessageAt: 2000,
    lastMessage: { senderId: thread.hostId, preview: "🛶".repeat(120) },
    title: "Lantern kayak",
    travellerName: "Sam Traveller",
    hostName: "Tagus Paddlers",
  });
});

test("doesn't pass on a title that is waiting for review", async () => {
  const thread = await openThread({ status: "pending", title: "Unreviewed" });
  await addMessages(backend, thread, [{ senderId: thread.travellerId, text: "Hi", sentAt: 1000 }]);
  await keepLastMessage(backend, thread.id);
  expect((await thread.reference.get()).data()).toMatchObject({
    title: "As booked",
    lastMessageAt: 1000,
  });
});

test("leaves nothing of a thread that was deleted while a message was on its way", async () => {
  const thread = await openThread();
  await thread.reference.delete();
  await addMessages(backend, thread, [{ senderId: thread.hostId, text: "Hello?", sentAt: 1000 }]);
  await keepLastMessage(backend, thread.id);

  expect((await thread.reference.get()).exists).toBe(false);
  expect((await thread.reference.collection("messages").get()).size).toBe(0);
});
