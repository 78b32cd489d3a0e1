import { useEffect, useEffectEvent, useState } from "react";
import type { Category } from "../../../domain/catalogue/experience";
import type { Position } from "../../../domain/distance";
import type { Remote } from "../../types/remote";
import { useFeedItems } from "./useFeedItems";

/** The next page is asked for this many swipes before it is needed. */
const LOOK_AHEAD = 4;
const TOP = { index: 0 };

/** One search's items and the traveller's place among them. The index after the last is the ending. */
export function useFeed(destination: Position, category: Category | undefined, isActive: boolean) {
  const { items, error, refetch, searchedKm, canLoadMore, loadMore, isStale } = useFeedItems(
    destination,
    category,
  );

  // The place follows its experience when a refresh changes the order.
  const [place, setPlace] = useState<{ index: number; id?: string }>(TOP);
  const found = items.findIndex(({ id }) => id === place.id);
  const index = found >= 0 ? found : Math.min(place.index, items.length);

  const wantsMore = canLoadMore && index >= items.length - LOOK_AHEAD;
  useEffect(() => {
    if (wantsMore) void loadMore();
  }, [wantsMore, loadMore, items]);

  const refreshIfStale = useEffectEvent(() => isStale() && refetch());
  useEffect(() => {
    if (isActive) refreshIfStale();
  }, [isActive]);

  return {
    items,
    index,
    ending: { data: searchedKm, error, refetch } satisfies Remote<number>,
    moveTo: (next: number) => setPlace({ index: next, id: items[next]?.id }),
    async restart() {
      setPlace(TOP);
      await refetch();
    },
  };
}
