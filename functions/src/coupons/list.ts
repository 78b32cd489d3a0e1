import type { Firestore } from "firebase-admin/firestore";
import * as contracts from "../../../domain/couponConsole/contracts";
import { summariseBatchCode, summariseCampaign } from "../../../domain/couponConsole/report";
import { searchKey } from "../../../domain/couponConsole/search";
import { isBatchCode } from "../../../domain/coupons/coupon";
import type { CampaignState } from "../../../domain/coupons/state";
import { endpoint } from "../platform/endpoint";
import { firstPage, resume, SCREENFUL } from "./paging";
import { campaigns, coupons, readCampaign } from "./records";

export const listCoupons = endpoint(
  contracts.listCoupons,
  { role: "curator" },
  async (backend, { input: { search, state, after } }) => {
    const { db } = backend;
    const now = backend.now();
    const key = searchKey(search);

    // Whoever pastes a leaked code wants its batch, whichever state they were looking at.
    const spelledOut = key ? (await coupons(db).doc(key).get()).data() : undefined;
    if (spelledOut && isBatchCode(spelledOut)) {
      return {
        items: [summariseCampaign(await readCampaign(db, spelledOut.campaignId), now)],
        matchedCode: summariseBatchCode(spelledOut, now),
      };
    }

    const query = await resume(buildListQuery(db, key, state, new Date(now)), campaigns(db), after);
    const { items, next } = await firstPage(query, SCREENFUL);
    return { items: items.map((campaign) => summariseCampaign(campaign, now)), next };
  },
);

/** `campaignState` as queries, so that a page costs the same however rare its state is. */
function buildListQuery(db: Firestore, key: string, state: CampaignState | undefined, now: Date) {
  // Batch codes share the collection, but lack every field that these queries order by.
  const matching = key ? campaigns(db).where("searchKeys", "array-contains", key) : campaigns(db);
  const active = matching.where("active", "==", true);
  switch (state) {
    case undefined:
      return matching.orderBy("createdAt", "desc");
    case "off":
      return matching.where("active", "==", false).orderBy("createdAt", "desc");
    case "scheduled":
      return active.where("validFrom", ">", now).orderBy("validFrom");
    case "expired":
      return active.where("validTo", "<", now).orderBy("validTo", "desc");
    case "live":
    case "usedUp":
      return active
        .where("isUsedUp", "==", state === "usedUp")
        .where("validTo", ">=", now)
        .where("validFrom", "<=", now)
        .orderBy("validTo")
        .orderBy("validFrom");
  }
}
