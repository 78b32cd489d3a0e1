import { FieldValue } from "firebase-admin/firestore";
import type { Experience } from "../../../domain/catalogue/experience";
import { COPIED_FIELDS, type Copies } from "../../../domain/feed/copies";

/** The update that brings an experience's copies up to date, or null if they are. */
export function staleCopies(experience: Experience, copies: Copies) {
  const stale = COPIED_FIELDS.filter((field) => experience[field] !== copies[field]);
  if (stale.length === 0) return null;
  return Object.fromEntries(stale.map((field) => [field, copies[field] ?? FieldValue.delete()]));
}
