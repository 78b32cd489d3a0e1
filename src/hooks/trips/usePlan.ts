import type { OwnWrite } from "../../../domain/ownLists";
import {
  daysOf,
  type Itinerary,
  type ItineraryItem,
  type ItineraryOutline,
  outlineChanges,
  placeItem,
  type PlannedDay,
} from "../../../domain/trips/itinerary";
import { nameOf } from "../../../domain/trips/stops";
import { useAppDispatch } from "../../store";
import { editQueued } from "../../store/outbox";
import type { Remote } from "../../types/remote";
import { useOwnList } from "../outbox/useOwnList";

export interface Plan {
  itinerary: Itinerary;
  days: PlannedDay[];
}

/** Null when the user has no such itinerary. */
export function usePlan(itineraryId: string): Remote<Plan | null> {
  const itineraries = useOwnList("itineraries");
  const items = useOwnList("itineraryItems");
  if (!itineraries.data) return { ...itineraries, data: undefined };

  const itinerary = itineraries.data.find(({ id }) => id === itineraryId);
  if (!itinerary) return { ...itineraries, data: null };
  return { ...items, data: items.data && { itinerary, days: daysOf(itinerary, items.data) } };
}

/** Each edit writes only what it changes, so that it leaves another device's edits alone. */
export function usePlanEdits({ itinerary, days }: Plan) {
  const dispatch = useAppDispatch();
  const queue = (subject: string, writes: OwnWrite[]) => void dispatch(editQueued(writes, subject));
  const removalOf = ({ id }: ItineraryItem): OwnWrite => ({ list: "itineraryItems", remove: id });

  return {
    change(before: ItineraryOutline, after: ItineraryOutline) {
      const changes = outlineChanges(before, after);
      if (Object.keys(changes).length === 0) return;
      queue(after.title, [{ list: "itineraries", update: { ...changes, id: itinerary.id } }]);
    },

    remove: () =>
      queue(itinerary.title, [
        ...days.flatMap(({ items }) => items.map(removalOf)),
        { list: "itineraries", remove: itinerary.id },
      ]),

    /** Without an index, the item goes to the end of the day. */
    moveItem(item: ItineraryItem, dayIndex: number, index?: number) {
      const dayItems = days[dayIndex]?.items ?? [];
      queue(nameOf(item), placeItem(item, { dayIndex, index: index ?? dayItems.length }, dayItems));
    },

    removeItem: (item: ItineraryItem) => queue(nameOf(item), [removalOf(item)]),
  };
}
