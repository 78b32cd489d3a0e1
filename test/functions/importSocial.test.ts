import { standInSocialTransport } from "../../dev/standIns/social/transport";
import { FETCH_LIMITS } from "../../functions/src/imports/fetchPost";
import { IMPORT_LIMIT, importSocial, matchImport } from "../../functions/src/imports/importSocial";
import { spend } from "../../functions/src/platform/rateLimit";
import { openBackend } from "../support/backend";
import { addListed } from "../support/listings";
import { anAccount } from "../support/models";
import { urlOf } from "../support/stack";

const UNSUPPORTED = {
  reason: "unsupported-link",
  message: "That link isn't from a supported platform.",
};
const standIn = standInSocialTransport(`${urlOf("standIns")}/social`);

let backend, user, requested;
beforeEach(() => {
  user = anAccount();
  requested = [];
  backend = openBackend({
    socialTransport(url, options) {
      requested.push(url);
      // With any other setting, the real transport would follow redirects unchecked.
      return options.redirect === "manual" ? standIn(url, options) : Promise.reject(new Error());
    },
  });
});
afterEach(() => backend.close());

const paste = (url) => backend.call(importSocial, user, { url });
const instagram = (code) => `https://www.instagram.com/p/${code}/`;
const stored = async () =>
  (await backend.db.collection(`users/${user.id}/imports`).get()).docs.map((one) => one.data());

test("previews a post and stores it without its tracking parameters", async () => {
  const post = {
    platform: "instagram",
    url: instagram("pin"),
    caption: expect.stringContaining("Gongs at sunrise & the whole city"),
    thumbnailUrl: `${urlOf("standIns")}/media/samples/yoga.jpg`,
    guessedPlace: "Miradouro da Senhora do Monte",
  };

  const preview = await paste(`${instagram("pin")}?igsh=abc`);

  expect(preview).toMatchObject({ ...post, place: { lat: 38.7191, lon: -9.1328 } });
  expect(await stored()).toEqual([
    { ...post, id: expect.any(String), userId: user.id, createdAt: expect.anything() },
  ]);
});

test.each([
  ["tiktok", "https://vm.tiktok.com/ZMabc123/"],
  ["tiktok", "https://vt.tiktok.com/ZSabc123/"],
  ["tiktok", "https://www.tiktok.com/t/ZTabc123/"],
  ["tiktok", "https://www.tiktok.com/@user.name/video/7301?_r=1"],
  ["tiktok", "https://www.tiktok.com/@user.name/photo/7302"],
  ["tiktok", "https://m.tiktok.com/v/7303.html"],
  ["tiktok", "Check out Wren's video! #TikTok https://vm.tiktok.com/ZMabc123/. So good"],
  ["instagram", "https://www.instagram.com/p/Cabc/?igsh=MWx0"],
  ["instagram", "https://www.instagram.com/reel/Cabc/"],
  ["instagram", "https://www.instagram.com/reels/Cabc/"],
  ["instagram", "https://www.instagram.com/tv/Cabc/"],
  ["instagram", "https://www.instagram.com/share/BAbc"],
  ["instagram", "https://www.instagram.com/share/reel/BAbc/"],
  ["instagram", "http://instagr.am/p/Cabc/"],
])("reads the %s link %s", async (platform, link) => {
  const text = expect.any(String);
  expect(await paste(link)).toMatchObject({
    platform,
    caption: text,
    thumbnailUrl: text,
    guessedPlace: text,
  });
});

test.each([
  ["Dinner 📍Praça do Comércio, Lisbon #alfama", "Praça do Comércio"],
  ["All Sunday at LX Factory in Lisbon", "LX Factory"],
  ["#fyp #tokyofood #GoldenGai", "Golden Gai"],
  ["📍 my happy place\n#visitberlin", "Berlin"],
  ["Dancing at Central until late #Golden", undefined],
])("guesses the place in %j", async (title, place) => {
  backend.socialTransport = async () => Response.json({ title });
  expect((await paste("tiktok.com/@a/video/1")).guessedPlace).toBe(place);
});

test("keeps the preview when Photon fails", async () => {
  backend.photonUrl = `${urlOf("standIns")}/nothing-here`;
  const preview = await paste(instagram("pin"));
  expect(preview).toHaveProperty("caption");
  expect(preview).not.toHaveProperty("guessedPlace");
});

test.each([
  "https://videos.example/watch?v=1",
  "https://www.instagram.com.lookalike.example/p/pin/",
  "https://www.tiktok.com@lookalike.example/@a/video/1",
  "no link at all",
])("refuses %j without a request", async (link) => {
  await expect(paste(link)).rejects.toMatchObject(UNSUPPORTED);
  expect(requested).toEqual([]);
});

test.each(["https://vm.tiktok.com/offsite/", instagram("offsite")])(
  "doesn't follow %s off the platform",
  async (link) => {
    await expect(paste(link)).rejects.toMatchObject(UNSUPPORTED);
    expect(requested).toEqual([link]);
    expect(await stored()).toEqual([]);
  },
);

test.each([
  ["a login wall", instagram("private"), 1],
  ["a short link to a login wall", "https://www.instagram.com/share/private", 1],
  ["a removed post", instagram("removed"), 1],
  ["an unavailable video", "https://www.tiktok.com/@a/video/404", 1],
  ["a page that never finishes", instagram("slow"), 1],
  ["endless redirects", "https://vm.tiktok.com/loop/", FETCH_LIMITS.redirects + 1],
])("%s gives the empty result", async (_, url, requests) => {
  expect(await paste(url)).toStrictEqual({ url, platform: expect.any(String) });
  expect(requested).toHaveLength(requests);
});

test("reads only the start of an endless page", async () => {
  let sent = 0;
  const page = new ReadableStream({
    start: (body) => body.enqueue(Buffer.from(`<meta property="og:title" content='A: "Tiles"'>`)),
    pull(body) {
      sent += 10_000;
      body.enqueue(Buffer.alloc(10_000, "x"));
    },
  });
  backend.socialTransport = async () => new Response(page);

  expect((await paste(instagram("long"))).caption).toBe("Tiles");
  expect(sent).toBeLessThan(FETCH_LIMITS.bytes * 1.1);
});

test("imports are limited per user", async () => {
  await Promise.all(
    Array.from({ length: IMPORT_LIMIT.most - 1 }, () => spend(backend, user.id, IMPORT_LIMIT)),
  );
  await paste(instagram("pin"));
  await expect(paste(instagram("pin"))).rejects.toMatchObject({ reason: "rate-limited" });
  expect(requested).toHaveLength(1);
});

test("matches experiences by their words, and by being at the post's place", async () => {
  const place = { lat: 38.7191, lon: -9.1328 };
  const [both, alike, nextDoor] = await addListed(backend, [
    { title: "Sunrise gongs", ...place },
    { title: "Sound bath", tags: ["gong", "sunrise"] },
    { title: "Tile painting", ...place, lat: 38.727 },
    { title: "Supper with the neighbours" },
    { title: "Sunrise gongs", ...place, status: "archived" },
  ]);
  const match = async (isPostsPlace) =>
    (
      await backend.call(matchImport, user, {
        ...place,
        text: "GÓNGS with the #sunrise",
        isPostsPlace,
      })
    ).experienceIds;

  expect(await match(true)).toEqual([both.id, alike.id, nextDoor.id]);
  expect(await match(false)).toEqual([both.id, alike.id]);
});
