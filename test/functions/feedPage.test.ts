import { getDocFromServer, getDocsFromServer } from "firebase/firestore";
import { fetchFeedPage } from "../../src/api/feed";
import { openBackend } from "../support/backend";
import { connectAppTo, nearestFirst, storeIndexed, generateListings } from "../support/feed";

jest.mock("firebase/firestore", () => {
  const real = jest.requireActual("firebase/firestore");
  return {
    ...real,
    getDocFromServer: jest.fn(real.getDocFromServer),
    getDocsFromServer: jest.fn(real.getDocsFromServer),
  };
});

const backend = openBackend();
const disconnect = connectAppTo(backend);
afterAll(() => Promise.all([disconnect(), backend.close()]));

const idsOf = (listings) => listings.map(({ id }) => id);

async function countBilledReads() {
  const snapshots = await Promise.all(getDocsFromServer.mock.results.map(({ value }) => value));
  const queryReadCount = snapshots.reduce((total, { size }) => total + Math.max(1, size), 0);
  return queryReadCount + getDocFromServer.mock.calls.length;
}

// Each city lies where four cells meet.
test.each([
  [300, { lat: 45, lon: 45 }],
  [3000, { lat: 45, lon: 0 }],
])(
  "the first page of a city of %i takes at most 16 reads, and equals a brute-force sort",
  async (count, origin) => {
    const listings = generateListings(count, origin, 0.2);
    await storeIndexed(backend, listings);
    jest.clearAllMocks();

    const page = await fetchFeedPage({ origin }, null);

    expect(idsOf(page.experiences)).toEqual(idsOf(nearestFirst(listings, origin).slice(0, 10)));
    expect(await countBilledReads()).toBe(14);
  },
);

test("pages of ten follow on, and skip what was withdrawn since the index was read", async () => {
  const origin = { lat: -20, lon: 30 };
  const listings = nearestFirst(generateListings(23, origin, 0.1), origin);
  await storeIndexed(backend, listings);

  const first = await fetchFeedPage({ origin }, null);
  await backend.db.doc(`experiences/${listings[10].id}`).update({ status: "archived" });
  const second = await fetchFeedPage({ origin }, first.next);
  const third = await fetchFeedPage({ origin }, second.next);

  expect(idsOf(second.experiences)).toEqual(idsOf(listings.slice(11, 20)));
  expect(idsOf(third.experiences)).toEqual(idsOf(listings.slice(20)));
  expect(third.next).toBeUndefined();
});

test("near a pole, where hundreds of cells are in range, the far side is found", async () => {
  const listings = generateListings(1, { lat: -89.5, lon: 170 }, 0);
  await storeIndexed(backend, listings);
  const page = await fetchFeedPage({ origin: { lat: -89.5, lon: -10 } }, null);
  expect(idsOf(page.experiences)).toEqual(idsOf(listings));
});
