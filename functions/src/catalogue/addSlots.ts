import { randomUUID } from "node:crypto";
import * as contracts from "../../../domain/catalogue/dates";
import { isGoingAhead } from "../../../domain/catalogue/slot";
import { Refusal } from "../../../domain/refusal";
import { slots } from "../platform/collections";
import { endpoint } from "../platform/endpoint";
import { HOSTS_ONLY, ownListing } from "./ownership";
import { plannedStarts } from "./plannedStarts";

const MOST = contracts.DATE_LIMITS.upcoming;

export const addSlots = endpoint(
  contracts.addSlots,
  HOSTS_ONLY,
  async ({ db, now }, { caller, input: { experienceId, ...plan } }) => {
    const { timeZone } = await ownListing(db, caller, experienceId);
    const starts = plannedStarts(plan, timeZone, now());

    return db.runTransaction(async (transaction) => {
      const upcoming = await transaction.get(
        slots(db).where("experienceId", "==", experienceId).where("startsAt", ">", new Date(now())),
      );
      const standing = upcoming.docs
        .map((slot) => slot.data())
        .filter((slot) => isGoingAhead(slot, now()));
      const fresh = starts.filter((start) => !standing.some(({ startsAt }) => startsAt === start));
      if (upcoming.size + fresh.length > MOST) {
        throw new Refusal(
          "invalid-input",
          `A listing can have ${MOST} upcoming dates, and this one has ${upcoming.size}.`,
        );
      }

      for (const startsAt of fresh) {
        const slot = {
          id: randomUUID(),
          experienceId,
          startsAt,
          capacity: plan.capacity,
          booked: 0,
        };
        transaction.create(slots(db).doc(slot.id), slot);
      }
      return { added: fresh.length };
    });
  },
);
