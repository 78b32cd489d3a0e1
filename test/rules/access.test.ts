import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { deletionMarker } from "../../functions/src/platform/collections";
import { aBooking, aCoupon, anAccount, anExperience, aSlot } from "../support/models";
import { findAllowedNames, openClients } from "./clients";

const USERS = {
  owner: anAccount({ id: "owner" }),
  stranger: anAccount({ id: "stranger" }),
  host: anAccount({ id: "host", role: "host" }),
  curator: anAccount({ id: "curator", role: "curator" }),
  signedOut: null,
};
const SIGNED_IN = ["owner", "stranger", "host", "curator"];

// Each row is [path, expected readers, fields]. Together the tables cover every collection.
const SERVER_CREATED_DOCUMENTS = [
  ["users/owner", ["owner"], USERS.owner],
  ["users/owner/imports/a", ["owner"], {}],
  ["users/owner/moodSessions/a", ["owner"], {}],
  ["users/owner/private/ledger", [], {}],
  ["users/owner/rateLimits/couponGuesses", [], {}],
  ["users/host/private/payout", ["host"], {}],
  ["hostProfiles/host", SIGNED_IN, {}],
  ["slots/a", SIGNED_IN, aSlot({ experienceId: "approved" })],
  ["feedCells/eyc", SIGNED_IN, {}],
  ["bookings/a", ["owner"], aBooking({ userId: "owner", hostId: "host" })],
  ["coupons/SECRET", ["curator"], aCoupon()],
  ["processorDebts/a", [], {}],
  ["deletedAccounts/a", [], {}],
];
// The other files in this directory test the permitted writes to these.
const CLIENT_CREATED_DOCUMENTS = [
  ["users/owner/wishlist/a", ["owner"], {}],
  ["users/owner/itineraries/a", ["owner"], {}],
  ["users/owner/itineraryItems/a", ["owner"], {}],
  ["users/owner/readMarkers/a", ["owner"], {}],
  ["users/owner/private/receipts", ["owner"], {}],
  ["experiences/approved", SIGNED_IN, anExperience({ hostId: "host", videoId: "reviewed" })],
  ["experiences/pending", ["host", "curator"], anExperience({ hostId: "host", status: "pending" })],
  ["videos/reviewed", SIGNED_IN, { hostId: "host", experienceId: "approved" }],
  ["videos/unreviewed", ["host", "curator"], { hostId: "host", experienceId: "approved" }],
  ["conversations/approved~owner", ["owner", "host"], { travellerId: "owner", hostId: "host" }],
  ["conversations/approved~owner/messages/a", ["owner", "host"], {}],
];
const DOCUMENTS = [...SERVER_CREATED_DOCUMENTS, ...CLIENT_CREATED_DOCUMENTS];

let clients;

beforeAll(async () => {
  clients = await openClients();
  const { db } = clients.backend;
  await Promise.all(SIGNED_IN.map((id) => db.doc(`users/${id}`).set(USERS[id])));
  await Promise.all(DOCUMENTS.map(([path, , fields]) => db.doc(path).set(fields)));
});
afterAll(() => clients.close());

const findAllowedUsers = (operation) =>
  findAllowedNames(USERS, (user) => operation(clients.as(user)));

describe.each(DOCUMENTS)("%s", (path, expectedReaders) => {
  test(`is readable by: ${expectedReaders.join(", ") || "no client"}`, async () => {
    expect(await findAllowedUsers((db) => db.doc(path).get())).toEqual(expectedReaders);
  });

  test("rejects an unknown field from every client", async () => {
    expect(await findAllowedUsers((db) => db.doc(path).update({ extra: true }))).toEqual([]);
  });
});

describe.each(SERVER_CREATED_DOCUMENTS)("%s", (path, _readers, fields) => {
  test("cannot be deleted by a client", async () => {
    expect(await findAllowedUsers((db) => db.doc(path).delete())).toEqual([]);
  });

  test("cannot be created by a client", async () => {
    await clients.backend.db.doc(path).delete();
    const allowedUsers = await findAllowedUsers((db) => db.doc(path).set(fields));
    await clients.backend.db.doc(path).set(fields);
    expect(allowedUsers).toEqual([]);
  });
});

test.each([
  ["all coupons", ["curator"], (db) => db.collection("coupons")],
  ["all users", [], (db) => db.collection("users")],
  ["a host's bookings", [], (db) => db.collection("bookings").where("hostId", "==", "host")],
  [
    "a traveller's bookings",
    ["owner"],
    (db) => db.collection("bookings").where("userId", "==", "owner"),
  ],
])("listing %s is allowed for %j", async (_name, expectedUsers, buildQuery) => {
  expect(await findAllowedUsers((db) => buildQuery(db).get())).toEqual(expectedUsers);
});

test("only the owner updates their name and home city", async () => {
  const fields = { displayName: "Robin", homeCity: "Porto", homeLat: 41.1, homeLon: -8.6 };
  expect(await findAllowedUsers((db) => db.doc("users/owner").update(fields))).toEqual(["owner"]);
});

test.each([
  ["users/owner", { role: "curator" }],
  ["users/owner", { email: "other@example.test" }],
  ["users/owner", { displayName: "x".repeat(61) }],
  ["users/owner", { homeLat: 91 }],
  ["bookings/a", { status: "refunded" }],
  ["slots/a", { booked: 1 }],
  ["coupons/SECRET", { value: 100 }],
])("no client updates %s with %j", async (path, fields) => {
  expect(await findAllowedUsers((db) => db.doc(path).update(fields))).toEqual([]);
});

test("the unexpired token of a deleted account cannot write", async () => {
  const updateName = () =>
    clients.as(USERS.stranger).doc("users/stranger").update({ displayName: "Robin" });
  await assertSucceeds(updateName());
  await deletionMarker(clients.backend.db, "stranger").set({});
  await assertFails(updateName());
});
