import { checkCoupon, type CouponAnswer, type CouponQuestion } from "../api/couponChecks";
import { requests } from "./requests";

// Answers are filed under their question, so a late one can never overwrite a newer one.
const couponChecks = requests.enhanceEndpoints({ addTagTypes: ["CouponCheck"] }).injectEndpoints({
  endpoints: (build) => ({
    couponCheck: build.query<CouponAnswer, CouponQuestion>({
      query: (question) => () => checkCoupon(question),
      providesTags: ["CouponCheck"],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useCouponCheckQuery } = couponChecks;
export const couponChecksOutdated = () => couponChecks.util.invalidateTags(["CouponCheck"]);
