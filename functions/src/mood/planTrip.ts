import type { Experience } from "../../../domain/catalogue/experience";
import type { Slot } from "../../../domain/catalogue/slot";
import {
  MAX_STOPS_A_DAY,
  openingsOf,
  planTrip as contract,
  schedule,
  type TripWish,
} from "../../../domain/mood/tripPlan";
import { Refusal } from "../../../domain/refusal";
import { DAY, HOUR } from "../../../domain/time";
import { datesOf } from "../../../domain/trips/itinerary";
import type { Backend } from "../platform/backend";
import { slots } from "../platform/collections";
import { endpoint } from "../platform/endpoint";
import { spend } from "../platform/rateLimit";
import { ADVICE_LIMIT, advise, lookAround, stockReply } from "./advise";
import { summarise } from "./briefing";

/** Firestore's `in` takes 30 values. */
const IDS_A_QUERY = 30;
const SLOTS_A_QUERY = 1500;

export const planTrip = endpoint(contract, {}, async (backend, { caller, input }) => {
  const now = backend.now();
  if (anywhereOnEarth({ ...input, days: 1 }).until <= now) {
    throw new Refusal("invalid-input", "That day has passed. Pick a later one.", {
      field: "startDate",
    });
  }
  await spend(backend, caller.id, ADVICE_LIMIT);

  const around = await lookAround(backend, input);
  const { shortlist } = around;
  if (shortlist.length === 0) return { ...stockReply("nothingNearby"), stops: [] };

  const dates = datesOf(input);
  const tripSlots = await readSlots(backend, shortlist, input);
  const openings = shortlist.flatMap((experience) => openingsOf(experience, tripSlots, dates, now));
  const open = shortlist.filter(({ id }) => openings.some((one) => one.experienceId === id));
  if (open.length === 0) return { ...stockReply("nothingOpen"), stops: [] };

  // The model only ranks. Days and times are worked out here, where they can't be made up.
  const advice = await advise(backend, around, {
    mood: input.mood,
    tripDays: input.days,
    maxPicks: input.days * MAX_STOPS_A_DAY,
    experiences: open.map(summarise),
  });
  if (advice.source !== "model") return { ...advice, stops: [] };
  const stops = schedule(advice.recommendedIds, openings);
  return { ...advice, stops, recommendedIds: stops.map(({ experienceId }) => experienceId) };
});

/** Clocks run from 14 hours ahead of UTC to 12 behind. */
function anywhereOnEarth({ startDate, days }: TripWish) {
  const midnight = Date.parse(startDate);
  return { from: midnight - 14 * HOUR, until: midnight + days * DAY + 12 * HOUR };
}

async function readSlots({ db }: Backend, of: Experience[], trip: TripWish): Promise<Slot[]> {
  const { from, until } = anywhereOnEarth(trip);
  const groups = Array.from({ length: Math.ceil(of.length / IDS_A_QUERY) }, (_, index) =>
    of.slice(index * IDS_A_QUERY, (index + 1) * IDS_A_QUERY).map(({ id }) => id),
  );
  const pages = await Promise.all(
    groups.map((ids) =>
      slots(db)
        .where("experienceId", "in", ids)
        .where("startsAt", ">=", new Date(from))
        .where("startsAt", "<", new Date(until))
        .orderBy("startsAt")
        .limit(SLOTS_A_QUERY)
        .get(),
    ),
  );
  return pages.flatMap(({ docs }) => docs.map((stored) => stored.data()));
}
