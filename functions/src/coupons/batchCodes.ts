import { FieldPath, type Firestore } from "firebase-admin/firestore";
import * as contracts from "../../../domain/couponConsole/contracts";
import { summariseBatchCode } from "../../../domain/couponConsole/report";
import { searchKey } from "../../../domain/couponConsole/search";
import type { Backend } from "../platform/backend";
import { endpoint } from "../platform/endpoint";
import { firstPage, SCREENFUL } from "./paging";
import { batchOf, codesOfBatch, readCampaign } from "./records";

/** Sorts after every character that a code can have. */
const PAST_ANY_CODE = "~";

interface Selection {
  code: string;
  /** The start of a code, with or without the batch's prefix. */
  search?: string;
  filter?: contracts.CodeFilter;
  after?: string;
}

export const listBatchCodes = endpoint(
  contracts.listBatchCodes,
  { role: "curator" },
  (backend, { input }) => readBatchCodes(backend, input, SCREENFUL),
);

export async function readBatchCodes(
  { db, now }: Backend,
  { code, search = "", filter, after }: Selection,
  size: number,
) {
  const { prefix } = batchOf(await readCampaign(db, code));
  const key = searchKey(search);
  const start = key.startsWith(prefix) || prefix.startsWith(key) ? key : prefix + key;
  const codes = filteredCodes(db, code, filter)
    .orderBy(FieldPath.documentId())
    .endBefore(start + PAST_ANY_CODE);
  const rest = after ? codes.startAfter(after) : codes.startAt(start || prefix);
  const { items, next } = await firstPage(rest, size);
  return { items: items.map((item) => summariseBatchCode(item, now())), next };
}

function filteredCodes(db: Firestore, campaignId: string, filter: Selection["filter"]) {
  const codes = codesOfBatch(db, campaignId);
  switch (filter) {
    case undefined:
      return codes;
    case "unused":
      return codes.where("active", "==", true).where("usedCount", "==", 0);
    case "used":
      return codes.where("usedCount", "==", 1);
    case "stopped":
      return codes.where("active", "==", false);
  }
}
