import { z } from "zod";
import { contract } from "../contract";
import { documentId, requiredText } from "../fields";
import type { Experience } from "./experience";
import { category, listingContent } from "./listing";

const REVIEW_LIMITS = { tags: 8, tag: 24, reason: 500 } as const;

const tag = z
  .string()
  .trim()
  .toLowerCase()
  .max(REVIEW_LIMITS.tag, `Keep each tag to ${REVIEW_LIMITS.tag} characters, with commas between.`);

const tagList = z
  .array(tag)
  .transform((tags) => [...new Set(tags.filter(Boolean))])
  .refine((tags) => tags.length <= REVIEW_LIMITS.tags, `Use at most ${REVIEW_LIMITS.tags} tags.`);

/** "Night, water" or "#night #water". */
export const typedTags = z
  .string()
  .transform((text) => text.split(/[,;#\n]/))
  .pipe(tagList);

export const rejectReason = requiredText(REVIEW_LIMITS.reason, "Tell the host what to change.");

/** What bars a listing from approval. Rules can't tell a real currency or time zone. */
export function flawIn(listing: Experience): string | undefined {
  const issue = listingContent.safeParse(listing).error?.issues[0];
  return issue && `The host has to correct “${issue.path.join(".")}” first. ${issue.message}`;
}

/** The version that the curator saw. A verdict on any other is refused. */
const seen = z.object({ experienceId: documentId, revision: z.int().min(1) });

export const approveListing = contract(
  "approveListing",
  seen.extend({ category, tags: tagList }),
).gives();

export const rejectListing = contract(
  "rejectListing",
  seen.extend({ reason: rejectReason }),
).gives();
