import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { cellOf } from "../../domain/feed/cells";
import { MAX_CELL_ENTRIES, unpackEntries } from "../../domain/feed/entries";
import { feedCells } from "../../functions/src/feed/feedCells";
import { findNearbyEntries } from "../../functions/src/feed/nearbyEntries";
import { rebuildFeedIndex } from "../../functions/src/feed/rebuildFeedIndex";
import { followExperience, followHostProfile, followVideo } from "../../functions/src/feed/upkeep";
import { experiences, hostProfiles, videos } from "../../functions/src/platform/collections";
import { openBackend } from "../support/backend";
import { anExperience } from "../support/models";

const LISBON = { lat: 38.7, lon: -9.1 };
const BERLIN = { lat: 52.5, lon: 13.4 };
const TOKYO = { lat: 35.7, lon: 139.7 };

let backend;
beforeEach(() => void (backend = openBackend()));
afterEach(() => backend.close());

/** Writes a document, or deletes it with null, and returns a way to deliver that write's event. */
const writer = (collection, follow) => async (id, fields) => {
  const document = collection(backend.db).doc(id);
  const before = (await document.get()).data();
  await (fields ? document.set(fields, { merge: true }) : document.delete());
  const after = fields ? { ...before, ...fields } : undefined;
  return () => follow(backend, { id, before, after });
};

const writeExperience = writer(experiences, followExperience);
const writeVideo = writer(videos, followVideo);
const writeProfile = writer(hostProfiles, followHostProfile);
const delivered = async (write) => (await write)();

const aVideo = (experienceId, name, status = "ready") => ({
  experienceId,
  status,
  storageKey: `${name}.mp4`,
  thumbnailKey: `${name}.jpg`,
});

async function publish(fields = {}) {
  const listing = anExperience({ ...LISBON, videoId: randomUUID(), ...fields });
  await writeVideo(listing.videoId, aVideo(listing.id, "clip"));
  await delivered(writeExperience(listing.id, listing));
  return listing;
}

const stored = async ({ id }) => (await experiences(backend.db).doc(id).get()).data();

async function entriesOf({ id }) {
  const { docs } = await feedCells(backend.db).get();
  return docs.flatMap((cell) => unpackEntries(cell.data())).filter((entry) => entry.id === id);
}

test("an experience is listed only while it is approved", async () => {
  const listing = await publish({ status: "pending" });
  expect(await findNearbyEntries(backend, LISBON)).toEqual([]);

  await delivered(writeExperience(listing.id, { status: "approved" }));
  expect(await findNearbyEntries(backend, LISBON)).toEqual([
    { id: listing.id, ...LISBON, category: "nocturism", distanceKm: 0 },
  ]);

  await delivered(writeExperience(listing.id, { status: "archived" }));
  expect(await findNearbyEntries(backend, LISBON)).toEqual([]);
});

test("it is listed only while the video that it names is ready and its own", async () => {
  const listing = await publish();
  await writeVideo("borrowed", aVideo("another-experience", "borrowed"));
  await delivered(writeExperience(listing.id, { videoId: "borrowed" }));
  expect(await entriesOf(listing)).toEqual([]);

  await writeVideo("new", aVideo(listing.id, "new", "uploading"));
  await delivered(writeExperience(listing.id, { videoId: "new" }));
  expect(await stored(listing)).not.toHaveProperty("videoKey");

  await delivered(writeVideo("new", { status: "ready" }));
  expect(await stored(listing)).toMatchObject({ videoKey: "new.mp4", posterKey: "new.jpg" });
  expect(await entriesOf(listing)).toHaveLength(1);

  await delivered(writeVideo("new", null));
  expect(await entriesOf(listing)).toEqual([]);
});

test("one that names no video shows a ready one, and keeps to it", async () => {
  const listing = anExperience({ videoId: null });
  await delivered(writeExperience(listing.id, listing));
  await delivered(writeVideo("b", aVideo(listing.id, "first")));
  await delivered(writeVideo("a", aVideo(listing.id, "later")));

  expect((await stored(listing)).videoKey).toBe("first.mp4");
  expect(await entriesOf(listing)).toHaveLength(1);
});

test("a host's listings follow their name and picture", async () => {
  const listings = [await publish(), await publish({ status: "draft" })];
  const stale = await writeProfile("some-host", { name: "Old Name", avatarUrl: "" });
  await delivered(writeProfile("some-host", { name: "Tagus Paddlers", avatarUrl: "face.jpg" }));
  await stale();

  for (const listing of listings) {
    expect(await stored(listing)).toMatchObject({
      hostName: "Tagus Paddlers",
      hostAvatarUrl: "face.jpg",
    });
  }
});

test("a booking or a new bio never touches the database", async () => {
  const noDatabase = {};
  const listing = anExperience();
  const booked = { id: listing.id, before: listing, after: { ...listing, paidBookings: 1 } };
  const newBio = { id: "host", before: { name: "A", bio: "" }, after: { name: "A", bio: "Hi" } };

  await expect(followExperience(noDatabase, booked)).resolves.toBeUndefined();
  await expect(followHostProfile(noDatabase, newBio)).resolves.toBeUndefined();
});

test("the index ends up right however events are repeated and reordered", async () => {
  const version = fc.option(
    fc.record({
      place: fc.constantFrom(LISBON, BERLIN, TOKYO),
      status: fc.constantFrom("approved", "approved", "archived"),
      category: fc.constantFrom("food", "arts"),
    }),
  );
  const step = fc.record({ version, isPrompt: fc.boolean(), lateRank: fc.nat() });

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 3, maxLength: 5 }), async (steps) => {
      const listing = await publish();
      const late = [];
      for (const { version, isPrompt, lateRank } of steps) {
        const { place, ...fields } = version ?? {};
        const deliver = await writeExperience(
          listing.id,
          version && { ...listing, ...place, ...fields },
        );
        if (isPrompt) await deliver();
        late.push({ deliver, lateRank });
      }
      for (const { deliver } of late.sort((a, b) => a.lateRank - b.lateRank)) await deliver();

      const { place, status, category } = steps.at(-1).version ?? {};
      const expected = status === "approved" ? [{ id: listing.id, ...place, category }] : [];
      expect(await entriesOf(listing)).toEqual(expected);
    }),
    { seed: 5, numRuns: 10 },
  );
});

test("twenty approvals at once in one city are all listed", async () => {
  await Promise.all(Array.from({ length: 20 }, () => publish()));
  expect(await findNearbyEntries(backend, LISBON)).toHaveLength(20);
});

test("a full cell takes no newcomer, but its own entries still change", async () => {
  const resident = await publish();
  const others = Array.from({ length: MAX_CELL_ENTRIES - 1 }, (_, n) => [`other-${n}`, "0,0,food"]);
  const entries = { ...Object.fromEntries(others), [resident.id]: "38.7,-9.1,nocturism" };
  await feedCells(backend.db).doc(cellOf(LISBON)).set({ entries });

  const newcomer = await publish();
  await delivered(writeExperience(resident.id, { category: "arts" }));

  expect(await entriesOf(newcomer)).toEqual([]);
  expect(await entriesOf(resident)).toMatchObject([{ category: "arts" }]);
});

test("a rebuild mends what happened without triggers", async () => {
  const moved = await publish(BERLIN);
  const withoutVideo = anExperience(LISBON);
  await writeExperience(moved.id, LISBON);
  await writeExperience(withoutVideo.id, withoutVideo);
  await writeProfile("some-host", { name: "Tagus Paddlers" });

  await rebuildFeedIndex(backend);

  expect(await entriesOf(moved)).toMatchObject([LISBON]);
  expect(await entriesOf(withoutVideo)).toEqual([]);
  expect((await stored(moved)).hostName).toBe("Tagus Paddlers");
});
