import { createHash } from "node:crypto";
import { UNNAMED_TRAVELLER } from "../../../domain/accounts/account";
import * as contracts from "../../../domain/booking/contracts";
import { endpoint } from "../platform/endpoint";
import { randomCode } from "../platform/randomCode";
import { commitHold } from "./commit";
import { lookUpCode } from "./lookUpCode";
import { openPayment, requireProcessor } from "./openPayment";

export const createBooking = endpoint(
  contracts.createBooking,
  {},
  async (backend, { caller, input }) => {
    const { requestId, ...order } = input;
    if (order.expectedTotalMinor > 0) requireProcessor(backend);
    const campaignId = order.couponCode && (await lookUpCode(backend, caller.id, order.couponCode));
    const request = {
      ...order,
      userId: caller.id,
      travellerName: caller.account?.displayName ?? UNNAMED_TRAVELLER,
      bookingId: bookingIdFor(caller.id, requestId),
      reference: `${randomCode(4)}-${randomCode(4)}`,
    };
    return openPayment(backend, await commitHold(backend, request, campaignId));
  },
);

/** A UUID that a repeated request arrives at again, and that can't be traced back to the user. */
function bookingIdFor(userId: string, requestId: string): string {
  const hash = createHash("sha256").update(`${userId}/${requestId}`).digest("hex");
  return hash.replace(/(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
}
