import { warn } from "firebase-functions/logger";
import type { SocialPost } from "../../../domain/imports/socialImport";
import { Refusal } from "../../../domain/refusal";
import { SECOND } from "../../../domain/time";
import type { SocialTransport } from "../providers/socialTransport";
import { isLoginPage, postAddress, type SocialLink, toSocialLink } from "./links";
import { readInstagramPage, readTikTokEmbed } from "./metadata";

export const FETCH_LIMITS = { time: 6 * SECOND, bytes: 1_000_000, redirects: 5 };

const HEADERS = { "User-Agent": "Oddjaunt/1.0 (link preview)", "Accept-Language": "en" };

/** Where each platform describes a post, and how to read that. */
const SOURCES = {
  tiktok: {
    addressFor: (post: string) => `https://www.tiktok.com/oembed?url=${encodeURIComponent(post)}`,
    read: readTikTokEmbed,
  },
  instagram: { addressFor: (post: string) => post, read: readInstagramPage },
};

/** Refuses a link that leads off the platforms. Any other trouble gives a post with no metadata. */
export async function fetchPost(
  transport: SocialTransport,
  pasted: SocialLink,
): Promise<SocialPost> {
  const visit = visitor(transport);
  let link = pasted;
  try {
    // A short link has to be followed to learn which post it means.
    link = (await visit(pasted, postAddress)).link;
    const post = postAddress(link);
    if (!post) return barePost(pasted);

    const { addressFor, read } = SOURCES[link.platform];
    const { body } = await visit({ ...link, url: new URL(addressFor(post)) });
    return { ...barePost(link), ...(body && read(body)) };
  } catch (error) {
    if (error instanceof Refusal) throw error;
    warn(`Couldn't read a post from ${link.platform}.`, error);
    return barePost(link);
  }
}

function barePost(link: SocialLink): SocialPost {
  const { platform, url } = link;
  return { platform, url: postAddress(link) ?? url.origin + url.pathname };
}

/** Follows redirects by hand, to judge each one. All its visits share one allowance. */
function visitor(transport: SocialTransport) {
  const signal = AbortSignal.timeout(FETCH_LIMITS.time);
  let redirects = 0;

  return async function visit(
    link: SocialLink,
    isFarEnough?: (link: SocialLink) => unknown,
  ): Promise<{ link: SocialLink; body?: string }> {
    if (isLoginPage(link) || isFarEnough?.(link)) return { link };
    const response = await transport(link.url.href, {
      headers: HEADERS,
      redirect: "manual",
      signal,
    });
    if (response.ok) return { link, body: await readStart(response) };

    await response.body?.cancel();
    const location = response.headers.get("Location");
    if (!location) return { link };
    const next = toSocialLink(location, link.url);
    if (!next) throw new Refusal("unsupported-link");
    if (++redirects > FETCH_LIMITS.redirects) throw new Error("Too many redirects.");
    return visit(next, isFarEnough);
  };
}

/** A page's tags are at its top, so the rest of a long one is left unread. */
async function readStart({ body }: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let bytes = 0;
  for await (const chunk of body ?? []) {
    chunks.push(chunk);
    bytes += chunk.length;
    if (bytes >= FETCH_LIMITS.bytes) break;
  }
  return Buffer.concat(chunks).toString("utf8", 0, FETCH_LIMITS.bytes);
}
