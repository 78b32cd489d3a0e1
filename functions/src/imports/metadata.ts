import { parse } from "node-html-parser";
import { z } from "zod";
import { CAPTION_LIMIT, type SocialPost } from "../../../domain/imports/socialImport";

export type Metadata = Pick<SocialPost, "caption" | "thumbnailUrl">;

const pictureAddress = z.url({ protocol: /^https?$/ }).max(2000);

const oEmbed = z.object({ title: z.string().nullish(), thumbnail_url: z.string().nullish() });

/** `NAME on Instagram: "CAPTION"`, or `44K likes, 214 comments - HANDLE on DATE: "CAPTION".` */
const QUOTED_CAPTION = /: ["“](.*?)(?:["”]\.?)?$/s;

function tidy(text: string | null | undefined, picture: unknown): Metadata {
  const caption = text?.slice(0, CAPTION_LIMIT).toWellFormed().trim();
  const thumbnailUrl = pictureAddress.safeParse(picture).data;
  return { ...(caption && { caption }), ...(thumbnailUrl && { thumbnailUrl }) };
}

export function readTikTokEmbed(json: string): Metadata {
  const { title, thumbnail_url } = oEmbed.parse(JSON.parse(json));
  return tidy(title, thumbnail_url);
}

export function readInstagramPage(html: string): Metadata {
  const page = parse(html);
  const tag = (name: string) =>
    page.querySelector(`meta[property="og:${name}"]`)?.getAttribute("content")?.trim() ?? "";
  const captionIn = (name: string) => QUOTED_CAPTION.exec(tag(name))?.[1];

  // A login wall served in place of the post has tags too, with the logo as its picture.
  if (/^(Login • )?Instagram$/.test(tag("title"))) return {};
  return tidy(captionIn("title") ?? captionIn("description"), tag("image"));
}
