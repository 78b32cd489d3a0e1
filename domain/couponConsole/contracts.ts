import { z } from "zod";
import { contract } from "../contract";
import { CAMPAIGN_STATES } from "../coupons/state";
import { documentId, textUpTo } from "../fields";
import { campaignEdit, couponId, newBatch, newCoupon } from "./inputs";
import type { BatchCodeSummary, CampaignReport, CampaignSummary, CouponUse } from "./report";

/** Room for a pasted link. */
export const SEARCH_LIMIT = 500;

export const CODE_FILTERS = ["unused", "used", "stopped"] as const;

export type CodeFilter = (typeof CODE_FILTERS)[number];

export interface Page<Item> {
  items: Item[];
  /** Send this as `after` for the next page. Absent on the last. */
  next?: string;
}

export interface CampaignPage extends Page<CampaignSummary> {
  /** The single-use code that the search spelled out. Its batch is then the only item. */
  matchedCode?: BatchCodeSummary;
}

const ofCoupon = z.object({ code: couponId });
const after = documentId.optional();
const search = textUpTo(SEARCH_LIMIT).default("");

export const createCoupon = contract("createCoupon", newCoupon).gives<{ code: string }>();

/** Opens a batch with no codes yet, and gives its id. The same request gives the same batch. */
export const createCouponBatch = contract("createCouponBatch", newBatch).gives<{ code: string }>();

/** Makes a batch's next few hundred codes. Call it until none are missing. */
export const issueBatchCodes = contract("issueBatchCodes", ofCoupon).gives<{
  issued: number;
  missing: number;
}>();

/** Switches a public code, a whole batch, or one code of a batch. */
export const setCouponActive = contract(
  "setCouponActive",
  ofCoupon.extend({ active: z.boolean() }),
).gives();

export const editCoupon = contract("editCoupon", campaignEdit).gives();

export const listCoupons = contract(
  "listCoupons",
  z.object({ search, state: z.enum(CAMPAIGN_STATES).optional(), after }),
).gives<CampaignPage>();

export const readCouponReport = contract("readCouponReport", ofCoupon).gives<CampaignReport>();

export const listCouponUses = contract("listCouponUses", ofCoupon.extend({ after })).gives<
  Page<CouponUse>
>();

export const listBatchCodes = contract(
  "listBatchCodes",
  ofCoupon.extend({ search, filter: z.enum(CODE_FILTERS).optional(), after }),
).gives<Page<BatchCodeSummary>>();

/** One part of a CSV file. Joined in order, the parts are the file. */
export const exportCouponCsv = contract(
  "exportCouponCsv",
  ofCoupon.extend({
    table: z.enum(["codes", "uses"]),
    /** A share link up to where its code goes. With it, each of a batch's codes gets its link. */
    linkStart: z.url().max(200).optional(),
    after,
  }),
).gives<{ csv: string; next?: string }>();
