import { z } from "zod";
import { contract } from "../contract";
import { latitude, longitude, makeOptional, textUpTo } from "../fields";
import { type Instant, SECOND } from "../time";

export const MOODS = ["chaos", "chill", "rave", "romantic", "curious"] as const;
export type Mood = (typeof MOODS)[number];

export const moodName = z.enum(MOODS, `Choose one of ${MOODS.join(", ")}.`);

export const PROMPT_LIMIT = 500;
export const MAX_CARDS = 5;

/** How long the model may stay silent, and how long it may take in all, before the fallback. */
export const MODEL_DEADLINES = { silence: 8 * SECOND, total: 30 * SECOND };

/** What Bored AI says when the words aren't the model's. */
export const STOCK_REPLIES = {
  favourites: "My brain's buffering. Here are some crowd favourites.",
  nothingNearby: "Even I can't work with an empty map. Try another city.",
  nothingOpen: "Nothing around here has a free seat on those days. Try other dates.",
} as const;

/** What the traveller is in the mood for: a chip, their own words, or both. */
export interface Wish {
  mood?: Mood;
  prompt?: string;
}

export interface Recommendation {
  source: "model" | keyof typeof STOCK_REPLIES;
  /** Replaces whatever was streamed, which a failed model leaves unfinished. */
  reply: string;
  recommendedIds: string[];
}

/** users/{userId}/moodSessions/{id} */
export interface MoodSession {
  id: string;
  userId: string;
  mood: string;
  prompt: string;
  recommendedIds: string[];
  createdAt: Instant;
}

/** Streams the reply a few words at a time. */
export const moodRecommend = contract(
  "moodRecommend",
  z
    .object({
      mood: makeOptional(moodName),
      prompt: makeOptional(textUpTo(PROMPT_LIMIT)),
      lat: latitude,
      lon: longitude,
    })
    .refine(({ mood, prompt }) => Boolean(mood ?? prompt), "Pick a mood or say how you feel."),
).gives<Recommendation, string>();
