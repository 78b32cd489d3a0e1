import type { Campaign } from "../coupons/coupon";
import type { Instant } from "../time";

export const CAMPAIGN_LIMITS = {
  uses: 1_000_000,
  batchSize: 5000,
  prefix: 16,
  note: 60,
  experiences: 30,
} as const;

/** 22 characters in 10 places: a guess hits a full batch once in five billion tries. */
export const RANDOM_PART_LENGTH = 10;

/** A campaign with the fields that only the console needs. */
export interface ManagedCampaign extends Campaign {
  /** What the campaign is for. Travellers never see it. */
  note?: string;
  /** A batch is complete once it has issued `maxUses` codes. */
  batch?: { prefix: string; issued: number };
  searchKeys: string[];
  createdAt: Instant;
  /** A user id, blank once that account is deleted. So is `changedBy`. */
  createdBy: string;
  changedAt?: Instant;
  changedBy?: string;
}

/** What curators call a campaign: its code, or a batch's prefix. */
export function campaignName({ code, batch }: Pick<ManagedCampaign, "code" | "batch">): string {
  return batch?.prefix ?? code;
}

/** "PARTNER-K7QM4-XTD9A": easier to read out, and nothing a spreadsheet takes for a number. */
export function printedBatchCode(code: string): string {
  const half = RANDOM_PART_LENGTH / 2;
  return [code.slice(0, -2 * half), code.slice(-2 * half, -half), code.slice(-half)].join("-");
}
