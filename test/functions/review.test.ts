import { approveListing, rejectListing } from "../../functions/src/catalogue/review";
import { addHost, addListing } from "../support/hosting";
import { addAccount } from "../support/records";
import { openShop } from "../support/shop";

const shop = openShop();
afterAll(() => shop.close());

async function submission(fields = {}) {
  const [host, curator] = await Promise.all([addHost(shop), addAccount(shop, { role: "curator" })]);
  const { id } = await addListing(shop, host, { status: "pending", revision: 2, ...fields });
  const verdict = {
    experienceId: id,
    revision: 2,
    category: "outdoors",
    tags: [" Night", "night", "water"],
    reason: "Too dark to see",
  };
  return {
    host,
    decide: (endpoint, changes = {}, user = curator) =>
      shop.call(endpoint, user, { ...verdict, ...changes }),
    listing: () => shop.read(`experiences/${id}`),
    isVerified: async () => (await shop.read(`hostProfiles/${host.id}`)).verified,
  };
}

test("approval files the listing, clears an old rejection and verifies the host", async () => {
  const { decide, listing, isVerified } = await submission({ rejectReason: "Blurry" });
  await decide(approveListing);
  expect(await listing()).toMatchObject({
    status: "approved",
    category: "outdoors",
    tags: ["night", "water"],
    approvedAt: shop.now(),
  });
  expect(await listing()).not.toHaveProperty("rejectReason");
  expect(await isVerified()).toBe(true);
});

test("rejection needs a reason, and verifies nobody", async () => {
  const { decide, listing, isVerified } = await submission();
  await expect(decide(rejectListing, { reason: " " })).rejects.toThrow("what to change");
  await decide(rejectListing);
  expect(await listing()).toMatchObject({ status: "rejected", rejectReason: "Too dark to see" });
  expect(await isVerified()).toBe(false);
});

describe.each([approveListing, rejectListing])("$name", (endpoint) => {
  test.each([{ revision: 3 }, { status: "archived" }, { status: "draft" }])(
    "is refused for a listing that now has %j",
    async (now) => {
      const { decide, listing } = await submission(now);
      const before = await listing();
      await expect(decide(endpoint)).rejects.toMatchObject({ reason: "conflict" });
      expect(await listing()).toEqual(before);
    },
  );

  test("is for curators only", async () => {
    const { decide, host } = await submission();
    for (const user of [host, await addAccount(shop)]) {
      await expect(decide(endpoint, {}, user)).rejects.toMatchObject({ reason: "forbidden" });
    }
  });
});

test("of two curators' verdicts, the first stands", async () => {
  const { decide, listing } = await submission();
  await decide(rejectListing);
  await expect(decide(approveListing)).rejects.toThrow("no longer waiting");
  expect((await listing()).status).toBe("rejected");
});

test.each([
  [{ currency: "ZZZ" }, "currency"],
  [{ timeZone: "Mars/Olympus" }, "timeZone"],
  [{ title: "   " }, "title"],
  [{ videoId: null }, "no finished video"],
])("a listing with %j can be rejected but not approved", async (fields, cause) => {
  const { decide } = await submission(fields);
  await expect(decide(approveListing)).rejects.toThrow(cause);
  await decide(rejectListing);
});
