import { statusAt } from "../../../domain/booking/booking";
import * as contracts from "../../../domain/catalogue/dates";
import { bookings } from "../platform/collections";
import { endpoint } from "../platform/endpoint";
import { HOSTS_ONLY, ownSlot } from "./ownership";

const PAGE = contracts.GUESTS_A_PAGE;

/** By name. It leaves out those whose hold ended unpaid, who never became the host's guests. */
export const listGuests = endpoint(
  contracts.listGuests,
  HOSTS_ONLY,
  async ({ db, now }, { caller, input: { slotId, after } }) => {
    await ownSlot(db, caller, slotId);
    const found = await bookings(db)
      .where("slotId", "==", slotId)
      .where("status", "in", ["held", "paid", "completed", "refunded"])
      .orderBy("travellerName")
      .orderBy("reference")
      .startAfter(after?.name ?? "", after?.reference ?? "")
      .limit(PAGE + 1)
      .get();

    const entries = found.docs.slice(0, PAGE).map((stored) => {
      const booking = stored.data();
      const { travellerName: name, guests, reference } = booking;
      return { name, guests, reference, status: statusAt(booking, now()) };
    });
    const last = found.size > PAGE ? entries.at(-1) : undefined;
    return {
      items: entries.filter(({ status }) => status !== "expired"),
      next: last && { name: last.name, reference: last.reference },
    };
  },
);
