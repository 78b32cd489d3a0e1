import { type Mood, MOODS } from "../../../domain/mood/recommendation";
import { foldedWords } from "../../../domain/words";
import type { Briefing, Summary } from "../../../functions/src/mood/briefing";

/** The words that suggest each mood, in a prompt or a listing, and a line to greet it with. */
const VOICES: Record<Mood, { words: string; opener: string }> = {
  chaos: {
    words: "wild crazy bored weird funny games playful competitive lively neon adventure",
    opener: "Chaos? Finally, someone with a sense of occasion.",
  },
  chill: {
    words: "wellness calm relax tired stressed hungover quiet slow steam sauna spa cosy",
    opener: "Ah, the ambition of a house cat. I respect it.",
  },
  rave: {
    words: "dance dancing party club techno disco bass warehouse loud",
    opener: "Sleep is a rumour anyway.",
  },
  romantic: {
    words: "date love partner anniversary couple candlelit intimate stars lanterns sunset",
    opener: "Look who caught feelings. Dinner and a film can sit this one out.",
  },
  curious: {
    words: "arts learn history hidden secret science craft eerie museum culture",
    opener: "Nosy. My favourite quality in a person.",
  },
};

const termsOf = (text: string) =>
  foldedWords(text)
    .filter((word) => word.length > 2 && !["and", "for", "the", "with"].includes(word))
    .map((word) => word.replace(/s$/, ""));

const moodTerms = (mood: Mood) => termsOf(`${mood} ${VOICES[mood].words}`);
const countShared = (a: string[], b: string[]) => a.filter((term) => b.includes(term)).length;
const amountOf = ({ price }: Summary) => Number(price.replace(/[^\d.]/g, ""));

/** Ranks the summaries by the words they share with the wish. No language model is involved. */
export function answerTo(briefing: Briefing): { sentences: string; ids: string[] } {
  const { prompt = "", tripDays, maxPicks, experiences } = briefing;
  const typed = termsOf(prompt);
  const mood = briefing.mood ?? MOODS.find((one) => countShared(typed, moodTerms(one)) > 0);
  const isThrifty = /\b(cheap|budget|broke|free)/i.test(prompt);

  function fit({ title, category, tags }: Summary): number {
    const terms = termsOf([title, category, ...tags].join(" "));
    const moodFit = mood ? countShared([...termsOf(mood), ...moodTerms(mood)], terms) : 0;
    return 2 * countShared(typed, terms) + moodFit;
  }

  const fitting = experiences.filter((summary) => fit(summary) > 0);
  const picks = (fitting.length > 0 ? fitting : experiences)
    .toSorted((a, b) => fit(b) - fit(a))
    .slice(0, maxPicks);
  if (isThrifty) picks.sort((a, b) => amountOf(a) - amountOf(b));

  const onTarget = mood ? VOICES[mood].opener : "Oddly specific. I like it.";
  const opener =
    fitting.length > 0 || isThrifty ? onTarget : "Nothing here fits that, so I'm improvising.";
  const best = `“${picks[0]?.title}”`;
  const pitch = tripDays
    ? `I built your trip around ${best}, so try to act spontaneous.`
    : `Start with ${best} and thank me later.`;
  return { sentences: `${opener} ${pitch}`, ids: picks.map(({ id }) => id) };
}
