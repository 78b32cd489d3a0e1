import * as contracts from "../../../domain/couponConsole/contracts";
import { endpoint } from "../platform/endpoint";
import { readBatchCodes } from "./batchCodes";
import { codeColumns, toCsv, usesColumns } from "./csv";
import { readCampaign } from "./records";
import { readUses } from "./report";

const ROWS_PER_PART = 1000;

export const exportCouponCsv = endpoint(
  contracts.exportCouponCsv,
  { role: "curator" },
  async (backend, { input }) => {
    const campaign = await readCampaign(backend.db, input.code);
    const isFirstPart = !input.after;
    if (input.table === "codes") {
      const { items, next } = await readBatchCodes(backend, input, ROWS_PER_PART);
      return { csv: toCsv(codeColumns(campaign, input.linkStart), items, isFirstPart), next };
    }
    const { items, next } = await readUses(backend, input, ROWS_PER_PART);
    return { csv: toCsv(usesColumns(campaign), items, isFirstPart), next };
  },
);
