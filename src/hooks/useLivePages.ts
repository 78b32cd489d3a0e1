import { useState } from "react";
import type { LiveQuery } from "../api/firestore";
import { FIRST_PAGE } from "../constants/paging";
import { useLive, useStored } from "./useLive";

/**
 * The first items of a live list. Asking for more doubles the window and doesn't add a page, which
 * new arrivals would push out of step with the first.
 */
export function useLivePages<Item>(firstOf: (size: number) => LiveQuery<Item[]> | null) {
  const [size, setSize] = useState(FIRST_PAGE);
  const isWidened = size > FIRST_PAGE;
  // Followed throughout, because this is the part that a device may keep.
  const first = useLive(firstOf(FIRST_PAGE));
  const widest = useLive(isWidened ? firstOf(size) : null);
  const previous = useStored(isWidened ? firstOf(size / 2) : null);
  const { data, error, refetch } = isWidened ? widest : first;

  return {
    data: data ?? previous ?? first.data,
    error,
    refetch,
    hasMore: data ? data.length >= size : isWidened,
    isFetching: isWidened && !data && !error,
    loadMore: () => (data ? setSize(size * 2) : refetch()),
  };
}
