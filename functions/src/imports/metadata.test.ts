import { CAPTION_LIMIT } from "../../../domain/imports/socialImport";
import { readInstagramPage, readTikTokEmbed } from "./metadata";

const page = (tags) =>
  Object.entries(tags)
    .map(([name, content]) => `<meta content="${content}" property="og:${name}">`)
    .join("");

test("decodes Instagram's caption and picture", () => {
  const html = page({
    title:
      "Ana on Instagram: &quot;She said: &quot;caf&#xe9; &amp; cake&quot;\n&#x1f4cd; &lt;b&gt;&quot;",
    image: "https://cdn.example/a.jpg?x=1&amp;y=2",
  });
  expect(readInstagramPage(html)).toEqual({
    caption: 'She said: "café & cake"\n📍 <b>',
    thumbnailUrl: "https://cdn.example/a.jpg?x=1&y=2",
  });
});

test("takes the caption from the description when the title has none", () => {
  const description = "44K likes, 214 comments - ana on May 4, 2026: &quot;Tiles!&quot;. ";
  expect(readInstagramPage(page({ title: "Ana (@ana)", description }))).toEqual({
    caption: "Tiles!",
  });
});

test("reads nothing from a login page or a page without tags", () => {
  const login = page({ title: "Instagram", image: "https://cdn.example/logo.png" });
  expect(readInstagramPage(login)).toEqual({});
  expect(readInstagramPage("<html></html>")).toEqual({});
});

test("copes with TikTok fields that are missing, unusable or too long", () => {
  const read = (embed) => readTikTokEmbed(JSON.stringify(embed));
  expect(read({})).toEqual({});
  expect(read({ title: " ", thumbnail_url: "file:///picture.jpg" })).toEqual({});
  expect(read({ title: "a".repeat(9000) }).caption).toHaveLength(CAPTION_LIMIT);
});
