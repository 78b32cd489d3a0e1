import { randomUUID } from "node:crypto";
import { shiftDay, wallClock } from "../../domain/time";
import {
  createCoupon,
  createCouponBatch,
  issueBatchCodes,
} from "../../functions/src/coupons/create";
import { exportCouponCsv } from "../../functions/src/coupons/exportCsv";
import { readCouponReport } from "../../functions/src/coupons/report";
import { parseCsv } from "./csv";
import { addAccount } from "./records";

/** A curator's steps through the real handlers. Coupons are 20% off for 30 days unless told otherwise. */
export async function openConsole(backend, account = {}) {
  const curator = await addAccount(backend, { role: "curator", displayName: "Noor", ...account });
  const call = (endpoint, input) => backend.call(endpoint, curator, input);
  const timeZone = "Europe/Lisbon";
  const day = (offset) => shiftDay(wallClock(backend.now(), timeZone).day, offset);
  const terms = () => ({
    kind: "percent",
    value: 20,
    firstDay: day(0),
    lastDay: day(30),
    timeZone,
  });

  const openBatch = (fields) =>
    call(createCouponBatch, {
      ...terms(),
      requestId: randomUUID(),
      prefix: "PARTNER",
      size: 5,
      ...fields,
    });

  async function csv(code, table, rest = {}) {
    const part = await call(exportCouponCsv, { code, table, ...rest });
    return part.csv + (part.next ? await csv(code, table, { ...rest, after: part.next }) : "");
  }

  return {
    curator,
    call,
    day,
    csv,
    openBatch,
    create: (fields) =>
      call(createCoupon, { ...terms(), maxUses: 100, perUserLimit: 1, ...fields }),
    report: (code) => call(readCouponReport, { code }),
    codesOf: async (id) => parseCsv(await csv(id, "codes")).map((row) => row.Code),
    /** A batch with all its codes. Gives its id. */
    async createBatch(fields = {}) {
      const { code } = await openBatch(fields);
      while ((await call(issueBatchCodes, { code })).missing > 0);
      return code;
    },
    /** The items of every page of a list. */
    async all(endpoint, input = {}) {
      const { items, next } = await call(endpoint, input);
      return next ? [...items, ...(await this.all(endpoint, { ...input, after: next }))] : items;
    },
  };
}
