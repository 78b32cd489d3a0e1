import * as contracts from "../../../domain/booking/contracts";
import { withoutOwnHolds } from "../../../domain/booking/placeHold";
import { quote, usableCampaign } from "../../../domain/booking/quote";
import { publicTerms } from "../../../domain/coupons/coupon";
import { endpoint } from "../platform/endpoint";
import { readBooks } from "./commit";
import { lookUpCode } from "./lookUpCode";

export const validateCoupon = endpoint(
  contracts.validateCoupon,
  {},
  async (backend, { caller, input }) => {
    const { code, slotId, guests } = input;
    await lookUpCode(backend, caller.id, code);

    const order = { userId: caller.id, slotId, couponCode: code };
    const now = backend.now();
    const books = withoutOwnHolds(await readBooks(backend, order), order, now);
    const quoted = slotId && guests ? quote(books, { ...order, slotId, guests }, now) : undefined;
    const campaign = quoted?.campaign ?? usableCampaign(books, caller.id, code, undefined, now);
    return { ...quoted?.price, terms: publicTerms(campaign, code) };
  },
);
