import type { DocumentSnapshot, Firestore } from "firebase-admin/firestore";
import type { ManagedCampaign } from "../../../domain/couponConsole/campaign";
import { STATUSES_OF_USES } from "../../../domain/couponConsole/report";
import { type BatchCode, isBatchCode } from "../../../domain/coupons/coupon";
import { Refusal } from "../../../domain/refusal";
import { bookings, collectionOf } from "../platform/collections";

// Campaigns and single-use codes share a collection, so that no two can have the same code.
export const coupons = (db: Firestore) => collectionOf<ManagedCampaign | BatchCode>(db, "coupons");
export const campaigns = (db: Firestore) => collectionOf<ManagedCampaign>(db, "coupons");

export function codesOfBatch(db: Firestore, campaignId: string) {
  return collectionOf<BatchCode>(db, "coupons").where("campaignId", "==", campaignId);
}

/** The bookings that use a campaign, newest first. */
export function bookingsWith(db: Firestore, campaignId: string) {
  return bookings(db)
    .where("campaignId", "==", campaignId)
    .where("status", "in", STATUSES_OF_USES)
    .orderBy("createdAt", "desc");
}

export const noSuchCoupon = () => new Refusal("not-found", "We couldn't find that coupon.");

export function campaignIn(snapshot: DocumentSnapshot<ManagedCampaign>): ManagedCampaign {
  const campaign = snapshot.data();
  if (!campaign || isBatchCode(campaign)) throw noSuchCoupon();
  return campaign;
}

export async function readCampaign(db: Firestore, id: string): Promise<ManagedCampaign> {
  return campaignIn(await campaigns(db).doc(id).get());
}

export function batchOf({ batch }: ManagedCampaign) {
  if (batch) return batch;
  throw new Refusal("invalid-input", "That is a public code, not a batch.", { field: "code" });
}
