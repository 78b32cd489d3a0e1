import { useState } from "react";
import { hasLapsed } from "../../../domain/booking/holds";
import { isGoingAhead, seatsLeft, type Slot } from "../../../domain/catalogue/slot";
import type { Instant } from "../../../domain/time";
import type { SlotOption } from "../../components/booking/SlotPicker";
import { useMyBookings } from "./useMyBookings";

/** The dates on offer. The traveller's own held seats count as free, since a new hold replaces them. */
export function useSlotOptions(slots: Slot[], now: Instant): SlotOption[] {
  const bookings = useMyBookings() ?? [];
  return slots
    .filter((slot) => isGoingAhead(slot, now))
    .map((slot) => {
      const own = bookings
        .map(({ id }) => slot.holds?.[id])
        .find((hold) => hold && !hasLapsed(hold, now));
      return {
        id: slot.id,
        startsAt: slot.startsAt,
        seatsLeft: seatsLeft(slot, now) + (own?.guests ?? 0),
      };
    });
}

/**
 * Starts on the linked slot, or else the next open one. When seats sell meanwhile the choice
 * stays as it is, so that nobody pays for another date or fewer guests than they picked.
 */
export function useSeatChoice(options: [SlotOption, ...SlotOption[]], linkedSlotId?: string) {
  const open = options.filter((option) => option.seatsLeft > 0);
  const [picked, setPicked] = useState(
    open.find(({ id }) => id === linkedSlotId) ?? open[0] ?? options[0],
  );
  const [guests, setGuests] = useState(1);

  function pickSlot(option: SlotOption) {
    setPicked(option);
    setGuests(Math.max(1, Math.min(guests, option.seatsLeft)));
  }

  const slot = options.find(({ id }) => id === picked.id) ?? { ...picked, seatsLeft: 0 };
  return { slot, pickSlot, guests, setGuests };
}
