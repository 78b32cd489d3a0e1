import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  increment,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from "firebase/firestore";
import { CLIP_LIMITS } from "../../domain/catalogue/clip";
import { EXPERIENCE_CATEGORIES, LISTING_LIMITS } from "../../domain/catalogue/experience";
import { losesApproval } from "../../domain/catalogue/listing";
import { MAX_AMOUNT_MINOR } from "../../domain/money";
import { deletionMarker } from "../../functions/src/platform/collections";
import { addHost, addListing, aVideo } from "../support/hosting";
import { anExperience } from "../support/models";
import { addAccount } from "../support/records";
import { findAllowedNames, isAllowed, openClients } from "./clients";

let clients, backend, host, users;

beforeAll(async () => {
  clients = await openClients();
  backend = clients.backend;
  host = await addHost(backend);
  users = {
    host,
    otherHost: await addHost(backend),
    traveller: await addAccount(backend),
    curator: await addAccount(backend, { role: "curator" }),
    signedOut: null,
  };
});
afterAll(() => clients.close());

const SIGNED_IN = ["host", "otherHost", "traveller", "curator"];
const UNAPPROVED = ["draft", "pending", "rejected", "archived"];

const getDocRef = (user, path) => doc(clients.as(user), path);
const findAllowedUsers = (operation) => findAllowedNames(users, operation);

function createListing(user, fields = {}) {
  const draft = anExperience({
    hostId: user?.id ?? host.id,
    status: "draft",
    createdAt: serverTimestamp(),
    ...fields,
  });
  return setDoc(getDocRef(user, `experiences/${draft.id}`), draft);
}
const updateListing = ({ id }, fields, user = host) =>
  updateDoc(getDocRef(user, `experiences/${id}`), { revision: increment(1), ...fields });
const writeVideo = (video, user = host) => setDoc(getDocRef(user, `videos/${video.id}`), video);

async function createVideo(listing, fields?) {
  const video = aVideo(listing, fields);
  await writeVideo(video);
  return video.id;
}

describe("experiences", () => {
  test("an approved one and its video are for anyone signed in", async () => {
    const { id, videoId } = await addListing(backend, host);
    expect(await findAllowedUsers((user) => getDoc(getDocRef(user, `experiences/${id}`)))).toEqual(
      SIGNED_IN,
    );
    expect(await findAllowedUsers((user) => getDoc(getDocRef(user, `videos/${videoId}`)))).toEqual(
      SIGNED_IN,
    );
  });

  test.each(UNAPPROVED)("a %s one and its video are for its host and curators", async (status) => {
    const { id, videoId } = await addListing(backend, host, { status });
    for (const path of [`experiences/${id}`, `videos/${videoId}`]) {
      expect(await findAllowedUsers((user) => getDoc(getDocRef(user, path)))).toEqual([
        "host",
        "curator",
      ]);
    }
  });

  test("the studio, the queue and a host's grid are listed only by the permitted roles", async () => {
    const findUsersWhoCanList = (...filters) =>
      findAllowedUsers((user) =>
        getDocs(query(collection(clients.as(user), "experiences"), ...filters)),
      );
    const byHost = where("hostId", "==", host.id);
    expect(await findUsersWhoCanList(byHost)).toEqual(["host", "curator"]);
    expect(await findUsersWhoCanList(where("status", "==", "pending"))).toEqual(["curator"]);
    expect(await findUsersWhoCanList(byHost, where("status", "==", "approved"))).toEqual(SIGNED_IN);
  });

  test("only a host creates one, under their own id", async () => {
    expect(await findAllowedUsers(createListing)).toEqual(["host", "otherHost"]);
    expect(await findAllowedUsers((user) => createListing(user, { hostId: host.id }))).toEqual([
      "host",
    ]);
  });

  test("only its host updates one", async () => {
    const listing = await addListing(backend, host);
    expect(
      await findAllowedUsers((user) => updateListing(listing, { priceMinor: 1 }, user)),
    ).toEqual(["host"]);
  });

  test("no client deletes one", async () => {
    const listing = await addListing(backend, host);
    expect(
      await findAllowedUsers((user) => deleteDoc(getDocRef(user, `experiences/${listing.id}`))),
    ).toEqual([]);
  });

  test.each(UNAPPROVED)("nobody approves a %s one by writing to it", async (status) => {
    const listing = await addListing(backend, host, { status });
    expect(
      await findAllowedUsers((user) => updateListing(listing, { status: "approved" }, user)),
    ).toEqual([]);
    await assertSucceeds(updateListing(listing, { status: "pending" }));
    await assertSucceeds(updateListing(listing, { status: "archived" }));
  });

  test.each([
    { status: "approved" },
    { status: "rejected" },
    { hostId: "someone-else" },
    { approvedAt: new Date(0) },
    { createdAt: new Date(0) },
    { tags: ["best"] },
    { rejectReason: "" },
    { paidBookings: 999 },
    { videoKey: "elsewhere/clip.mp4" },
    { posterKey: "elsewhere/clip.jpg" },
    { hostName: "Oddjaunt staff" },
  ])("a host can't write %j", async (fields) => {
    await assertFails(createListing(host, fields));
    await assertFails(updateListing(await addListing(backend, host, { status: "draft" }), fields));
  });

  test("the edits that end an approval are those that the app warns of", async () => {
    const listing = await addListing(backend, host);
    const edits = {
      title: "Something else",
      videoId: await createVideo(listing),
      currency: "USD",
      timeZone: "Asia/Tokyo",
      description: "Now with cocoa.",
      priceMinor: 3000,
      durationMin: 90,
      address: "The next dock",
      languages: ["de"],
      cancelHoursBefore: 48,
    };
    for (const edit of Object.entries(edits).map((entry) => Object.fromEntries([entry]))) {
      expect([edit, await isAllowed(updateListing(listing, edit))]).toEqual([
        edit,
        !losesApproval(listing, edit),
      ]);
    }
  });

  test("a new title or video goes back to pending, by any route", async () => {
    const listing = await addListing(backend, host);
    const edit = { title: "Something else", videoId: await createVideo(listing) };
    await assertFails(updateListing(listing, { title: edit.title }));
    await assertFails(updateListing(listing, { videoId: edit.videoId }));
    await assertFails(updateListing(listing, { videoId: null }));
    await assertFails(
      updateDoc(getDocRef(host, `videos/${listing.videoId}`), {
        storageKey: `${host.id}/other.mp4`,
      }),
    );
    await assertFails(
      updateDoc(getDocRef(host, `videos/${listing.videoId}`), { status: "uploading" }),
    );
    await assertFails(deleteDoc(getDocRef(host, `videos/${listing.videoId}`)));
    await assertSucceeds(updateListing(listing, { ...edit, status: "pending" }));
  });

  test("a pending one can't change under the same revision", async () => {
    const listing = await addListing(backend, host, { status: "pending", revision: 2 });
    await assertFails(updateListing(listing, { title: "Swapped", revision: 2 }));
    await assertSucceeds(
      updateListing(listing, { title: "Swapped", status: "archived", revision: 2 }),
    );
    await assertFails(updateListing(listing, { status: "archived", revision: 1 }));
    await assertFails(updateListing(listing, { status: "pending", revision: 2 }));
  });

  test("the category is the host's only until the first approval", async () => {
    await assertSucceeds(
      updateListing(await addListing(backend, host, { status: "draft" }), { category: "food" }),
    );
    await assertFails(
      updateListing(await addListing(backend, host, { approvedAt: 1 }), { category: "food" }),
    );
  });

  test("submitting requires a ready video that belongs to the listing", async () => {
    const listing = await addListing(backend, host, { status: "draft", videoId: null });
    const submitListing = (videoId) => updateListing(listing, { status: "pending", videoId });
    await assertFails(submitListing(null));
    await assertFails(submitListing(await createVideo(listing, { status: "failed" })));
    await assertFails(submitListing((await addListing(backend, host)).videoId));
    await assertSucceeds(submitListing(await createVideo(listing)));
  });

  const createText = (length) => "é".repeat(length);
  test.each([
    ["title", 1, LISTING_LIMITS.title, createText],
    ["description", 1, LISTING_LIMITS.description, createText],
    ["address", 1, LISTING_LIMITS.address, createText],
    ["languages", 1, LISTING_LIMITS.languages, (count) => Array(count).fill("en")],
    ["durationMin", 1, LISTING_LIMITS.durationMin, Number],
    ["cancelHoursBefore", 0, LISTING_LIMITS.cancelHoursBefore, Number],
    ["priceMinor", 0, MAX_AMOUNT_MINOR, Number],
  ])("%s accepts %d to %d, as in the app", async (field, min, max, createValue) => {
    const results = [min - 1, min, max, max + 1].map((size) =>
      isAllowed(createListing(host, { [field]: createValue(size) })),
    );
    expect(await Promise.all(results)).toEqual([false, true, true, false]);
  });

  test("fields keep their types", async () => {
    for (const category of EXPERIENCE_CATEGORIES)
      await assertSucceeds(createListing(host, { category }));
    const mistyped = [
      { category: "casino" },
      { priceMinor: 12.5 },
      { currency: "eur" },
      { lat: 91 },
      { languages: "en" },
      { title: 7 },
    ];
    for (const fields of mistyped) await assertFails(createListing(host, fields));
  });
});

describe("videos", () => {
  test("only the listing's host creates one", async () => {
    const listing = await addListing(backend, host);
    const writeOwnVideo = (user) =>
      writeVideo(aVideo({ id: listing.id, hostId: user?.id ?? host.id }), user);
    expect(await findAllowedUsers(writeOwnVideo)).toEqual(["host"]);
  });

  test("an upload can fail, be retried and finish", async () => {
    const video = aVideo(await addListing(backend, host));
    for (const status of ["uploading", "failed", "uploading"]) {
      await assertSucceeds(writeVideo({ ...video, storageKey: "", thumbnailKey: "", status }));
    }
    await assertFails(writeVideo({ ...video, storageKey: "" }));
    expect(await findAllowedUsers((user) => writeVideo(video, user))).toEqual(["host"]);
  });

  test("durationSec has the same limits as in the app", async () => {
    const listing = await addListing(backend, host);
    const { shortestSec, longestSec } = CLIP_LIMITS;
    const lengths = [shortestSec - 1, shortestSec, longestSec, longestSec + 1];
    const results = lengths.map((durationSec) =>
      isAllowed(writeVideo(aVideo(listing, { durationSec }))),
    );
    expect(await Promise.all(results)).toEqual([false, true, true, false]);
  });

  test("storage keys must be under the host's own id", async () => {
    const listing = await addListing(backend, host);
    for (const key of [
      `${users.otherHost.id}/clip.mp4`,
      `${host.id}/../${users.otherHost.id}/clip.mp4`,
    ]) {
      await assertFails(writeVideo(aVideo(listing, { storageKey: key })));
      await assertFails(writeVideo(aVideo(listing, { thumbnailKey: key })));
    }
  });
});

test("a deleted host's token writes nothing", async () => {
  const deletedHost = await addHost(backend);
  const listing = await addListing(backend, deletedHost);
  await deletionMarker(backend.db, deletedHost.id).set({});
  await assertFails(createListing(deletedHost));
  await assertFails(updateListing(listing, { status: "pending" }, deletedHost));
  await assertFails(writeVideo(aVideo(listing), deletedHost));
  await assertFails(
    updateDoc(getDocRef(deletedHost, `hostProfiles/${deletedHost.id}`), { bio: "Still here" }),
  );
});
