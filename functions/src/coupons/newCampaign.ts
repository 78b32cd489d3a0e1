import { campaignName, type ManagedCampaign } from "../../../domain/couponConsole/campaign";
import type { NewTerms } from "../../../domain/couponConsole/inputs";
import { searchKeysFor } from "../../../domain/couponConsole/search";
import { isUsedUp } from "../../../domain/coupons/state";
import type { Instant } from "../../../domain/time";
import { wholeDays } from "../platform/zonedTime";

type Plan = NewTerms & Pick<ManagedCampaign, "code" | "maxUses" | "perUserLimit" | "batch">;

export function newCampaign(
  { firstDay, lastDay, ...plan }: Plan,
  createdBy: string,
  createdAt: Instant,
): ManagedCampaign {
  return withListFields({
    ...plan,
    ...wholeDays(firstDay, lastDay, plan.timeZone),
    active: true,
    usedCount: 0,
    createdBy,
    createdAt,
  });
}

/** Works out the fields that the list searches and filters on. */
export function withListFields(
  campaign: Omit<ManagedCampaign, "isUsedUp" | "searchKeys">,
): ManagedCampaign {
  return {
    ...campaign,
    isUsedUp: isUsedUp(campaign),
    searchKeys: searchKeysFor(campaignName(campaign), campaign.note),
  };
}
