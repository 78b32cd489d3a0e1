import type { Experience } from "../catalogue/experience";
import { seatsLeft, type Slot } from "../catalogue/slot";
import { couponRefusal, type Purchase } from "../coupons/checks";
import type { Campaign } from "../coupons/coupon";
import { Refusal } from "../refusal";
import type { Instant } from "../time";
import { type Books, emptyLedger, findCode } from "./books";
import { type Price, priceOf } from "./price";

export interface Order {
  userId: string;
  slotId: string;
  guests: number;
  couponCode?: string;
}

export interface Quote {
  slot: Slot;
  experience: Experience;
  campaign?: Campaign;
  price: Price;
}

/** What the order costs right now. Throws the refusal if it can't be booked. */
export function quote(books: Books, order: Order, now: Instant): Quote {
  const { userId, slotId, guests, couponCode } = order;
  const slot = books.slots[slotId];
  const experience = slot && books.experiences[slot.experienceId];
  if (!slot || experience?.status !== "approved") throw new Refusal("unavailable");
  if (slot.callOffReason !== undefined)
    throw new Refusal("unavailable", "The host has called this date off.");
  if (slot.startsAt <= now) throw new Refusal("unavailable", "This date has already started.");
  if (experience.hostId === userId)
    throw new Refusal("unavailable", "You can't book your own experience.");

  const left = seatsLeft(slot, now);
  if (guests > left) throw new Refusal("sold-out", undefined, { seatsLeft: left });

  const campaign = couponCode
    ? usableCampaign(books, userId, couponCode, { experience, guests }, now)
    : undefined;
  return { slot, experience, campaign, price: priceOf(experience, guests, campaign) };
}

/** The campaign behind a code. Throws the refusal if this traveller can't use it. */
export function usableCampaign(
  books: Books,
  userId: string,
  code: string,
  purchase: Purchase | undefined,
  now: Instant,
): Campaign {
  const found = findCode(books, code);
  if (!found) throw new Refusal("coupon-unknown");
  const refusal = couponRefusal(found, books.ledgers[userId] ?? emptyLedger(), purchase, now);
  if (refusal) throw refusal;
  return found.campaign;
}
