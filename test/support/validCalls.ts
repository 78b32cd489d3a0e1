import { randomUUID } from "node:crypto";
import { shiftDay, wallClock } from "../../domain/time";

export const SAMPLE_IDS = {
  slotId: "slot",
  experienceId: "listing",
  bookingId: "booking",
  code: "SAMPLE",
  requestId: randomUUID(),
};

const { slotId, experienceId, bookingId, code, requestId } = SAMPLE_IDS;
const day = shiftDay(wallClock(Date.now(), "UTC").day, 9);
const position = { lat: 38.7, lon: -9.1 };
const requiredTerms = { kind: "percent", value: 20, firstDay: day, lastDay: day, timeZone: "UTC" };
const optionalTerms = {
  currency: "EUR",
  minSubtotalMinor: 1,
  maxDiscountMinor: 1,
  budgetMinor: 1,
  categories: ["food"],
  experienceIds: [experienceId],
  firstBookingOnly: true,
  note: "A note",
};

/** For each callable: the role it requires, if any, and input that passes validation. */
export const VALID_CALLS = {
  openAccount: { optional: { displayName: "Robin" } },
  readClock: {},
  becomeHost: {},
  deleteAccount: {},
  createBooking: {
    required: { requestId, slotId, guests: 1, expectedTotalMinor: 2000 },
    optional: { couponCode: code, expectedCurrency: "EUR", expectedCancelHours: 24 },
  },
  resumePayment: { required: { bookingId } },
  cancelBooking: { required: { bookingId }, optional: { onlyIfHeld: true } },
  validateCoupon: { required: { code, slotId, guests: 1 } },
  moodRecommend: { required: position, optional: { mood: "chill", prompt: "Something quiet" } },
  planTrip: { required: { ...position, startDate: day, days: 2, mood: "chill" } },
  importSocial: { required: { url: "https://www.instagram.com/p/abc/" }, optional: position },
  matchImport: { required: { ...position, text: "kayak", isPostsPlace: true } },

  proposeTimeZone: { role: "host", required: position },
  addSlots: { role: "host", required: { experienceId, day, time: "21:00", capacity: 4, weeks: 1 } },
  resizeSlot: { role: "host", required: { slotId, capacity: 9 } },
  deleteSlot: { role: "host", required: { slotId } },
  callOffSlot: { role: "host", required: { slotId, reason: "Storm" } },
  listGuests: {
    role: "host",
    required: { slotId },
    optional: { after: { name: "A", reference: "B" } },
  },

  approveListing: {
    role: "curator",
    required: { experienceId, revision: 1, category: "food", tags: ["night"] },
  },
  rejectListing: { role: "curator", required: { experienceId, revision: 1, reason: "Too dark" } },
  createCoupon: {
    role: "curator",
    required: { ...requiredTerms, code: "FRESH", maxUses: 5, perUserLimit: 1 },
    optional: optionalTerms,
  },
  createCouponBatch: {
    role: "curator",
    required: { ...requiredTerms, requestId, prefix: "PARTNER", size: 5 },
    optional: optionalTerms,
  },
  issueBatchCodes: { role: "curator", required: { code } },
  setCouponActive: { role: "curator", required: { code, active: false } },
  editCoupon: {
    role: "curator",
    required: { code },
    optional: { lastDay: day, maxUses: 9, perUserLimit: 2, note: "A note" },
  },
  listCoupons: { role: "curator", optional: { search: "SAM", state: "live", after: code } },
  readCouponReport: { role: "curator", required: { code } },
  listCouponUses: { role: "curator", required: { code }, optional: { after: bookingId } },
  listBatchCodes: {
    role: "curator",
    required: { code },
    optional: { search: "A", filter: "used", after: code },
  },
  exportCouponCsv: {
    role: "curator",
    required: { code, table: "uses" },
    optional: { after: bookingId },
  },
};
