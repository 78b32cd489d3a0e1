import { randomUUID } from "node:crypto";
import { DAY, MINUTE } from "../../domain/time";

export function anAccount(fields = {}) {
  const id = randomUUID().replaceAll("-", "");
  return {
    id,
    email: `${id}@example.test`,
    displayName: "Sam Traveller",
    role: "traveller",
    homeCity: "Lisbon",
    homeLat: 38.7078,
    homeLon: -9.1366,
    createdAt: Date.now(),
    ...fields,
  };
}

export function anExperience(fields = {}) {
  return {
    id: randomUUID(),
    hostId: "some-host",
    title: "Lantern kayak under the bridge",
    description: "Paddle out at dusk with a lantern on the bow.",
    category: "nocturism",
    priceMinor: 2500,
    currency: "EUR",
    durationMin: 120,
    address: "Doca de Santo Amaro, Lisbon",
    lat: 38.6993,
    lon: -9.1776,
    timeZone: "Europe/Lisbon",
    languages: ["en", "pt"],
    cancelHoursBefore: 24,
    status: "approved",
    videoId: null,
    revision: 1,
    createdAt: Date.now(),
    ...fields,
  };
}

export function aSlot(fields = {}) {
  return {
    id: randomUUID(),
    experienceId: "some-experience",
    startsAt: Date.now() + 2 * DAY,
    capacity: 4,
    booked: 0,
    ...fields,
  };
}

export function aBooking(fields = {}) {
  const { hostId, title, category, address, lat, lon, durationMin, timeZone, currency } =
    anExperience();
  return {
    ...{ hostId, title, category, address, lat, lon, durationMin, timeZone, currency },
    id: randomUUID(),
    reference: "K7QM-4XTD",
    userId: "some-traveller",
    travellerName: "Sam Traveller",
    experienceId: "some-experience",
    slotId: "some-slot",
    guests: 2,
    unitPriceMinor: 2500,
    subtotalMinor: 5000,
    discountMinor: 0,
    totalMinor: 5000,
    paymentIntentId: "some-intent",
    status: "paid",
    heldUntil: Date.now() + 10 * MINUTE,
    createdAt: Date.now(),
    startsAt: Date.now() + 2 * DAY,
    cancelDeadline: Date.now() + DAY,
    ...fields,
  };
}

export function aCoupon(fields = {}) {
  return {
    code: randomUUID().slice(0, 8).toUpperCase(),
    kind: "percent",
    value: 20,
    minSubtotalMinor: 0,
    maxUses: 100,
    usedCount: 0,
    perUserLimit: 1,
    validFrom: Date.now() - DAY,
    validTo: Date.now() + 30 * DAY,
    timeZone: "Europe/Lisbon",
    active: true,
    ...fields,
  };
}
