import { limit, orderBy, query, where } from "firebase/firestore";
import * as contracts from "../../domain/catalogue/dates";
import type { Slot } from "../../domain/catalogue/slot";
import type { Instant } from "../../domain/time";
import { call } from "./call";
import { collectionAt, liveDocument, liveList } from "./firestore";

export const PERIODS = ["upcoming", "past"] as const;

export type Period = (typeof PERIODS)[number];

export const liveSlot = (id: string) => liveDocument<Slot>("slots", id);

/** The nearest to now first. */
export function liveDatesOf(experienceId: string, period: Period, now: Instant, size: number) {
  return liveList<Slot>(`slots/${period}/${experienceId}/${size}`, () =>
    query(
      collectionAt("slots"),
      where("experienceId", "==", experienceId),
      ...(period === "upcoming"
        ? [where("startsAt", ">", new Date(now)), orderBy("startsAt")]
        : [where("startsAt", "<=", new Date(now)), orderBy("startsAt", "desc")]),
      limit(size),
    ),
  );
}

export const addDates = (experienceId: string, plan: contracts.DatePlan) =>
  call(contracts.addSlots, { experienceId, ...plan });

export const resizeDate = (slotId: string, capacity: number) =>
  call(contracts.resizeSlot, { slotId, capacity });

export const deleteDate = (slotId: string) => call(contracts.deleteSlot, { slotId });

export const callDateOff = (slotId: string, reason: string) =>
  call(contracts.callOffSlot, { slotId, reason });

export const fetchGuests = (slotId: string, after?: contracts.GuestCursor) =>
  call(contracts.listGuests, { slotId, after });
