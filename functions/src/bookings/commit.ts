import type { Booking } from "../../../domain/booking/booking";
import type { Books } from "../../../domain/booking/books";
import { type HoldRequest, ownHoldIds, placeHold } from "../../../domain/booking/placeHold";
import { bookingIn, type Transition } from "../../../domain/booking/transitions";
import { campaignIdOf } from "../../../domain/coupons/coupon";
import type { Backend } from "../platform/backend";
import { type Change, groupCommitter } from "../platform/groupCommit";
import { type Read, readWorkingSet, type TableLocations } from "../platform/workingSet";
import { DEBTS, payDebt } from "./debts";

// The one place where seats, coupon uses and bookings are written.

const LOCATIONS: TableLocations<Books> = {
  bookings: (id) => `bookings/${id}`,
  slots: (id) => `slots/${id}`,
  experiences: (id) => `experiences/${id}`,
  coupons: (code) => `coupons/${code}`,
  ledgers: (userId) => `users/${userId}/private/ledger`,
  debts: (id) => `${DEBTS}/${id}`,
};

const commitInLane = groupCommitter(LOCATIONS);

interface Subject {
  userId: string;
  slotId?: string;
  couponCode?: string;
}

/** Holds seats. `campaignId` is that of the request's code, if it has one. */
export async function commitHold(
  backend: Backend,
  request: HoldRequest,
  campaignId?: string,
): Promise<Booking> {
  const books = await commit(backend, campaignId ?? request.slotId, {
    load: (read) => Promise.all([read("bookings", request.bookingId), loadOrder(read, request)]),
    decide: (books, now) => placeHold(books, request, now),
  });
  return bookingIn(books, request.bookingId);
}

/** Applies a transition to the booking as it stands now; the copy passed in only finds its lane. */
export function commitTransition(
  backend: Backend,
  { id, slotId, campaignId }: Pick<Booking, "id"> & Partial<Booking>,
  transition: Transition,
): Promise<Books> {
  return commit(backend, campaignId ?? slotId ?? id, {
    load: (read) => loadBooking(read, id),
    decide: (books, now) => transition(books, id, now),
  });
}

/** The books that an order would be decided on, for quoting it without holding anything. */
export async function readBooks({ db }: Backend, order: Subject): Promise<Books> {
  return (await readWorkingSet(db, LOCATIONS, (read) => loadOrder(read, order))).state;
}

async function commit(backend: Backend, lane: string, change: Change<Books>): Promise<Books> {
  const { before, after } = await commitInLane(backend, lane, change);
  const newDebts = Object.entries(after.debts).filter(([id]) => !before.debts[id]);
  await Promise.all(newDebts.map(([id, debt]) => payDebt(backend, id, debt)));
  return after;
}

async function loadOrder(read: Read<Books>, order: Subject): Promise<void> {
  const [ledger] = await Promise.all([read("ledgers", order.userId), loadRecords(read, order)]);
  await Promise.all(ownHoldIds(ledger, order.slotId).map((id) => loadBooking(read, id)));
}

async function loadBooking(read: Read<Books>, id: string): Promise<void> {
  const booking = await read("bookings", id);
  if (booking) await loadRecords(read, booking);
}

async function loadRecords(
  read: Read<Books>,
  { userId, slotId, couponCode }: Subject,
): Promise<void> {
  const [slot, coupon] = await Promise.all([
    slotId ? read("slots", slotId) : undefined,
    couponCode ? read("coupons", couponCode) : undefined,
    read("ledgers", userId),
  ]);
  await Promise.all([
    slot && read("experiences", slot.experienceId),
    coupon && read("coupons", campaignIdOf(coupon)),
  ]);
}
