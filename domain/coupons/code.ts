import { z } from "zod";

export const CODE_LIMIT = 32;

/** Letters and digits that can't be mistaken for each other in print or over the phone. */
export const UNAMBIGUOUS_CHARACTERS = "34679ACDEFHJKMNPQRTWXY";

const DECORATION = /[\s\p{Dash}\p{Cf}\p{Default_Ignorable_Code_Point}]/gu;

/** The one spelling of a code, whatever case, width, spaces, dashes or invisibles it came with. */
export function normaliseCode(typed: string): string {
  // A Japanese keyboard types its long-vowel mark on the hyphen key.
  return typed.normalize("NFKC").replace(DECORATION, "").replaceAll("ー", "").toUpperCase();
}

const TOO_LONG = `A code has at most ${CODE_LIMIT} characters.`;

/** Parses to the normalised code, or to "" when nothing but decoration was typed. */
export const couponCodeOrBlank = z
  .string()
  .max(CODE_LIMIT * 8, { error: TOO_LONG, abort: true })
  .overwrite(normaliseCode)
  .max(CODE_LIMIT, TOO_LONG)
  .regex(/^[A-Z0-9]*$/, "A code has only the letters A to Z and digits.");

export const couponCode = couponCodeOrBlank.min(1, "Type a code.");
