import { useMemo, useState } from "react";
import type { Booking } from "../../../domain/booking/booking";
import { HOUR } from "../../../domain/time";
import { liveCurrentBookings, livePastBookings, PAST_BOOKINGS_PAGE } from "../../api/bookings";
import { useAccount } from "../account/useAccount";
import { useLive, useStored } from "../useLive";
import { useNow } from "../useNow";

function useBookingQueries() {
  const { id } = useAccount();
  const now = useNow(HOUR);
  return {
    current: liveCurrentBookings(id, now),
    past: (pages: number) => livePastBookings(id, now, pages),
  };
}

/** The two queries overlap by a day. */
function useMerged(current: Booking[] | undefined, past: Booking[] | undefined) {
  return useMemo(
    () =>
      current && [
        ...new Map([...(past ?? []), ...current].map((booking) => [booking.id, booking])).values(),
      ],
    [current, past],
  );
}

/** The traveller's bookings as stored on the device. It opens no listener. */
export function useMyBookings(): Booking[] | undefined {
  const { current, past } = useBookingQueries();
  return useMerged(useStored(current), useStored(past(1)));
}

/** Follows the traveller's bookings, reaching further back on request. */
export function useLiveBookings() {
  const queries = useBookingQueries();
  const [pages, setPages] = useState(1);
  const current = useLive(queries.current);
  const past = useLive(queries.past(pages));
  const pastSoFar = useStored(queries.past(pages - 1));
  const hasMore = past.data?.length === pages * PAST_BOOKINGS_PAGE;

  return {
    ...current,
    data: useMerged(current.data, past.data ?? pastSoFar),
    showMore: hasMore ? () => setPages(pages + 1) : undefined,
  };
}
