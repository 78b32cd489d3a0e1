import { liveHolds } from "../booking/holds";
import { committedMinor } from "../coupons/checks";
import { formatMoney } from "../money";
import { Refusal } from "../refusal";
import { type Instant, wallClock } from "../time";
import type { ManagedCampaign } from "./campaign";
import { batchSize, type CampaignEdit, ENDS_TOO_EARLY } from "./inputs";

type Problem = string | undefined;

/**
 * Refuses an edit that would put a limit below what is used and held.
 * `mostByOneTraveller` counts the uses and holds of whoever has the most.
 */
export function checkEdit(
  campaign: ManagedCampaign,
  { lastDay, maxUses, perUserLimit, budgetMinor }: CampaignEdit,
  mostByOneTraveller: number,
  now: Instant,
): void {
  const firstDay = wallClock(campaign.validFrom, campaign.timeZone).day;
  const problems = {
    lastDay: lastDay && lastDay < firstDay && ENDS_TOO_EARLY,
    maxUses: maxUses && usesProblem(campaign, maxUses, now),
    perUserLimit: perUserLimit && perPersonProblem(campaign, perUserLimit, mostByOneTraveller),
    budgetMinor: budgetMinor && budgetProblem(campaign, budgetMinor, now),
  };
  for (const [field, problem] of Object.entries(problems)) {
    if (problem) throw new Refusal("invalid-input", problem, { field });
  }
}

function usesProblem(campaign: ManagedCampaign, maxUses: number, now: Instant): Problem {
  const { batch, usedCount, holds } = campaign;
  const least = batch?.issued ?? usedCount + liveHolds(holds, now).length;
  if (maxUses >= least) return batch && batchSize.safeParse(maxUses).error?.issues[0]?.message;
  const why = batch ? "that many codes exist" : "that many are used or on hold";
  return `Use at least ${least.toLocaleString("en-US")}: ${why}.`;
}

function perPersonProblem({ batch }: ManagedCampaign, limit: number, least: number): Problem {
  if (batch && limit > 1) return "A batch allows one code per traveller.";
  return limit < least
    ? `Use at least ${least}: one traveller has that many used or on hold.`
    : undefined;
}

function budgetProblem(campaign: ManagedCampaign, budgetMinor: number, now: Instant): Problem {
  if (!campaign.currency) return "A coupon for any currency can't have a budget.";
  const least = committedMinor(campaign, now);
  return budgetMinor < least
    ? `Use at least ${formatMoney(least, campaign.currency)}: that much is spent or on hold.`
    : undefined;
}
