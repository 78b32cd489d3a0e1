import { DELETED_USER_ID } from "../../../domain/accounts/deletion";
import * as contracts from "../../../domain/couponConsole/contracts";
import { checkEdit } from "../../../domain/couponConsole/editRules";
import { usesAmong } from "../../../domain/couponConsole/report";
import { campaignIdOf } from "../../../domain/coupons/coupon";
import { toStored } from "../../../domain/stored";
import type { Backend } from "../platform/backend";
import { endpoint } from "../platform/endpoint";
import { pagesOf } from "../platform/pages";
import { wholeDays } from "../platform/zonedTime";
import { withListFields } from "./newCampaign";
import {
  bookingsWith,
  campaignIn,
  campaigns,
  coupons,
  noSuchCoupon,
  readCampaign,
} from "./records";

/** Takes no lock, so a leaked code stops at once however many travellers are racing for it. */
export const setCouponActive = endpoint(
  contracts.setCouponActive,
  { role: "curator" },
  async ({ db, now }, { caller, input: { code, active } }) => {
    const coupon = (await coupons(db).doc(code).get()).data();
    if (!coupon) throw noSuchCoupon();
    const signature = toStored({ changedBy: caller.id, changedAt: now() });
    await db
      .batch()
      .update(coupons(db).doc(code), { active })
      .update(campaigns(db).doc(campaignIdOf(coupon)), signature)
      .commit();
  },
);

export const editCoupon = endpoint(
  contracts.editCoupon,
  { role: "curator" },
  async (backend, { caller, input }) => {
    const { db, now } = backend;
    const { code, lastDay, budgetMinor, ...plainFields } = input;
    // Counted before the transaction, whose lock would keep travellers waiting meanwhile.
    const isStricter =
      (input.perUserLimit ?? Infinity) < (await readCampaign(db, code)).perUserLimit;
    const mostByOneTraveller = isStricter ? await mostUsesByOneTraveller(backend, code) : 0;

    await db.runTransaction(async (transaction) => {
      const stored = await transaction.get(campaigns(db).doc(code));
      const campaign = campaignIn(stored);
      checkEdit(campaign, input, mostByOneTraveller, now());

      const edited = { ...campaign, ...plainFields, changedBy: caller.id, changedAt: now() };
      if (lastDay) edited.validTo = wholeDays(lastDay, lastDay, campaign.timeZone).validTo;
      if (budgetMinor !== undefined) edited.budgetMinor = budgetMinor ?? undefined;
      transaction.set(stored.ref, withListFields(edited));
    });
  },
);

async function mostUsesByOneTraveller({ db, now }: Backend, campaignId: string): Promise<number> {
  const counts = new Map<string, number>();
  let most = 0;
  for await (const page of pagesOf(bookingsWith(db, campaignId))) {
    for (const booking of page.map((document) => document.data())) {
      const [use] = usesAmong([booking], now());
      if (booking.userId === DELETED_USER_ID || !use || use.state === "refunded") continue;
      const count = (counts.get(booking.userId) ?? 0) + 1;
      counts.set(booking.userId, count);
      most = Math.max(most, count);
    }
  }
  return most;
}
