import type { Experience } from "../../domain/catalogue/experience";
import type { CampaignPage, CodeFilter, Page } from "../../domain/couponConsole/contracts";
import type {
  BatchCodeSummary,
  CampaignReport,
  CouponUse,
} from "../../domain/couponConsole/report";
import type { CampaignState } from "../../domain/coupons/state";
import * as api from "../api/couponConsole";
import { fetchApproved } from "../api/experiences";
import type { AppDispatch } from ".";
import { requests } from "./requests";

const providesTags = ["coupons"] as const;

function pagedBy<Args>(fetchPage: (args: Args, after?: string) => Promise<Page<unknown>>) {
  return {
    infiniteQueryOptions: {
      initialPageParam: "",
      getNextPageParam: ({ next }: Page<unknown>) => next,
    },
    query:
      ({ queryArg, pageParam }: { queryArg: Args; pageParam: string }) =>
      () =>
        fetchPage(queryArg, pageParam || undefined),
  };
}

const consoleApi = requests.enhanceEndpoints({ addTagTypes: providesTags }).injectEndpoints({
  endpoints: (build) => ({
    campaigns: build.infiniteQuery<CampaignPage, { search: string; state?: CampaignState }, string>(
      {
        ...pagedBy((args, after) => api.listCoupons({ ...args, after })),
        providesTags,
      },
    ),
    campaignReport: build.query<CampaignReport, string>({
      query: (code) => () => api.readCouponReport({ code }),
      providesTags,
    }),
    campaignUses: build.infiniteQuery<Page<CouponUse>, string, string>({
      ...pagedBy((code, after) => api.listCouponUses({ code, after })),
    }),
    batchCodes: build.infiniteQuery<
      Page<BatchCodeSummary>,
      { code: string; search: string; filter?: CodeFilter },
      string
    >({
      ...pagedBy((args, after) => api.listBatchCodes({ ...args, after })),
      providesTags,
    }),
    coverableExperiences: build.infiniteQuery<Page<Experience>, void, string>({
      ...pagedBy((_, after) => api.fetchCataloguePage(after)),
    }),
    coveredExperiences: build.query<Experience[], string[]>({
      query: (ids) => () => fetchApproved(ids),
    }),
  }),
});

export const consoleRequests = consoleApi.endpoints;

/** Reloads whatever the console has on show, and resolves once it is current. */
export const refreshConsole = () => async (dispatch: AppDispatch) => {
  dispatch(consoleApi.util.invalidateTags([...providesTags]));
  await Promise.all(dispatch(consoleApi.util.getRunningQueriesThunk()));
};
