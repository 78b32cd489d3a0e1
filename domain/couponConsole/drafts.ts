import type { z } from "zod";
import type { Category } from "../catalogue/experience";
import type { CouponTerms } from "../coupons/coupon";
import { type Day, type Instant, shiftDay, wallClock } from "../time";
import { amountAsTyped, parseAmount } from "../typedAmount";
import { campaignEdit, NEEDS_CURRENCY, newBatch, newCoupon, newTerms } from "./inputs";
import type { CampaignSummary } from "./report";

// A draft is a form as typed, with amounts in ordinary units. Its fields have the names of the
// callable's, so a problem that the rules or the server find lands under the right one.

const USUAL_DAYS = 30;

export interface EditDraft {
  lastDay: Day;
  maxUses: string;
  perUserLimit: string;
  budgetMinor: string;
  note: string;
}

export interface CouponDraft extends EditDraft {
  isBatch: boolean;
  code: string;
  prefix: string;
  size: string;
  kind: CouponTerms["kind"];
  value: string;
  /** Blank for any currency. */
  currency: string;
  minSubtotalMinor: string;
  maxDiscountMinor: string;
  categories: Category[];
  experienceIds: string[];
  firstBookingOnly: boolean;
  firstDay: Day;
  timeZone: string;
}

/** What to send, or else each field's problem. */
export interface Reading<Input> {
  input?: Input;
  problems: Record<string, string>;
}

export function blankDraft(timeZone: string, now: Instant): CouponDraft {
  const firstDay = wallClock(now, timeZone).day;
  return {
    ...{ isBatch: false, code: "", prefix: "", size: "100", note: "" },
    ...{ kind: "percent", value: "", currency: "", minSubtotalMinor: "", maxDiscountMinor: "" },
    ...{ categories: [], experienceIds: [], firstBookingOnly: false },
    ...{ maxUses: "100", perUserLimit: "1", budgetMinor: "" },
    ...{ firstDay, lastDay: shiftDay(firstDay, USUAL_DAYS), timeZone },
  };
}

/** An existing campaign's terms with the code left blank, as when replacing one that leaked. */
export function draftLike(campaign: CampaignSummary, now: Instant): CouponDraft {
  const { terms, batch } = campaign;
  const { kind, currency = "", categories = [], experienceIds = [] } = terms;
  const blank = blankDraft(terms.timeZone, Math.max(now, terms.validFrom));
  const { lastDay, ...limits } = editDraftOf(campaign);
  return {
    ...blank,
    ...limits,
    ...{ kind, currency, categories, experienceIds },
    isBatch: batch !== undefined,
    size: limits.maxUses,
    value: kind === "fixed" ? typed(terms.value, currency) : String(terms.value),
    minSubtotalMinor: typed(terms.minSubtotalMinor, currency),
    maxDiscountMinor: typed(terms.maxDiscountMinor, currency),
    firstBookingOnly: terms.firstBookingOnly ?? false,
    lastDay: terms.validTo < now ? blank.lastDay : lastDay,
  };
}

export function editDraftOf({ terms, uses, budget, note = "" }: CampaignSummary): EditDraft {
  return {
    lastDay: wallClock(terms.validTo, terms.timeZone).day,
    maxUses: String(uses.limit),
    perUserLimit: String(terms.perUserLimit),
    budgetMinor: typed(budget?.limit, terms.currency),
    note,
  };
}

export function readDraft(draft: CouponDraft, requestId: string) {
  const { kind, currency } = draft;
  const counts = {
    value: parseCount(draft.value.replace(/[%％]/, "")),
    maxUses: parseCount(draft.maxUses),
    perUserLimit: parseCount(draft.perUserLimit),
    size: parseCount(draft.size),
  };
  const amounts = {
    ...(kind === "fixed" && { value: draft.value.trim() || "0" }),
    minSubtotalMinor: draft.minSubtotalMinor,
    maxDiscountMinor: kind === "percent" ? draft.maxDiscountMinor : "",
    budgetMinor: draft.budgetMinor,
  };
  const fields = { ...draft, ...counts, requestId };
  const { input: terms, problems } = read(newTerms, fields, amounts, currency);
  const perUserLimit = (!draft.isBatch && counts.perUserLimit) || 1;
  return {
    ...read(draft.isBatch ? newBatch : newCoupon, fields, amounts, currency),
    /** `terms` is set once its own fields are valid, even if `code` or a limit is invalid. */
    preview: {
      terms: terms && { ...terms, perUserLimit },
      problem: draft.value ? Object.values(problems)[0] : undefined,
    },
  };
}

/** Gives only what differs from the campaign as the form first showed it. */
export function readEditDraft(draft: EditDraft, campaign: CampaignSummary) {
  const before = editDraftOf(campaign);
  const ifChanged = (field: keyof EditDraft, value: unknown) =>
    draft[field] === before[field] ? {} : { [field]: value };
  const fields = {
    code: campaign.id,
    ...ifChanged("lastDay", draft.lastDay),
    ...ifChanged("maxUses", parseCount(draft.maxUses)),
    ...ifChanged("perUserLimit", parseCount(draft.perUserLimit)),
    ...ifChanged("budgetMinor", null),
    ...ifChanged("note", draft.note),
  };
  const amounts = "budgetMinor" in fields ? { budgetMinor: draft.budgetMinor } : {};
  return read(campaignEdit, fields, amounts, campaign.terms.currency);
}

/** Checks `fields` against a callable's rules, with `amounts` in minor units, or null if blank. */
function read<Rules extends z.ZodType>(
  rules: Rules,
  fields: object,
  amounts: Partial<Record<keyof CouponDraft, string>>,
  currency: string | undefined,
): Reading<z.output<Rules>> {
  const problems: Record<string, string> = {};
  const inMinorUnits: Record<string, number | null> = {};
  for (const [field, text] of Object.entries(amounts)) {
    // An unreadable amount stands in as 1, so that the other fields are still checked.
    inMinorUnits[field] = text.trim() ? 1 : null;
    if (!text.trim()) continue;
    const amount = currency ? parseAmount(text, currency) : undefined;
    if (!amount) problems.currency = NEEDS_CURRENCY;
    else if ("problem" in amount) problems[field] = amount.problem;
    else inMinorUnits[field] = amount.minor;
  }

  const { data, error } = rules.safeParse({
    ...fields,
    currency: currency || null,
    ...inMinorUnits,
  });
  for (const { path, message } of error?.issues ?? []) problems[String(path[0])] ??= message;
  return { input: Object.keys(problems).length === 0 ? data : undefined, problems };
}

/** Reads `5000`, `5,000` or `5 000`. Anything else gives 0, which no count's rule allows. */
function parseCount(text: string): number {
  const digits = text.normalize("NFKC").trim();
  return /^(\d{1,9}|[1-9]\d{0,2}([.,'’ ]\d{3}){1,2})$/.test(digits)
    ? Number(digits.replace(/\D/g, ""))
    : 0;
}

function typed(minor: number | undefined, currency: string | undefined): string {
  return minor && currency ? amountAsTyped(minor, currency) : "";
}
