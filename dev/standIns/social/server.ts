import { type Request, type Response, Router } from "express";
import { stableNumber } from "../../seed/stable";
import { type SamplePost, samplePost } from "./posts";

/** What goes wrong for a link whose last part is one of these codes. */
const MISHAPS = new Map<string, (response: Response) => unknown>([
  ["private", (response) => response.redirect("https://www.instagram.com/accounts/login/")],
  ["removed", (response) => response.sendStatus(404)],
  ["offsite", (response) => response.redirect("https://elsewhere.example/")],
  ["loop", (response) => response.redirect("https://vm.tiktok.com/loop/")],
  ["slow", (response) => response.type("html").write("<html>")],
]);

const UNAVAILABLE_VIDEO = "404";

function thumbnailOf({ scene }: SamplePost, request: Request): string {
  const path = scene ? `/media/samples/${scene}.jpg` : "/social/expired.jpg";
  return `${request.protocol}://${request.host}${path}`;
}

const toEntities = (text: string) =>
  text.replace(/[^\w ]/gu, (character) => `&#x${character.codePointAt(0)?.toString(16)};`);

function instagramPage(post: SamplePost, request: Request): string {
  const tags = Object.entries({
    title: `Wren Abroad on Instagram: "${post.caption}"`,
    description: `12K likes, 87 comments - wren.abroad on May 4, 2026: "${post.caption}". `,
    image: thumbnailOf(post, request),
  }).map(([name, content]) => `<meta property="og:${name}" content="${toEntities(content)}" />`);
  return `<!DOCTYPE html><html><head>${tags.join("")}</head><body></body></html>`;
}

/** TikTok's and Instagram's answers, at `/<host>/<path>`. docs/importing.md lists the samples. */
export function socialRouter(): Router {
  const router = Router();
  router.get("/expired.jpg", (_request, response) => response.sendStatus(403));

  router.use((request, response, next) => {
    const mishap = MISHAPS.get(request.path.split("/").findLast(Boolean) ?? "");
    return mishap ? mishap(response) : next();
  });

  router.get("/www.tiktok.com/oembed", (request, response) => {
    const id = /\/video\/(\d+)$/.exec(String(request.query.url))?.[1];
    if (!id || id === UNAVAILABLE_VIDEO) {
      return response.status(400).json({ message: "Something went wrong", code: 400 });
    }
    const post = samplePost(id);
    return response.json({
      version: "1.0",
      type: "video",
      title: post.caption,
      author_name: "Wren Abroad",
      thumbnail_url: thumbnailOf(post, request),
      provider_name: "TikTok",
    });
  });

  router.get(/^\/(v[mt]\.tiktok\.com|[\w.]*tiktok\.com\/[tv])\/\w/, (request, response) => {
    const id = stableNumber(request.path, 1e9);
    response.redirect(301, `https://www.tiktok.com/@wren.abroad/video/7${id}?_r=1`);
  });

  router.get("/:host/share{/:kind}/:code", (request, response) =>
    response.redirect(`https://www.instagram.com/reel/${request.params.code}/?igsh=c2hhcmU`),
  );

  router.get("/www.instagram.com/:kind/:code", (request, response) =>
    response.send(instagramPage(samplePost(request.params.code), request)),
  );

  return router;
}
