import fc from "fast-check";
import { findSocialLink, postAddress } from "./links";

const TIKTOK = "https://www.tiktok.com/@wren.abroad/video/7301";
const INSTAGRAM = "https://www.instagram.com/p/C_x-1/";

test.each([
  [`${TIKTOK}?_r=1&_t=8k`, TIKTOK],
  ["https://m.tiktok.com/@wren.abroad/photo/7301", TIKTOK],
  ["  HTTP://TikTok.com/@wren.abroad/video/7301\n", TIKTOK],
  [`Look at this (${TIKTOK}), then call me!`, TIKTOK],
  [`これ見て${TIKTOK}すごい`, TIKTOK],
  [`Tickets at https://shop.example/a and the clip:${TIKTOK}.`, TIKTOK],
  [`${INSTAGRAM}?igsh=MWx0#top`, INSTAGRAM],
  ["instagram.com/p/C_x-1", INSTAGRAM],
  ["“www.instagram.com/wren.abroad/p/C_x-1”", INSTAGRAM],
  ["https://instagr.am/p/C_x-1", INSTAGRAM],
  ["https://www.instagram.com/reels/C_x-1/", "https://www.instagram.com/reel/C_x-1/"],
  ["https://www.instagram.com/tv/C_x-1/", "https://www.instagram.com/tv/C_x-1/"],
])("finds the post in %j", (pasted, address) => {
  expect(postAddress(findSocialLink(pasted))).toBe(address);
});

test.each([
  "https://vm.tiktok.com/ZMabc/",
  "https://www.tiktok.com/@wren.abroad",
  "https://www.instagram.com/share/reel/BAbc/",
  "https://www.instagram.com/reels/audio/123/",
])("accepts %j, which names no post by itself", (pasted) => {
  expect(postAddress(findSocialLink(pasted))).toBeUndefined();
});

test.each([
  "",
  "I saw it on tiktok.com yesterday",
  "https://videos.example/watch?v=1",
  "https://tiktok.com.lookalike.example/@a/video/1",
  "https://nottiktok.com/@a/video/1",
  "https://instagram.co/p/abc/",
  "https://www.\u0456nstagram.com/p/abc/",
  "https://tiktok.com。lookalike.example/@a/video/1",
  "https://www.tiktok.com@lookalike.example/@a/video/1",
  "https://lookalike.example\\@www.tiktok.com/@a/video/1",
  "https://lookalike.example/www.instagram.com/p/abc/",
  "https://lookalike.example/?next=https://www.instagram.com/p/abc/",
  "https://lookalike.example#.instagram.com/p/abc/",
  "https://name:word@www.instagram.com/p/abc/",
  "https://www.instagram.com:8443/p/abc/",
  "ftp://www.instagram.com/p/abc/",
  "javascript://www.instagram.com/p/abc/",
])("finds no supported link in %j", (pasted) => {
  expect(findSocialLink(pasted)).toBeUndefined();
});

test("whatever is pasted, a link that it finds is HTTPS on a platform's own host", () => {
  const pieces = "https:// http:// tiktok.com instagram.com other.example www. / \\ @ : . ? # %2e";
  const pasted = fc.string({ unit: fc.constantFrom(" ", ...pieces.split(" ")) });
  fc.assert(
    fc.property(pasted, (text) => {
      const link = findSocialLink(text);
      return !link || /^https:\/\/([^/@:]*\.)?(tiktok|instagram)\.com\//.test(link.url.href);
    }),
    { seed: 11, numRuns: 5000 },
  );
});
