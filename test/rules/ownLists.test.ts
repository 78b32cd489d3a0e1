import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { toStored } from "../../domain/stored";
import { ITINERARY_LIMITS } from "../../domain/trips/itinerary";
import { bookingStop, experienceStop, placeStop, STOP_LIMITS } from "../../domain/trips/stops";
import { wishlistItemFor } from "../../domain/trips/wishlist";
import { deletionMarker } from "../../functions/src/platform/collections";
import { aBooking, anExperience } from "../support/models";
import { addAccount } from "../support/records";
import { openClients } from "./clients";

let clients, owner, own;

beforeAll(async () => (clients = await openClients()));
afterAll(() => clients.close());

const POSTER = { posterKey: "samples/kayak.jpg" };
const SLOT_IN_PLAN = { id: "item", itineraryId: "trip", dayIndex: 0, position: 1 };

const documents = () => ({
  "itineraries/trip": {
    id: "trip",
    userId: owner.id,
    title: "Lisbon",
    startDate: "2027-03-05",
    days: 3,
  },
  "itineraryItems/item": { ...SLOT_IN_PLAN, placeName: "Feira da Ladra" },
  "wishlist/kayak": wishlistItemFor(anExperience({ id: "kayak", ...POSTER }), owner.id, Date.now()),
  "readMarkers/kayak~sam": { id: "kayak~sam", readUntil: Date.now() },
  "private/receipts": { editIds: ["an-edit"] },
});

const at = (db, path) => db.doc(`users/${owner.id}/${path}`);
const write = (db, path, changes = {}) =>
  at(db, path).set(toStored({ ...documents()[path], ...changes }));

beforeEach(async () => {
  owner = await addAccount(clients.backend);
  own = clients.as(owner);
  for (const path of Object.keys(documents())) await assertSucceeds(write(own, path));
});

test("the owner lists and deletes their documents", async () => {
  for (const list of ["wishlist", "itineraryItems", "itineraries", "readMarkers"]) {
    const { docs } = await own.collection(`users/${owner.id}/${list}`).get();
    expect(docs).toHaveLength(1);
    await assertSucceeds(docs[0].ref.delete());
  }
});

test.each(["traveller", "host", "curator", null])(
  "another user (%s) touches none",
  async (role) => {
    const other = clients.as(role && (await addAccount(clients.backend, { role })));
    for (const path of Object.keys(documents())) {
      await assertFails(at(other, path).get());
      await assertFails(at(other, path).parent.get());
      await assertFails(write(other, path));
      await assertFails(at(other, path).delete());
    }
    await assertFails(other.collectionGroup("wishlist").get());
  },
);

test("the owner can't delete what the server keeps under their account", async () => {
  for (const path of ["private/payout", "imports/one", "moodSessions/one"])
    await assertFails(at(own, path).delete());
});

test("a deleted account's token writes nothing back", async () => {
  await deletionMarker(clients.backend.db, owner.id).set({});
  for (const path of Object.keys(documents())) await assertFails(write(own, path));
});

test("malformed documents are refused", async () => {
  for (const [path, changes] of [
    ["wishlist/kayak", { userId: "someone-else" }],
    ["wishlist/kayak", { experienceId: "another" }],
    ["wishlist/kayak", { category: "shopping" }],
    ["wishlist/kayak", { extra: 1 }],
    ["itineraries/trip", { userId: "someone-else" }],
    ["itineraries/trip", { title: "" }],
    ["itineraries/trip", { startDate: "2027-13-01" }],
    ["itineraries/trip", { days: 0 }],
    ["itineraryItems/item", { itineraryId: "a-deleted-trip" }],
    ["itineraryItems/item", { position: 1.5 }],
    ["itineraryItems/item", { placeLat: 91 }],
    ["itineraryItems/item", { sourceUrl: "javascript:alert(1)" }],
    ["itineraryItems/item", { experienceId: "kayak" }],
    ["readMarkers/kayak~sam", { readUntil: "now" }],
    ["private/receipts", { editIds: Array(101).fill("id") }],
  ])
    await assertFails(write(own, path, changes));
});

test("the rules' limits are the app's", async () => {
  const text = (length) => "é".repeat(length);
  const link = (length) => "https://".padEnd(length, "a");
  for (const [path, field, limit, valueOf] of [
    ["itineraries/trip", "title", ITINERARY_LIMITS.title, text],
    ["itineraries/trip", "days", ITINERARY_LIMITS.days, Number],
    ["itineraryItems/item", "dayIndex", ITINERARY_LIMITS.days - 1, Number],
    ["itineraryItems/item", "placeName", STOP_LIMITS.placeName, text],
    ["itineraryItems/item", "note", STOP_LIMITS.note, text],
    ["itineraryItems/item", "sourceUrl", STOP_LIMITS.sourceUrl, link],
  ]) {
    await assertSucceeds(write(own, path, { [field]: valueOf(limit) }));
    await assertFails(write(own, path, { [field]: valueOf(limit + 1) }));
  }
});

test("a whole drafted itinerary, with every kind of stop, saves in one commit", async () => {
  const stops = [
    experienceStop(anExperience(POSTER)),
    bookingStop(aBooking(POSTER)),
    placeStop({ name: "Belém", lat: 38.69, lon: -9.21 }, "https://www.instagram.com/p/abc/"),
  ];
  const batch = own.batch();
  batch.set(at(own, "itineraries/draft"), { ...documents()["itineraries/trip"], id: "draft" });
  for (let index = 0; index < 60; index++) {
    const item = { ...SLOT_IN_PLAN, ...stops[index % 3], id: `s${index}`, itineraryId: "draft" };
    batch.set(at(own, `itineraryItems/${item.id}`), toStored(item));
  }
  await assertSucceeds(batch.commit());
});
