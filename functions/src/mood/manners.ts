import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from "obscenity";
import { fold } from "../../../domain/words";

/** Foods, places and plain words that have a rude word inside. Written without accents. */
const INNOCENT = `artisanal, assort, booby, cockpit, cum laude, cumin, dickinson, dos negros,
  fagiol, fukagawa, fukui, fukuoka, fukushima, gowanus, kanal, moby dick, mole negro, penistone,
  pissaladiere, pissarro, rapeseed, rio negro, scat sing, shiitake, shitamachi, spotted dick,
  titter`.split(/,\s+/);

const profanities = englishDataset.build();
const profanity = new RegExpMatcher({
  ...profanities,
  ...englishRecommendedTransformers,
  whitelistedTerms: [...(profanities.whitelistedTerms ?? []), ...INNOCENT],
});

const anyOf = (words: string) => `(?:${words.trim().split(/\s+/).join("|")})`;

const NAME_CALLING = anyOf(`brainless cretins? dimwits? dumb(?:ass|est)? halfwits? idiot(?:s|ic)?
  imbeciles? loser moron(?:s|ic)? pathetic scumbags? stupid(?:est|ity)? worthless`);

/** Fine for a Tuesday or a museum, and an insult when said of the traveller. */
const UNKIND =
  anyOf(`annoying basic bore boring clown clueless coward creep disgrace disgusting dull
  embarrassment failure fat fool freak hopeless ignorant jerk joke lame lazy losers pig slob
  tasteless trash ugly unlovable useless waste`);

const FILLER =
  anyOf(`a an absolute(?:ly)? being bit clearly complete(?:ly)? honestly just kind kinda
  little most of pretty quite really sad so such the too total(?:ly)? truly utter(?:ly)? very way`);

const PERSON_NOUN = anyOf("creature git human lump man person sod thing tourist woman");

const INSULTS = [
  NAME_CALLING,
  `you(?:'re| are| look| sound| seem| must be)(?: ${FILLER})* ${UNKIND}`,
  `you(?: ${FILLER}| ${UNKIND})* ${UNKIND}(?: ${FILLER})?(?: ${PERSON_NOUN})?(?=[.,!?]|$)`,
  "you(?: have|'ve got| have got) no (?:brains?|friends|life|personality|taste)",
  `your (?:face|life|personality|question|taste) is(?: ${FILLER})* ${UNKIND}`,
  `(?:how|what an?) ${UNKIND} you (?:are|look|sound)`,
  "(?:nobody|no one) (?:likes|loves|wants|cares about) you",
  "i hate you|you suck|shut up|get a life|kill yourself|kys",
].map((pattern) => new RegExp(`\\b(?:${pattern})\\b`));

const SPELLED_OUT = /\b(?:[a-z][ .-]){3,}[a-z]\b/g;

export function isOffensive(text: string): boolean {
  const plain = fold(text)
    .replaceAll("’", "'")
    .replace(SPELLED_OUT, (letters) => letters.replace(/\W/g, ""));
  const unstyled = plain.replace(/[\s*_"“”]+/g, " ");
  return profanity.hasMatch(plain) || INSULTS.some((insult) => insult.test(unstyled));
}

/**
 * The part of an unfinished reply that may be shown. Half a word can't be judged ("Fuk" may become
 * "Fukuoka"), and the last two whole ones may yet turn out to open an insult.
 */
export function showablePart(unfinished: string): string {
  const wholeWords = unfinished.match(/\S+\s+/g) ?? [];
  requirePolite(wholeWords.join(""));
  return wholeWords.slice(0, -2).join("");
}

export function requirePolite(text: string): void {
  if (isOffensive(text)) throw new Error("The model's reply was offensive.");
}
