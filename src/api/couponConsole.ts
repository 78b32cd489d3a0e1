import { documentId, limit, orderBy, query, startAfter, where } from "firebase/firestore";
import type { z } from "zod";
import type { Experience } from "../../domain/catalogue/experience";
import type { Contract } from "../../domain/contract";
import * as contracts from "../../domain/couponConsole/contracts";
import { call } from "./call";
import { collectionAt, fetchList } from "./firestore";

const CATALOGUE_PAGE_SIZE = 400;

const caller =
  <Input extends z.ZodType, Result>(contract: Contract<Input, Result>) =>
  (input: z.input<Input>) =>
    call(contract, input);

export const createCoupon = caller(contracts.createCoupon);
export const createCouponBatch = caller(contracts.createCouponBatch);
export const setCouponActive = caller(contracts.setCouponActive);
export const editCoupon = caller(contracts.editCoupon);
export const listCoupons = caller(contracts.listCoupons);
export const readCouponReport = caller(contracts.readCouponReport);
export const listCouponUses = caller(contracts.listCouponUses);
export const listBatchCodes = caller(contracts.listBatchCodes);

export async function issueMissingCodes(
  code: string,
  onProgress: (issued: number) => void,
): Promise<void> {
  const { issued, missing } = await call(contracts.issueBatchCodes, { code });
  onProgress(issued);
  if (missing > 0) await issueMissingCodes(code, onProgress);
}

export async function fetchCsv(
  request: z.input<typeof contracts.exportCouponCsv.input>,
): Promise<string> {
  const { csv, next } = await call(contracts.exportCouponCsv, request);
  return next ? csv + (await fetchCsv({ ...request, after: next })) : csv;
}

/** Firestore has no text search, so experiences are found by title on the device. */
export async function fetchCataloguePage(after?: string): Promise<contracts.Page<Experience>> {
  const items = await fetchList<Experience>(
    query(
      collectionAt("experiences"),
      where("status", "==", "approved"),
      orderBy(documentId()),
      ...(after ? [startAfter(after)] : []),
      limit(CATALOGUE_PAGE_SIZE),
    ),
  );
  return { items, next: items[CATALOGUE_PAGE_SIZE - 1]?.id };
}
