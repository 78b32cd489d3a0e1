import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";
import type { OwnWrite } from "../../../domain/ownLists";
import {
  appendItems,
  type Itinerary,
  ITINERARY_LIMITS,
  type ItineraryOutline,
} from "../../../domain/trips/itinerary";
import type { Stop } from "../../../domain/trips/stops";
import { useToast } from "../../components/overlays/Toast";
import { useAppDispatch, useAppSelector } from "../../store";
import { editQueued } from "../../store/outbox";
import { selectOwn } from "../../store/ownLists";
import { useAccount } from "../account/useAccount";

export type PlannedStop = Stop & { dayIndex: number };

/** Makes itineraries and adds to them, at once and offline too. Past a limit it says so in a toast. */
export function usePlanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const userId = useAccount().id;
  const itineraries = useAppSelector(selectOwn.itineraries);
  const items = useAppSelector(selectOwn.itineraryItems);

  function addStops({ id, title }: Itinerary, stops: PlannedStop[], first: OwnWrite[] = []) {
    if (items.length + stops.length > ITINERARY_LIMITS.items) {
      toast(t("trips.itineraries.tooManyItems", { limit: ITINERARY_LIMITS.items }));
      return false;
    }
    const added = stops.map((stop) => ({ ...stop, id: randomUUID(), itineraryId: id }));
    dispatch(editQueued([...first, ...appendItems(added, items)], title));
    return true;
  }

  return {
    /** Gives whether the stop was added. */
    addStop: (itinerary: Itinerary, stop: PlannedStop) => addStops(itinerary, [stop]),

    /** Gives the new itinerary's id, or nothing past a limit. */
    saveItinerary({ title, startDate, days }: ItineraryOutline, stops: PlannedStop[] = []) {
      if (itineraries.length >= ITINERARY_LIMITS.itineraries) {
        toast(t("trips.itineraries.tooMany", { limit: ITINERARY_LIMITS.itineraries }));
        return undefined;
      }
      const itinerary = { id: randomUUID(), userId, title, startDate, days };
      const isSaved = addStops(itinerary, stops, [{ list: "itineraries", set: itinerary }]);
      return isSaved ? itinerary.id : undefined;
    },
  };
}
