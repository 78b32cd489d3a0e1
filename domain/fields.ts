import { z } from "zod";
import { isTimeZone } from "./time";

/** Safe as one segment of a Firestore path: no slash or dot, and not a reserved `__name__`. */
export const documentId = z.string().regex(/^(?!__)[\w-]{1,128}$/, "That isn't a valid id.");

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

export const calendarDay = z.iso
  .date("Use a real date, written YYYY-MM-DD.")
  .regex(/^20/, "Use a date in this century.");

export const timeZoneName = z
  .string()
  .max(64)
  .refine(isTimeZone, "Use a time zone such as Europe/Lisbon.");

export function wholeNumber(least: number, most: number) {
  const problem = `Use a whole number from ${least} to ${most.toLocaleString("en-US")}.`;
  return z.int(problem).min(least).max(most);
}

/** Trimmed text that may be empty. */
export function textUpTo(max: number) {
  return z
    .string()
    .trim()
    .max(max, `Use at most ${max.toLocaleString("en-US")} characters.`);
}

export function requiredText(max: number, whenEmpty: string) {
  return textUpTo(max).min(1, whenEmpty);
}

/** Like `.optional()`, but also accepts null, which the callable SDKs send for `undefined`. */
export function makeOptional<Field extends z.ZodType>(field: Field) {
  return field
    .nullable()
    .transform((value) => value ?? undefined)
    .optional();
}
