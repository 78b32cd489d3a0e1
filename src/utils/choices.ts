import { foldedWords } from "../../domain/words";

export interface Choice {
  value: string;
  title: string;
  detail: string;
}

/** The choices in which every typed word starts a word, those that match by title first. */
export function searchChoices(choices: Choice[], typed: string): Choice[] {
  const wanted = foldedWords(typed);
  const matches = (text: string) => {
    const words = foldedWords(text);
    return wanted.every((start) => words.some((word) => word.startsWith(start)));
  };
  return [
    ...new Set([
      ...choices.filter(({ title }) => matches(title)),
      ...choices.filter(({ value, title, detail }) => matches(`${value} ${title} ${detail}`)),
    ]),
  ];
}

export function likeliestFirst(choices: Choice[], likeliest: string[]): Choice[] {
  const first = likeliest.flatMap((wanted) => choices.filter(({ value }) => value === wanted));
  return [...new Set([...first, ...choices])];
}
