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
import { readShortlist } from "../feed/shortlist";
import type { Backend } from "../platform/backend";
import { slots } from "../platform/collections";
import { endpoint } from "../platform/endpoint";
import { spend } from "../platform/rateLimit";
import { ADVICE_LIMIT, advise, lookAround, stockReply, type Surroundings } from "./advise";
import { summarise } from "./briefing";

/** Firestore's `in` takes 30 values. */
const IDS_A_QUERY = 30;
const SLOTS_A_QUERY = 1500;
const MAX_SHORTLISTS = 5;

export const planTrip = endpoint(contract, {}, async (backend, { caller, input }) => {
  const now = backend.now();
  if (anywhereOnEarth({ ...input, days: 1 }).until <= now) {
    throw new Refusal("invalid-input", "That day has passed. Pick a later one.", {
      field: "startDate",
    });
  }
  await spend(backend, caller.id, ADVICE_LIMIT);

  const around = await lookAround(backend, input);
  if (around.shortlist.length === 0) return { ...stockReply("nothingNearby"), stops: [] };

  const { experiences, openings } = await findOpenExperiences(backend, around, input);
  if (experiences.length === 0) return { ...stockReply("nothingOpen"), stops: [] };

  // The model only ranks. Days and times are worked out here, where they can't be made up.
  const advice = await advise(backend, around, {
    mood: input.mood,
    tripDays: input.days,
    maxPicks: input.days * MAX_STOPS_A_DAY,
    experiences: experiences.map(summarise),
  });
  if (advice.source !== "model") return { ...advice, stops: [] };
  const stops = schedule(advice.recommendedIds, openings);
  return { ...advice, stops, recommendedIds: stops.map(({ experienceId }) => experienceId) };
});

/** Returns the experiences with an open slot during `trip`, from the first shortlist that has any. */
async function findOpenExperiences(backend: Backend, surroundings: Surroundings, trip: TripWish) {
  const dates = datesOf(trip);
  let { entries, shortlist } = surroundings;
  for (let attempt = 1; ; attempt++) {
    const tripSlots = await readSlots(backend, shortlist, trip);
    const openings = shortlist.flatMap((experience) =>
      openingsOf(experience, tripSlots, dates, backend.now()),
    );
    if (openings.length > 0 || attempt === MAX_SHORTLISTS) {
      const openIds = new Set(openings.map(({ experienceId }) => experienceId));
      return { openings, experiences: shortlist.filter(({ id }) => openIds.has(id)) };
    }
    const checkedIds = new Set(shortlist.map(({ id }) => id));
    entries = entries.filter(({ id }) => !checkedIds.has(id));
    shortlist = await readShortlist(backend, entries);
  }
}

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
