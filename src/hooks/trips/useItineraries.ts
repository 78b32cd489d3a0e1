import { format } from "date-fns/format";
import { useTranslation } from "react-i18next";
import type { Day } from "../../../domain/time";
import {
  comingFirst,
  type Itinerary,
  ITINERARY_LIMITS,
  type ItineraryOutline,
} from "../../../domain/trips/itinerary";
import type { Remote } from "../../types/remote";
import { useDestination } from "../account/useDestination";
import { useOwnList } from "../outbox/useOwnList";
import { useNow } from "../useNow";

const USUAL_DAYS = 3;

const useToday = (): Day => format(useNow(), "yyyy-MM-dd");

export function useItineraries(): Remote<Itinerary[]> {
  const itineraries = useOwnList("itineraries");
  const today = useToday();
  return { ...itineraries, data: itineraries.data && comingFirst(itineraries.data, today) };
}

/** What the form for a new itinerary starts with. */
export function useSuggestedOutline(startDate?: Day): ItineraryOutline {
  const { t } = useTranslation();
  const today = useToday();
  const title = t("trips.itineraries.suggestedTitle", { place: useDestination().name });
  return {
    title: title.slice(0, ITINERARY_LIMITS.title),
    startDate: startDate ?? today,
    days: USUAL_DAYS,
  };
}
