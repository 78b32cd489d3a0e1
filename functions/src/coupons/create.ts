import { createHash } from "node:crypto";
import { GrpcStatus } from "firebase-admin/firestore";
import { type ManagedCampaign, RANDOM_PART_LENGTH } from "../../../domain/couponConsole/campaign";
import * as contracts from "../../../domain/couponConsole/contracts";
import { Refusal } from "../../../domain/refusal";
import { HOUR } from "../../../domain/time";
import type { Backend } from "../platform/backend";
import { endpoint } from "../platform/endpoint";
import { randomCode } from "../platform/randomCode";
import { type RateLimit, spend } from "../platform/rateLimit";
import { newCampaign } from "./newCampaign";
import { batchOf, campaignIn, campaigns, coupons } from "./records";

const CODES_PER_CALL = 250;

const NEW_BATCHES: RateLimit = {
  name: "couponBatches",
  most: 60,
  per: HOUR,
  message: "Too many new batches.",
};

export const createCoupon = endpoint(
  contracts.createCoupon,
  { role: "curator" },
  async (backend, { caller, input }) => {
    const { code } = input;
    if (await addIfNew(backend, newCampaign(input, caller.id, backend.now()))) return { code };
    throw new Refusal("invalid-input", `${code} already exists. Choose another code.`, {
      field: "code",
    });
  },
);

export const createCouponBatch = endpoint(
  contracts.createCouponBatch,
  { role: "curator" },
  async (backend, { caller, input }) => {
    await spend(backend, caller.id, NEW_BATCHES);
    const { requestId, prefix, size, ...terms } = input;
    // A repeated request arrives at the same id, and so finds its batch already there.
    const digest = createHash("sha256").update(JSON.stringify([requestId, size, terms]));
    const code = `${prefix}_${digest.digest("hex").slice(0, 12).toUpperCase()}`;
    const plan = { ...terms, code, maxUses: size, perUserLimit: 1, batch: { prefix, issued: 0 } };
    await addIfNew(backend, newCampaign(plan, caller.id, backend.now()));
    return { code };
  },
);

/** The codes and their count are written together, so no retry or race makes one too many. */
export const issueBatchCodes = endpoint(
  contracts.issueBatchCodes,
  { role: "curator" },
  ({ db }, { input: { code: campaignId } }) =>
    db.runTransaction(async (transaction) => {
      const stored = await transaction.get(campaigns(db).doc(campaignId));
      const campaign = campaignIn(stored);
      const { prefix, issued: before } = batchOf(campaign);
      const issued = Math.min(before + CODES_PER_CALL, campaign.maxUses);

      for (let count = before; count < issued; count++) {
        const code = prefix + randomCode(RANDOM_PART_LENGTH);
        const unused = { code, campaignId, active: true, maxUses: 1, usedCount: 0 };
        transaction.create(coupons(db).doc(code), unused);
      }
      transaction.update(stored.ref, { "batch.issued": issued });
      return { issued, missing: campaign.maxUses - issued };
    }),
);

async function addIfNew({ db }: Backend, campaign: ManagedCampaign): Promise<boolean> {
  try {
    await campaigns(db).doc(campaign.code).create(campaign);
    return true;
  } catch (error) {
    if ((error as { code: GrpcStatus }).code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}
