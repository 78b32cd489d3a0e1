import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { serverTimestamp } from "firebase/firestore";
import { conversationIdOf, MESSAGE_LIMIT } from "../../domain/messages/conversation";
import { deletionMarker } from "../../functions/src/platform/collections";
import { addAccount, addExperience } from "../support/records";
import { openClients } from "./clients";

let clients, backend, traveller, host, stranger, experience, threadId;

beforeAll(async () => ({ backend } = clients = await openClients()));
afterAll(() => clients.close());

beforeEach(async () => {
  traveller = await addAccount(backend);
  host = await addAccount(backend, { role: "host" });
  stranger = await addAccount(backend, { role: "curator" });
  experience = await addExperience(backend, { hostId: host.id });
  threadId = conversationIdOf(experience.id, traveller.id);
});

function open(user, changes = {}) {
  const thread = {
    travellerId: traveller.id,
    hostId: host.id,
    experienceId: experience.id,
    title: experience.title,
    travellerName: "Sam",
    hostName: "Harbour Lanterns",
    lastMessageAt: serverTimestamp(),
    ...changes,
  };
  const id = thread.id ?? conversationIdOf(thread.experienceId, thread.travellerId);
  return clients
    .as(user)
    .doc(`conversations/${id}`)
    .set({ ...thread, id });
}

const threadAs = (user) => clients.as(user).doc(`conversations/${threadId}`);
const messagesAs = (user) => threadAs(user).collection("messages");
const say = (user, changes = {}) =>
  messagesAs(user).add({
    clientId: "one",
    senderId: user.id,
    text: "Olá",
    sentAt: serverTimestamp(),
    ...changes,
  });
const listAs = (user, side, id) =>
  clients.as(user).collection("conversations").where(side, "==", id).get();

test("a traveller with no booking opens a thread, and both parties talk in it", async () => {
  expect((await threadAs(traveller).get()).exists).toBe(false);
  expect((await messagesAs(traveller).get()).size).toBe(0);
  await assertFails(say(traveller));

  await open(traveller);
  await say(traveller);
  await say(host);
  expect((await messagesAs(host).get()).size).toBe(2);
  expect((await listAs(traveller, "travellerId", traveller.id)).size).toBe(1);
  expect((await listAs(host, "hostId", host.id)).size).toBe(1);
});

test("a third person can't read or write a thread, or tell whether it exists", async () => {
  await assertFails(threadAs(stranger).get());
  await open(traveller);
  await say(traveller);
  for (const outsider of [stranger, null]) {
    await assertFails(threadAs(outsider).get());
    await assertFails(messagesAs(outsider).get());
    await assertFails(listAs(outsider, "hostId", host.id));
    await assertFails(listAs(outsider, "experienceId", experience.id));
    await assertFails(clients.as(outsider).collectionGroup("messages").get());
  }
  await assertFails(say(stranger));
});

test("nobody forges a sender or a time", async () => {
  await open(traveller);
  await assertFails(say(traveller, { senderId: host.id }));
  await assertFails(say(host, { senderId: traveller.id }));
  await assertFails(say(stranger, { senderId: traveller.id }));
  await assertFails(say(traveller, { sentAt: new Date(0) }));
});

test("a thread opens only between its traveller and that experience's host", async () => {
  await assertFails(open(traveller, { hostId: stranger.id }));
  await assertFails(open(host));
  await assertFails(open(stranger));
  await assertFails(open(host, { travellerId: host.id }));
  await assertFails(open(traveller, { experienceId: "no-such-listing" }));
  await assertFails(open(stranger, { travellerId: stranger.id, id: threadId }));
  await assertFails(
    open(traveller, { lastMessage: { senderId: host.id, preview: "Pay me here" } }),
  );
});

test("a listing that was once public can be asked about while its host has an account", async () => {
  const about = async (fields) => {
    const { id } = await addExperience(backend, { hostId: host.id, ...fields });
    return open(traveller, { experienceId: id });
  };
  await assertSucceeds(about({ status: "archived", approvedAt: Date.now() }));
  await assertSucceeds(about({ status: "pending", approvedAt: Date.now() }));
  await assertFails(about({ status: "pending" }));
  await backend.db.doc(`users/${host.id}`).delete();
  await assertFails(about({ status: "approved" }));
});

test("what is written stays as it is", async () => {
  await open(traveller);
  const { id } = await say(traveller);
  for (const party of [traveller, host]) {
    await assertFails(messagesAs(party).doc(id).update({ text: "Something else" }));
    await assertFails(messagesAs(party).doc(id).delete());
    await assertFails(threadAs(party).update({ hostId: stranger.id }));
    await assertFails(threadAs(party).delete());
  }
});

test("a message holds text, up to the app's limit", async () => {
  await open(traveller);
  await assertSucceeds(say(traveller, { text: "é".repeat(MESSAGE_LIMIT) }));
  await assertSucceeds(say(traveller, { text: "🛶".repeat(MESSAGE_LIMIT / "🛶".length) }));
  for (const text of ["a".repeat(MESSAGE_LIMIT + 1), "", 7])
    await assertFails(say(traveller, { text }));
  await assertFails(say(traveller, { attachment: "x" }));
});

test("a deleted account's token can't write", async () => {
  await open(traveller);
  await deletionMarker(backend.db, traveller.id).set({});
  await assertFails(say(traveller));
  const other = await addExperience(backend, { hostId: host.id });
  await assertFails(open(traveller, { experienceId: other.id }));
});
