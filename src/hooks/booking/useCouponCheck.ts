import { skipToken } from "@reduxjs/toolkit/query";
import type { CouponQuestion } from "../../api/couponChecks";
import { useCouponCheckQuery } from "../../store/couponChecks";
import { useRequest } from "../useRequest";

/** The server's answer to this very question, or neither part while it is still being asked. */
export function useCouponCheck(question: CouponQuestion | null) {
  const { data, error } = useRequest(useCouponCheckQuery(question ?? skipToken));
  if (!question) return {};
  return { terms: data?.terms, problem: data ? data.refusal : error };
}
