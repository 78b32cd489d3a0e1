import { format } from "date-fns/format";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { type Mood, moodName } from "../../../domain/mood/recommendation";
import { type TripDraft, type TripWish, tripWish } from "../../../domain/mood/tripPlan";
import { shiftDay, wallClock } from "../../../domain/time";
import { datesOf, ITINERARY_LIMITS } from "../../../domain/trips/itinerary";
import { experienceStop } from "../../../domain/trips/stops";
import { draftTrip } from "../../api/mood";
import type { DraftDay, WithCards } from "../../types/mood";
import { describeZone } from "../../utils/wording";
import { useDestination } from "../account/useDestination";
import { usePlanner } from "../trips/usePlanner";
import { useActionForm } from "../useActionForm";
import { useNow } from "../useNow";

interface Draft {
  wish: TripWish;
  answer: WithCards<TripDraft>;
  days: DraftDay[];
}

function intoDays(wish: TripWish, { stops, cards }: WithCards<TripDraft>): DraftDay[] {
  return datesOf(wish).map((date, index) => ({
    date,
    stops: stops.flatMap(({ dayIndex, experienceId, startsAt }) => {
      const experience = cards.find(({ id }) => id === experienceId);
      if (dayIndex !== index || !experience) return [];
      const { timeZone } = experience;
      return { experience, time: wallClock(startsAt, timeZone).time, zone: describeZone(timeZone) };
    }),
  }));
}

export function useTripPlan(suggestedMood: Mood | undefined) {
  const { t } = useTranslation();
  const { name: place, lat, lon } = useDestination();
  const { saveItinerary } = usePlanner();
  const today = format(useNow(), "yyyy-MM-dd");
  const [draft, setDraft] = useState<Draft>();

  // `suggestedMood` can come from a deep link, so it is unvalidated input.
  const mood = moodName.catch("curious").parse(suggestedMood);
  const defaultValues = { startDate: shiftDay(today, 1), days: 3, mood };
  const form = useActionForm(tripWish, defaultValues, async (wish) => {
    const answer = await draftTrip({ ...wish, lat, lon });
    setDraft({ wish, answer, days: intoDays(wish, answer) });
  });

  /** Gives the new itinerary's id, or nothing past a limit. */
  function save({ wish, days }: Draft) {
    const title = t("mood.plan.itineraryTitle", { mood: t(`mood.moods.${wish.mood}`), place });
    const stops = days.flatMap((day, dayIndex) =>
      day.stops.map(({ experience, time, zone }) => ({
        ...experienceStop(experience),
        dayIndex,
        note: t("mood.plan.stopNote", { time, zone }),
      })),
    );
    return saveItinerary({ ...wish, title: title.slice(0, ITINERARY_LIMITS.title) }, stops);
  }

  return { ...form, today, draft, discard: () => setDraft(undefined), save };
}
