import { FunctionsError, getFunctions, httpsCallable } from "firebase/functions";
import { withoutBlanks } from "../../domain/contract";
import type { Position } from "../../domain/distance";
import {
  MODEL_DEADLINES,
  moodRecommend,
  type Recommendation,
  type Wish,
} from "../../domain/mood/recommendation";
import { planTrip, type TripWish } from "../../domain/mood/tripPlan";
import { SECOND } from "../../domain/time";
import type { WithCards } from "../types/mood";
import { call } from "./call";
import { fetchApproved } from "./experiences";

/** The server's own deadline, and room for a cold start and a slow network. */
const PATIENCE = MODEL_DEADLINES.total + 15 * SECOND;

async function withCards<Advice extends Recommendation>(
  advice: Advice,
): Promise<WithCards<Advice>> {
  return { ...advice, cards: await fetchApproved(advice.recommendedIds) };
}

export async function askForIdeas(
  request: Wish & Position,
  onWords: (words: string) => void,
  cancelled: AbortSignal,
) {
  const callable = httpsCallable<unknown, Recommendation, string>(
    getFunctions(),
    moodRecommend.name,
  );
  // A stream ignores the callable's `timeout`.
  const signal = AbortSignal.any([cancelled, AbortSignal.timeout(PATIENCE)]);
  const { stream, data } = await callable.stream(withoutBlanks(request), { signal });

  // `data` settles before a whole stream ends, and never if the stream is cut short.
  async function relayWords(): Promise<never> {
    for await (const words of stream) onWords(words);
    throw new FunctionsError("unavailable");
  }

  return withCards(await Promise.race([data, relayWords()]));
}

export async function draftTrip(request: TripWish & Position) {
  return withCards(await call(planTrip, request));
}
