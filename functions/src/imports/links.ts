import type { SocialPlatform } from "../../../domain/imports/socialImport";
import { STOP_LIMITS } from "../../../domain/trips/stops";

/** An HTTPS address on one of the platforms' own hosts. Nothing else is ever requested. */
export interface SocialLink {
  platform: SocialPlatform;
  url: URL;
}

const DOMAINS: [string, SocialPlatform][] = [
  ["tiktok.com", "tiktok"],
  ["instagram.com", "instagram"],
  ["instagr.am", "instagram"],
];

export function toSocialLink(address: string, base?: URL): SocialLink | undefined {
  if (!URL.canParse(address, base?.href)) return undefined;
  const url = new URL(address, base);
  if (!/^https?:$/.test(url.protocol) || url.username || url.password || url.port) return undefined;
  url.protocol = "https:";
  if ((url.origin + url.pathname).length > STOP_LIMITS.sourceUrl) return undefined;
  const [, platform] = DOMAINS.find(([domain]) => `.${url.hostname}`.endsWith(`.${domain}`)) ?? [];
  return platform && { platform, url };
}

/** The path stops where ASCII does, since Chinese and Japanese put no space after a link. */
const WEB_ADDRESS = /https?:\/\/[^/]+[!-~]*/i;
const WITHOUT_PUNCTUATION = /[\p{L}\p{N}].*[\p{L}\p{N}/_-]/u;

/** The first supported link in a pasted text, with or without its "https://". */
export function findSocialLink(text: string): SocialLink | undefined {
  return text
    .split(/\s+/)
    .map((word) => WITHOUT_PUNCTUATION.exec(WEB_ADDRESS.exec(word)?.[0] ?? word)?.[0] ?? "")
    .filter((address) => address.includes("/"))
    .map((address) => toSocialLink(URL.canParse(address) ? address : `https://${address}`))
    .find(Boolean);
}

const TIKTOK_POST = /^\/(@[\w.-]*)\/(?:video|photo)\/(\d+)/;
const INSTAGRAM_POST = /^(?!\/share\/)(?:\/[\w.]+)?\/(p|reel|tv)s?\/(?!audio\/)([\w-]+)/;

/** A post's one true address. Short links and other pages have none. */
export function postAddress({ platform, url }: SocialLink): string | undefined {
  if (platform === "tiktok") {
    const [, author, id] = TIKTOK_POST.exec(url.pathname) ?? [];
    // oEmbed knows a photo post only under /video/.
    return id && `https://www.tiktok.com/${author}/video/${id}`;
  }
  const [, kind, code] = INSTAGRAM_POST.exec(url.pathname) ?? [];
  return code && `https://www.instagram.com/${kind}/${code}/`;
}

export function isLoginPage({ url }: SocialLink): boolean {
  return /^\/(accounts\/login|challenge|login)\b/.test(url.pathname);
}
