import type { Slot } from "../../../domain/catalogue/slot";
import { useGuestsInfiniteQuery } from "../../store/guests";
import { usePaged } from "../usePaged";

/** A host can't listen to bookings, but every change to one shows in its slot's counts. */
export function useGuests({ id: slotId, booked, holds = {} }: Slot) {
  const query = useGuestsInfiniteQuery({ slotId, version: [booked, ...Object.keys(holds)].join() });
  // `data` keeps the last list on screen while the next version loads.
  return usePaged({ ...query, currentData: query.data });
}
