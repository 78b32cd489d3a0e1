import MiniSearch from "minisearch";
import type { Experience } from "../../../domain/catalogue/experience";
import { distanceKm } from "../../../domain/distance";
import type { MatchQuery } from "../../../domain/imports/socialImport";
import { foldedWords } from "../../../domain/words";

const MAX_MATCHES = 5;
const SHORT_WALK_KM = 1;

const FILLER_WORDS = new Set(
  `about after all and are best but can down ever for from had has have here how inside into its just
  not off one our out over that the then there this through under was were what when where who with
  you your`.split(/\s+/),
);

function toTerm(word: string): string | null {
  return word.length < 3 || FILLER_WORDS.has(word) ? null : word.replace(/s$/, "");
}

/** Shared words and nearness to the post's place each score up to 1. With neither, it's no match. */
export function rankMatches(candidates: Experience[], query: MatchQuery): string[] {
  const index = new MiniSearch<Experience>({
    fields: ["title", "tags", "category"],
    tokenize: foldedWords,
    processTerm: toTerm,
  });
  index.addAll(candidates);
  const hits = index.search(query.text, { boost: { title: 2 } });
  const topScore = hits[0]?.score ?? 1;
  const likeness = new Map(hits.map(({ id, score }) => [id, score / topScore]));
  const nearness = (experience: Experience) =>
    query.isPostsPlace ? Math.max(0, 1 - distanceKm(query, experience) / SHORT_WALK_KM) : 0;

  return candidates
    .map((one) => ({ id: one.id, score: (likeness.get(one.id) ?? 0) + nearness(one) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_MATCHES)
    .map(({ id }) => id);
}
