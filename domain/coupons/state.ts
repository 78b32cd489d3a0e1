import { discountOn } from "../booking/price";
import type { Instant } from "../time";
import type { Campaign } from "./coupon";

export const CAMPAIGN_STATES = ["live", "scheduled", "usedUp", "expired", "off"] as const;

export type CampaignState = (typeof CAMPAIGN_STATES)[number];

/** Where several states fit, this is the one that a traveller would be refused for. */
export function campaignState(campaign: Campaign, now: Instant): CampaignState {
  if (!campaign.active) return "off";
  if (now < campaign.validFrom) return "scheduled";
  if (now > campaign.validTo) return "expired";
  return isUsedUp(campaign) ? "usedUp" : "live";
}

/** Whether paid bookings have left no use, or too little budget for any. Holds may yet lapse. */
export function isUsedUp(campaign: Campaign): boolean {
  const { usedCount, maxUses, minSubtotalMinor, budgetMinor = Infinity } = campaign;
  const smallestDiscount = Math.max(1, discountOn(minSubtotalMinor, campaign));
  return usedCount >= maxUses || spentMinor(campaign) + smallestDiscount > budgetMinor;
}

/** Discounts given in the campaign's own currency, which is the one that its budget is in. */
export function spentMinor({ currency = "", totals }: Campaign): number {
  return totals?.[currency]?.discountsMinor ?? 0;
}
