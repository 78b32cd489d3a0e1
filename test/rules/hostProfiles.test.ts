import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { PERSON_NAME_LIMIT } from "../../domain/accounts/account";
import { HOST_BIO_LIMIT } from "../../domain/accounts/hostProfile";
import { addHost } from "../support/hosting";
import { addAccount } from "../support/records";
import { openClients } from "./clients";

let clients, host, traveller, otherUsers;

beforeAll(async () => {
  clients = await openClients();
  const { backend } = clients;
  host = await addHost(backend);
  traveller = await addAccount(backend);
  otherUsers = [
    traveller,
    await addHost(backend),
    await addAccount(backend, { role: "curator" }),
    null,
  ];
});
afterAll(() => clients.close());

const updateProfile = (user, fields) =>
  clients.as(user).doc(`hostProfiles/${host.id}`).update(fields);

test("only its owner updates a host profile", async () => {
  for (const user of otherUsers) await assertFails(updateProfile(user, { bio: "Kayaks" }));
  await assertSucceeds(updateProfile(host, { bio: "Kayaks" }));
});

test("no client sets verified", async () => {
  for (const user of [host, ...otherUsers])
    await assertFails(updateProfile(user, { verified: true }));
});

test("a traveller cannot create a host profile", async () => {
  const profile = { userId: traveller.id, name: "Me", bio: "", avatarUrl: "", verified: false };
  await assertFails(clients.as(traveller).doc(`hostProfiles/${traveller.id}`).set(profile));
});

test.each([
  ["name", PERSON_NAME_LIMIT],
  ["bio", HOST_BIO_LIMIT],
])("%s accepts at most %d characters, as in the app", async (field, maxLength) => {
  await assertSucceeds(updateProfile(host, { [field]: "a".repeat(maxLength) }));
  await assertFails(updateProfile(host, { [field]: "a".repeat(maxLength + 1) }));
});

test("avatarKey must be under the host's own id", async () => {
  await assertSucceeds(updateProfile(host, { avatarKey: `${host.id}/avatar.jpg` }));
  await assertFails(updateProfile(host, { avatarKey: `${traveller.id}/avatar.jpg` }));
});
