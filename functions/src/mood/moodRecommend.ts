import * as contracts from "../../../domain/mood/recommendation";
import { endpoint } from "../platform/endpoint";
import { spend } from "../platform/rateLimit";
import { addToHistory } from "../platform/userHistory";
import { ADVICE_LIMIT, advise, lookAround, stockReply } from "./advise";
import { summarise } from "./briefing";

export const moodRecommend = endpoint(
  contracts.moodRecommend,
  {},
  async (backend, { caller, input: { mood, prompt, ...position }, stream }) => {
    await spend(backend, caller.id, ADVICE_LIMIT);
    const around = await lookAround(backend, position);
    const experiences = around.shortlist.map(summarise);
    if (experiences.length === 0) return stockReply("nothingNearby");

    const briefing = { mood, prompt, maxPicks: contracts.MAX_CARDS, experiences };
    const advice = await advise(backend, around, briefing, stream);
    if (!stream?.signal.aborted) {
      await addToHistory<contracts.MoodSession>(backend, caller.id, "moodSessions", {
        mood: mood ?? "",
        prompt: prompt ?? "",
        recommendedIds: advice.recommendedIds,
      });
    }
    return advice;
  },
);
