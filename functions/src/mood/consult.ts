import { z } from "zod";
import { MODEL_DEADLINES, type Recommendation } from "../../../domain/mood/recommendation";
import type { EndpointRequest } from "../platform/endpoint";
import type { ChatTurn, LanguageModel } from "../providers/languageModel";
import { type Briefing, toTurns } from "./briefing";
import { requirePolite, showablePart } from "./manners";

export type ReplyStream = EndpointRequest<string>["stream"];

const MAX_OUTPUT_LENGTH = 3000;

/** Where the sentences end. Models like to wrap JSON in a code fence. */
const PICKS_START = /\{\s*"|```/;

const picks = z.object({ ids: z.array(z.unknown()) });

/** Asks the model, passing its words on as they prove polite. Throws on any answer it can't use. */
export async function consult(
  model: LanguageModel,
  briefing: Briefing,
  stream?: ReplyStream,
): Promise<Recommendation> {
  let output = "";
  let shownLength = 0;

  async function show(text: string) {
    if (text.length <= shownLength) return;
    await stream?.sendChunk(text.slice(shownLength));
    shownLength = text.length;
  }

  for await (const piece of withinDeadlines(model, toTurns(briefing), stream?.signal)) {
    output += piece;
    if (output.length > MAX_OUTPUT_LENGTH) throw new Error("The model's reply was too long.");
    await show(showablePart(sentencesOf(output)));
  }

  const reply = sentencesOf(output).trimEnd();
  const recommendedIds = offeredIdsIn(output.slice(output.search(PICKS_START)), briefing);
  if (!reply || recommendedIds.length === 0) throw new Error("The model's reply was incomplete.");
  requirePolite(reply);
  await show(reply);
  return { source: "model", reply, recommendedIds };
}

function sentencesOf(output: string): string {
  const [sentences = ""] = output.trimStart().split(PICKS_START, 1);
  return sentences;
}

function offeredIdsIn(ending: string, { experiences, maxPicks }: Briefing): string[] {
  const json = ending.slice(ending.indexOf("{"), ending.lastIndexOf("}") + 1);
  return [...new Set(picks.parse(JSON.parse(json)).ids)]
    .flatMap((id) => experiences.find((offered) => offered.id === id)?.id ?? [])
    .slice(0, maxPicks);
}

async function* withinDeadlines(model: LanguageModel, turns: ChatTurn[], cancelled?: AbortSignal) {
  const patience = new AbortController();
  const giveUpAfter = (delay: number, why: string) =>
    setTimeout(() => patience.abort(new Error(why)), delay);
  const awaitNextPiece = () => giveUpAfter(MODEL_DEADLINES.silence, "The model went silent.");

  const total = giveUpAfter(MODEL_DEADLINES.total, "The model took too long.");
  let silence = awaitNextPiece();
  try {
    const signal = cancelled ? AbortSignal.any([patience.signal, cancelled]) : patience.signal;
    for await (const piece of model.complete(turns, signal)) {
      clearTimeout(silence);
      silence = awaitNextPiece();
      yield piece;
    }
  } finally {
    clearTimeout(total);
    clearTimeout(silence);
  }
}
