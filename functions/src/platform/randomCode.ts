import { randomInt } from "node:crypto";
import { UNAMBIGUOUS_CHARACTERS } from "../../../domain/coupons/code";

/** Unguessable, and safe to read aloud or copy from print. */
export function randomCode(length: number): string {
  return Array.from(
    { length },
    () => UNAMBIGUOUS_CHARACTERS[randomInt(UNAMBIGUOUS_CHARACTERS.length)],
  ).join("");
}
