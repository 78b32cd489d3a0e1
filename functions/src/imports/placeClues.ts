import { foldedWords } from "../../../domain/words";

export interface PlaceClue {
  kind: "pin" | "phrase" | "hashtag";
  text: string;
}

/** A pin's words run to the end of the sentence, or to the next emoji, hashtag or dash. */
const PIN =
  /(?:📍|📌|\b(?:location|where|address):)[\s:@\uFE0F]*((?:\b(?:st|mt|av)\.|[\p{L}\p{M}\p{N},'’&]| (?!-)|[.-](?=\S))+)/giu;

const CAPITALISED = String.raw`(?:St\.|Mt\.|\p{Lu}[\p{L}\p{M}\p{N}'’-]*)`;
const LINKING_WORD = "(?:of|the|d[aeiou]s?|del|la|le|am|an|der)";
const PHRASE = new RegExp(
  String.raw`\b(?:[Aa]t|[Ii]n|[Nn]ear|[Tt]o|[Ff]rom|[Vv]isit(?:ing)?|[Ee]xploring) (?:the )?` +
    `(${CAPITALISED}(?:(?: ${LINKING_WORD}){0,2} ${CAPITALISED})*)`,
  "gu",
);

const HASHTAG = /#([\p{L}\p{M}\p{N}_]+)/gu;

/** What surrounds a place's name in tags such as #visitlisbon and #TokyoFood. */
const TAG_PADDING =
  /^(?:visit|explore|discover|hidden|secret|thingstodoin)|(?:travel|food(?:ie)?|eats|(?:night)?life|guide|tips|trip|tiktok|tok|gram)+$/gi;

/** Somewhere a bar or a village has each of these names, so Photon would confirm them. */
const NOT_PLACES = new Set(
  `adventure aesthetic art beach beautiful bio bucketlist coffee dance date family fashion foryou
  foryoupage friends fun fyp gem gems happy holiday home insta instagood instagram love music nature
  night page party photo photography rave reel reels rooftop spot spring street streetart summer
  sunrise sunset techno tiktok trending vacation vibes view views vintage viral wanderlust weekend
  winter january february march april may june july august september october november december`.split(
    /\s+/,
  ),
);

/** "LX Factory" and #lxfactory have the same key. */
export const nameKey = (name: string) => foldedWords(name).join("");

function spaceOut(hashtag: string): string {
  return hashtag
    .replace(TAG_PADDING, "")
    .replace(/_|(?<=\p{Ll})(?=\p{Lu})|(?<=\p{Lu})(?=\p{Lu}\p{Ll})/gu, " ");
}

/** What in a caption might name its place, the likeliest first. */
export function placeClues(caption: string): PlaceClue[] {
  const find = (kind: PlaceClue["kind"], pattern: RegExp, clean = (text: string) => text) =>
    [...caption.matchAll(pattern)].map(([, text = ""]) => ({ kind, text: clean(text).trim() }));
  // A longer name is likelier to be the spot itself than its city.
  const longestFirst = (a: PlaceClue, b: PlaceClue) =>
    foldedWords(b.text).length - foldedWords(a.text).length;

  const seen = new Set(NOT_PLACES);
  return [
    ...find("pin", PIN),
    ...find("phrase", PHRASE).sort(longestFirst),
    ...find("hashtag", HASHTAG, spaceOut).sort(longestFirst),
  ].filter(({ text }) => {
    const key = nameKey(text);
    return key.length > 1 && !seen.has(key) && seen.add(key);
  });
}
