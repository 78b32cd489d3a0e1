import { z } from "zod";
import { EXPERIENCE_CATEGORIES } from "../catalogue/experience";
import { couponCode, couponCodeOrBlank, normaliseCode } from "../coupons/code";
import {
  calendarDay,
  documentId,
  makeOptional,
  textUpTo,
  timeZoneName,
  wholeNumber,
} from "../fields";
import { amountMinor, currencyCode } from "../money";
import { CAMPAIGN_LIMITS } from "./campaign";

export const NEEDS_CURRENCY = "Choose the currency that the amounts are in.";
export const ENDS_TOO_EARLY = "The last day can't be before the first.";

/** A code, or a batch's id, whose underscore keeps it from ever being typed as a code. */
export const couponId = z
  .string()
  .max(256, { abort: true })
  .overwrite(normaliseCode)
  .regex(/^[A-Z0-9]+(_[A-Z0-9]+)?$/, "That isn't a coupon code.");

const usesAllowed = wholeNumber(1, CAMPAIGN_LIMITS.uses);
export const batchSize = wholeNumber(1, CAMPAIGN_LIMITS.batchSize);
const note = textUpTo(CAMPAIGN_LIMITS.note);
const positiveAmount = amountMinor.min(1, "Use an amount above zero.");
const VALUE_RULES = { percent: wholeNumber(1, 100), fixed: positiveAmount };

/** What a public code and a batch have in common. */
export const newTerms = z
  .object({
    kind: z.enum(["percent", "fixed"]),
    value: z.number(),
    currency: makeOptional(currencyCode),
    minSubtotalMinor: makeOptional(amountMinor).transform((minor) => minor ?? 0),
    maxDiscountMinor: makeOptional(positiveAmount),
    budgetMinor: makeOptional(positiveAmount),
    categories: makeOptional(
      z.array(z.enum(EXPERIENCE_CATEGORIES)).max(EXPERIENCE_CATEGORIES.length),
    ),
    experienceIds: makeOptional(
      z
        .array(documentId)
        .max(CAMPAIGN_LIMITS.experiences, `Choose at most ${CAMPAIGN_LIMITS.experiences}.`),
    ),
    firstBookingOnly: makeOptional(z.boolean()),
    firstDay: calendarDay,
    lastDay: calendarDay,
    timeZone: timeZoneName,
    note: makeOptional(note),
  })
  .superRefine((terms, context) => {
    const flag = (field: keyof typeof terms, message: string) =>
      context.addIssue({ code: "custom", path: [field], message });
    const { kind, minSubtotalMinor, maxDiscountMinor, budgetMinor } = terms;

    const valueProblem = VALUE_RULES[kind].safeParse(terms.value).error?.issues[0];
    if (valueProblem) flag("value", valueProblem.message);
    const namesAmount = kind === "fixed" || minSubtotalMinor || maxDiscountMinor || budgetMinor;
    if (namesAmount && !terms.currency) flag("currency", NEEDS_CURRENCY);
    if (kind === "fixed" && maxDiscountMinor)
      flag("maxDiscountMinor", "Only a percent discount can have a cap.");
    if (terms.lastDay < terms.firstDay) flag("lastDay", ENDS_TOO_EARLY);
  });

export type NewTerms = z.output<typeof newTerms>;

export const newCoupon = newTerms.safeExtend({
  code: couponCode,
  maxUses: usesAllowed,
  perUserLimit: usesAllowed,
});

export const newBatch = newTerms.safeExtend({
  requestId: z.guid("Send a UUID.").toLowerCase(),
  prefix: couponCodeOrBlank
    .min(1, "Type a prefix.")
    .max(CAMPAIGN_LIMITS.prefix, `A prefix has at most ${CAMPAIGN_LIMITS.prefix} characters.`),
  size: batchSize,
});

/** A field that is left out stays as it is, so two curators' edits don't undo each other. */
export const campaignEdit = z.object({
  code: couponId,
  lastDay: calendarDay.optional(),
  maxUses: usesAllowed.optional(),
  perUserLimit: usesAllowed.optional(),
  /** Null removes the budget. */
  budgetMinor: positiveAmount.nullish(),
  note: note.optional(),
});

export type CampaignEdit = z.output<typeof campaignEdit>;
