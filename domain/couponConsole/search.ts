import { CODE_LIMIT, normaliseCode } from "../coupons/code";
import { foldedWords } from "../words";

const keyCharacters = (words: string[]) => [...normaliseCode(words.join(""))].slice(0, CODE_LIMIT);

/** What to look up for a search: a code or words typed any way, or a pasted coupon link. */
export function searchKey(typed: string): string {
  const [, text = typed] = /[?&]coupon=([\w-]+)/.exec(typed) ?? [];
  return keyCharacters(foldedWords(text)).join("");
}

/**
 * Every key that finds a campaign, since Firestore has no text search: any substring of `name`,
 * and `note` from the start of any word.
 */
export function searchKeysFor(name: string, note = ""): string[] {
  const keys = [[...name], foldedWords(note)]
    .flatMap((parts) => parts.map((_, start) => keyCharacters(parts.slice(start))))
    .flatMap((tail) => tail.map((_, last) => tail.slice(0, last + 1).join("")));
  return [...new Set(keys)];
}
