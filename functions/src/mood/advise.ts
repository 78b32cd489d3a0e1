import { warn } from "firebase-functions/logger";
import type { Experience } from "../../../domain/catalogue/experience";
import type { Position } from "../../../domain/distance";
import type { FeedEntry } from "../../../domain/feed/entries";
import { MAX_CARDS, type Recommendation, STOCK_REPLIES } from "../../../domain/mood/recommendation";
import { MINUTE } from "../../../domain/time";
import { findNearbyEntries } from "../feed/nearbyEntries";
import { readShortlist } from "../feed/shortlist";
import type { Backend } from "../platform/backend";
import type { RateLimit } from "../platform/rateLimit";
import type { Briefing } from "./briefing";
import { consult, type ReplyStream } from "./consult";
import { mostBooked } from "./favourites";

/** Moods and trip plans share it, since both cost the model's time. */
export const ADVICE_LIMIT: RateLimit = {
  name: "boredAi",
  most: 30,
  per: 10 * MINUTE,
  message: "Even Bored AI needs a breather.",
};

export interface Surroundings {
  /** Everything nearby. */
  entries: FeedEntry[];
  /** The part of it that the model may hear of. */
  shortlist: Experience[];
}

export async function lookAround(backend: Backend, position: Position): Promise<Surroundings> {
  const entries = await findNearbyEntries(backend, position);
  return { entries, shortlist: await readShortlist(backend, entries) };
}

export function stockReply(
  source: keyof typeof STOCK_REPLIES,
  recommendedIds: string[] = [],
): Recommendation {
  return { source, reply: STOCK_REPLIES[source], recommendedIds };
}

/** The model's picks or, whatever goes wrong with it, the crowd's. */
export async function advise(
  backend: Backend,
  { entries, shortlist }: Surroundings,
  briefing: Briefing,
  stream?: ReplyStream,
): Promise<Recommendation> {
  try {
    if (backend.languageModel) return await consult(backend.languageModel, briefing, stream);
  } catch (error) {
    if (!stream?.signal.aborted) warn(`Bored AI fell back on favourites. ${String(error)}`);
  }
  // Where fewer than five have been booked, the rest are level on none.
  const ranked = [...(await mostBooked(backend, entries)), ...shortlist.map(({ id }) => id)];
  return stockReply("favourites", [...new Set(ranked)].slice(0, MAX_CARDS));
}
