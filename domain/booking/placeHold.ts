import { produce } from "immer";
import { Refusal } from "../refusal";
import type { Instant } from "../time";
import { reserve } from "./accounting";
import { type Booking, cancelDeadlineFor } from "./booking";
import { type Books, emptyLedger, type TravellerLedger } from "./books";
import { HOLD_DURATION, HOLD_LIMITS, liveHolds } from "./holds";
import { type Order, type Quote, quote } from "./quote";
import { release, settleFree } from "./transitions";

/** Keeps a coupon's document, which lists its holds, far below Firestore's 1 MiB. */
const MOST_HOLDS_ON_A_COUPON = 2000;

export interface HoldRequest extends Order {
  bookingId: string;
  reference: string;
  travellerName: string;
  /** The terms that the traveller saw. */
  expectedTotalMinor: number;
  expectedCurrency?: string;
  expectedCancelHours?: number;
}

/** Holds the seats and the coupon use, or settles at once when there is nothing to pay. */
export function placeHold(books: Books, request: HoldRequest, now: Instant): Books {
  const earlier = books.bookings[request.bookingId];
  if (earlier) {
    if (isSameRequest(earlier, request)) return books;
    throw new Refusal("invalid-input", "That requestId was already used for a different booking.");
  }

  const cleared = withoutOwnHolds(books, request, now);
  const quoted = quote(cleared, request, now);
  checkShownTerms(request, quoted);
  if (liveHolds(quoted.campaign?.holds, now).length >= MOST_HOLDS_ON_A_COUPON)
    throw new Refusal("busy");

  const booking = newBooking(request, quoted, now);
  const held = produce(cleared, (draft) => {
    admitHold((draft.ledgers[request.userId] ??= emptyLedger()), request.slotId, now);
    draft.bookings[booking.id] = booking;
    reserve(draft, booking, now);
  });
  return booking.totalMinor === 0 ? settleFree(held, booking.id, now) : held;
}

/**
 * The books with the traveller's holds on one slot released, or on every slot if none is named.
 * A new hold replaces their old one, so they never block themselves.
 */
export function withoutOwnHolds(
  books: Books,
  { userId, slotId }: { userId: string; slotId?: string },
  now: Instant,
): Books {
  return ownHoldIds(books.ledgers[userId], slotId).reduce(
    (current, id) => release(current, id, now),
    books,
  );
}

export function ownHoldIds(ledger: TravellerLedger | undefined, slotId?: string): string[] {
  return Object.entries(ledger?.holds ?? {}).flatMap(([id, hold]) =>
    !slotId || hold.slotId === slotId ? id : [],
  );
}

function isSameRequest(booking: Booking, request: HoldRequest): boolean {
  return (
    booking.slotId === request.slotId &&
    booking.guests === request.guests &&
    booking.couponCode === request.couponCode &&
    booking.totalMinor === request.expectedTotalMinor
  );
}

function checkShownTerms(
  request: HoldRequest,
  { price, experience: { cancelHoursBefore } }: Quote,
): void {
  const {
    expectedTotalMinor,
    expectedCurrency = price.currency,
    expectedCancelHours = cancelHoursBefore,
  } = request;
  if (
    expectedTotalMinor !== price.totalMinor ||
    expectedCurrency !== price.currency ||
    expectedCancelHours !== cancelHoursBefore
  ) {
    throw new Refusal("price-changed", undefined, { ...price, cancelHoursBefore });
  }
}

function admitHold(ledger: TravellerLedger, slotId: string, now: Instant): void {
  if (liveHolds(ledger.holds, now).length >= HOLD_LIMITS.live) {
    throw new Refusal(
      "rate-limited",
      `You have ${HOLD_LIMITS.live} bookings waiting for payment. Pay for one or release it first.`,
    );
  }
  const recent = ledger.recentHolds.filter(
    ({ heldAt }) => heldAt > now - HOLD_LIMITS.newPerSlotWithin,
  );
  if (recent.filter((hold) => hold.slotId === slotId).length >= HOLD_LIMITS.newPerSlot) {
    throw new Refusal(
      "rate-limited",
      `You have held seats on this date ${HOLD_LIMITS.newPerSlot} times in the last hour. Try again later.`,
    );
  }
  ledger.recentHolds = [...recent, { slotId, heldAt: now }];
}

function newBooking(
  request: HoldRequest,
  { slot, experience, campaign, price }: Quote,
  now: Instant,
): Booking {
  const { bookingId, reference, userId, travellerName, slotId, guests, couponCode } = request;
  const { hostId, title, category, posterKey, address, lat, lon, durationMin, timeZone } =
    experience;
  return {
    ...{ id: bookingId, reference, userId, travellerName, slotId, guests, couponCode },
    ...{ hostId, title, category, posterKey, address, lat, lon, durationMin, timeZone },
    ...price,
    experienceId: slot.experienceId,
    unitPriceMinor: experience.priceMinor,
    campaignId: campaign?.code,
    startsAt: slot.startsAt,
    cancelDeadline: cancelDeadlineFor(slot.startsAt, experience.cancelHoursBefore),
    paymentIntentId: "",
    status: "held",
    heldUntil: now + HOLD_DURATION,
    createdAt: now,
  };
}
