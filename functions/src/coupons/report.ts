import * as contracts from "../../../domain/couponConsole/contracts";
import { type Signature, summariseCampaign, usesAmong } from "../../../domain/couponConsole/report";
import { usesLeft } from "../../../domain/coupons/checks";
import type { Instant } from "../../../domain/time";
import type { Backend } from "../platform/backend";
import { bookings, users } from "../platform/collections";
import { endpoint } from "../platform/endpoint";
import { firstPage, resume, SCREENFUL } from "./paging";
import { bookingsWith, codesOfBatch, readCampaign } from "./records";

const LATEST_USES = 3;

/** The sums come from the campaign's own document, which each booking's commit keeps current. */
export const readCouponReport = endpoint(
  contracts.readCouponReport,
  { role: "curator" },
  async (backend, { input: { code } }) => {
    const campaign = await readCampaign(backend.db, code);
    const { batch, totals = {}, usesByDay = {}, changedAt } = campaign;
    const [latest, usesStopped, created, changed] = await Promise.all([
      readUses(backend, { code }, LATEST_USES),
      batch ? countStopped(backend, code) : 0,
      signature(backend, campaign.createdBy, campaign.createdAt),
      changedAt ? signature(backend, campaign.changedBy, changedAt) : undefined,
    ]);
    const now = backend.now();
    return {
      ...summariseCampaign(campaign, now),
      usesLeft: Math.max(0, usesLeft(campaign, now) - usesStopped),
      usesStopped,
      totals,
      usesByDay,
      latestUses: latest.items,
      created,
      changed,
    };
  },
);

export const listCouponUses = endpoint(
  contracts.listCouponUses,
  { role: "curator" },
  (backend, { input }) => readUses(backend, input, SCREENFUL),
);

export async function readUses(
  { db, now }: Backend,
  { code, after }: { code: string; after?: string },
  size: number,
) {
  const query = await resume(bookingsWith(db, code), bookings(db), after);
  const { items, next } = await firstPage(query, size);
  return { items: usesAmong(items, now()), next };
}

async function countStopped({ db, now }: Backend, campaignId: string): Promise<number> {
  const { docs } = await codesOfBatch(db, campaignId).where("active", "==", false).get();
  return docs.filter((code) => usesLeft(code.data(), now()) > 0).length;
}

async function signature(
  { db }: Backend,
  userId: string | undefined,
  at: Instant,
): Promise<Signature> {
  const account = userId ? (await users(db).doc(userId).get()).data() : undefined;
  return { name: account?.displayName, at };
}
