import { z } from "zod";
import { contract } from "../contract";
import { latitude, longitude, makeOptional, textUpTo } from "../fields";
import { type Place, PLACE_QUERY_LIMIT } from "../places";
import type { Instant } from "../time";

export type SocialPlatform = "tiktok" | "instagram";

/** The longest caption either platform allows is TikTok's. */
export const CAPTION_LIMIT = 4000;
/** A share can hold a whole caption as well as its link. */
const PASTE_LIMIT = 5000;

/** A post as far as its platform would show it, which may be no further than the address. */
export interface SocialPost {
  platform: SocialPlatform;
  /** Without the tracking parameters that say who shared it. */
  url: string;
  caption?: string;
  thumbnailUrl?: string;
}

/** users/{userId}/imports/{id} */
export interface SocialImport extends SocialPost {
  id: string;
  userId: string;
  guessedPlace?: string;
  createdAt: Instant;
}

export interface ImportPreview extends SocialPost {
  guessedPlace?: string;
  /** Where `guessedPlace` is. */
  place?: Place;
}

/** `url` is whatever was pasted or shared. The position favours the nearer of two namesakes. */
export const importSocial = contract(
  "importSocial",
  z.object({
    url: textUpTo(PASTE_LIMIT),
    lat: makeOptional(latitude),
    lon: makeOptional(longitude),
  }),
).gives<ImportPreview>();

/** The catalogue experiences around a position that are most like a post. */
export const matchImport = contract(
  "matchImport",
  z.object({
    text: textUpTo(CAPTION_LIMIT + 2 * PLACE_QUERY_LIMIT),
    lat: latitude,
    lon: longitude,
    /** The position is the post's own place, so being a short walk from it counts too. */
    isPostsPlace: z.boolean(),
  }),
).gives<{ experienceIds: string[] }>();

export type MatchQuery = z.infer<typeof matchImport.input>;
