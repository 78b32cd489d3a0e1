import type { Backend } from "../platform/backend";
import { callables } from "../platform/callables";
import { listBatchCodes } from "./batchCodes";
import { editCoupon, setCouponActive } from "./change";
import { createCoupon, createCouponBatch, issueBatchCodes } from "./create";
import { exportCouponCsv } from "./exportCsv";
import { listCoupons } from "./list";
import { listCouponUses, readCouponReport } from "./report";

export const CONSOLE_ENDPOINTS = [
  createCoupon,
  createCouponBatch,
  issueBatchCodes,
  setCouponActive,
  editCoupon,
  listCoupons,
  readCouponReport,
  listCouponUses,
  listBatchCodes,
  exportCouponCsv,
];

export function couponFunctions(backend: Backend) {
  return callables(backend, CONSOLE_ENDPOINTS);
}
