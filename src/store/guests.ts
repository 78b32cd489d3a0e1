import type { GuestCursor, GuestPage } from "../../domain/catalogue/dates";
import { fetchGuests } from "../api/dates";
import { requests } from "./requests";

export const { useGuestsInfiniteQuery } = requests.injectEndpoints({
  endpoints: (build) => ({
    guests: build.infiniteQuery<GuestPage, { slotId: string; version: string }, GuestCursor | null>(
      {
        infiniteQueryOptions: { initialPageParam: null, getNextPageParam: ({ next }) => next },
        query:
          ({ queryArg, pageParam }) =>
          () =>
            fetchGuests(queryArg.slotId, pageParam ?? undefined),
        keepUnusedDataFor: 0,
      },
    ),
  }),
});
