import { useIsFocused } from "@react-navigation/native";
import type { CodeFilter } from "../../../domain/couponConsole/contracts";
import type { CampaignState } from "../../../domain/coupons/state";
import { SECOND } from "../../../domain/time";
import { consoleRequests } from "../../store/couponConsole";
import { useIsForeground } from "../useIsForeground";
import { usePaged } from "../usePaged";
import { useRequest } from "../useRequest";
import { useListFilters } from "./useListFilters";

const REPORT_REFRESH = 15 * SECOND;

/** Travellers change these figures all the time, so a cached answer only fills the wait. */
const ALWAYS_FRESH = { refetchOnMountOrArgChange: true };

export function useCampaigns() {
  const filters = useListFilters<CampaignState>();
  const { search, filter: state } = filters;
  const query = consoleRequests.campaigns.useInfiniteQuery({ search, state }, ALWAYS_FRESH);
  return {
    filters,
    campaigns: usePaged(query),
    matchedCode: query.currentData?.pages[0]?.matchedCode,
  };
}

/** With `isFollowed`, it keeps itself current while its screen is in view. */
export function useCampaignReport(campaignId: string, { isFollowed = false } = {}) {
  const [isFocused, isForeground] = [useIsFocused(), useIsForeground()];
  return useRequest(
    consoleRequests.campaignReport.useQuery(campaignId, {
      ...ALWAYS_FRESH,
      pollingInterval: isFollowed && isFocused && isForeground ? REPORT_REFRESH : 0,
    }),
  );
}

export function useCampaignUses(campaignId: string) {
  const query = consoleRequests.campaignUses.useInfiniteQuery(campaignId, ALWAYS_FRESH);
  return usePaged(query);
}

export function useBatchCodes(code: string) {
  const filters = useListFilters<CodeFilter>();
  const { search, filter } = filters;
  const query = consoleRequests.batchCodes.useInfiniteQuery({ code, search, filter }, ALWAYS_FRESH);
  return { filters, codes: usePaged(query) };
}
