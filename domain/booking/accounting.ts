import type { Campaign, CampaignTotals } from "../coupons/coupon";
import { isUsedUp } from "../coupons/state";
import { type Instant, wallClock } from "../time";
import type { Booking, BookingStatus } from "./booking";
import { type Books, findCode } from "./books";
import { hasLapsed, type Holds } from "./holds";

// Every counter follows from the bookings' statuses. `moveTo` takes back what the old status
// counted and adds what the new one counts, so nothing can be given back twice. These functions
// edit a draft of the books; transitions.ts is their pure face.

type Sign = 1 | -1;

/** A record may be gone, as a deleted traveller's ledger is, and is then left alone. */
function recordsOf(books: Books, booking: Booking) {
  const { campaign, pools = [] } = findCode(books, booking.couponCode) ?? {};
  return {
    slot: books.slots[booking.slotId],
    experience: books.experiences[booking.experienceId],
    ledger: books.ledgers[booking.userId],
    campaign,
    pools,
  };
}

/** Moves a held or expired booking on, or a paid one to refunded. */
export function moveTo(
  books: Books,
  booking: Booking,
  status: Exclude<BookingStatus, "held" | "completed">,
): void {
  if (booking.status === "held") dropHolds(books, booking, () => [booking.id]);
  if (booking.status === "paid") countSale(books, booking, -1);
  booking.status = status;
  if (status === "paid") countSale(books, booking, 1);
  if (status === "refunded") countRefund(books, booking);
}

/** Takes the seats, the coupon use, its share of the budget and the first-booking claim. */
export function reserve(books: Books, booking: Booking, now: Instant): void {
  dropLapsedHolds(books, booking, now);
  const { id, slotId, guests, discountMinor, heldUntil } = booking;
  const { slot, ledger, pools } = recordsOf(books, booking);
  if (slot) {
    (slot.holds ??= {})[id] = { guests, heldUntil };
    slot.booked += guests;
  }
  if (ledger) ledger.holds[id] = { slotId, heldUntil };
  for (const pool of pools) (pool.holds ??= {})[id] = { discountMinor, heldUntil };
}

/** Run before `booking` takes what lapsed holds had, so that no slower clock can honour them too. */
export function dropLapsedHolds(books: Books, booking: Booking, now: Instant): void {
  dropHolds(books, booking, (holds) =>
    Object.entries(holds).flatMap(([id, hold]) => (hasLapsed(hold, now) ? id : [])),
  );
}

/** Whether the hold is in time and still has everything that it reserved. */
export function isStanding(books: Books, booking: Booking, now: Instant): boolean {
  const { slot, ledger, pools } = recordsOf(books, booking);
  return (
    !hasLapsed(booking, now) &&
    [slot, ledger, ...pools].every((record) => record?.holds?.[booking.id])
  );
}

function dropHolds(books: Books, booking: Booking, choose: (holds: Holds) => string[]): void {
  const { slot, ledger, pools } = recordsOf(books, booking);
  if (slot?.holds) for (const id of choose(slot.holds)) slot.booked -= slot.holds[id]?.guests ?? 0;
  for (const record of [slot, ledger, ...pools]) {
    if (record?.holds) for (const id of choose(record.holds)) delete record.holds[id];
  }
}

function countSale(books: Books, booking: Booking, sign: Sign): void {
  const { slot, experience, ledger, campaign, pools } = recordsOf(books, booking);
  if (slot) slot.booked += sign * booking.guests;
  if (experience) experience.paidBookings = (experience.paidBookings ?? 0) + sign;
  if (ledger) ledger.paidBookings += sign;
  if (!campaign) return;

  for (const pool of pools) pool.usedCount += sign;
  if (ledger) tally(ledger.couponUses, campaign.code, sign);
  const paidOn = wallClock(booking.paidAt ?? booking.createdAt, campaign.timeZone).day;
  tally((campaign.usesByDay ??= {}), paidOn, sign);
  const totals = totalsOf(campaign, booking.currency);
  totals.uses += sign;
  totals.salesMinor += sign * booking.totalMinor;
  totals.discountsMinor += sign * booking.discountMinor;
  campaign.isUsedUp = isUsedUp(campaign);
}

function countRefund(books: Books, booking: Booking): void {
  const { campaign } = recordsOf(books, booking);
  if (!campaign) return;
  const totals = totalsOf(campaign, booking.currency);
  totals.refunds += 1;
  totals.refundedMinor += booking.totalMinor;
}

function totalsOf(campaign: Campaign, currency: string): CampaignTotals {
  campaign.totals ??= {};
  return (campaign.totals[currency] ??= {
    uses: 0,
    salesMinor: 0,
    discountsMinor: 0,
    refunds: 0,
    refundedMinor: 0,
  });
}

function tally(counts: Record<string, number>, key: string, sign: Sign): void {
  counts[key] = (counts[key] ?? 0) + sign;
  if (counts[key] === 0) delete counts[key];
}
