import { useMemo } from "react";
import type { Category } from "../../../domain/catalogue/experience";
import { distanceKm, type Position } from "../../../domain/distance";
import { FEED_PAGE_SIZE, NEAR_RADIUS_KM } from "../../../domain/feed/nearby";
import { MINUTE } from "../../../domain/time";
import { useAppSelector } from "../../store";
import { feedPages } from "../../store/feed";
import { useRequest } from "../useRequest";

/** Two readings of a phone's position always differ a little, which is no reason to reload. */
const SAME_SPOT_KM = 0.2;
const STALE_AFTER = 5 * MINUTE;

/** The experiences loaded so far, nearest first, or else the page that this device kept. */
export function useFeedItems({ lat, lon }: Position, category?: Category) {
  const kept = useAppSelector((state) => state.feed.kept);
  const movedKm = kept ? distanceKm(kept.origin, { lat, lon }) : Infinity;
  const origin = kept && movedKm < SAME_SPOT_KM ? kept.origin : { lat, lon };

  const query = feedPages.useInfiniteQuery({ origin, category });
  const { data, error, refetch } = useRequest(query);
  const standby = movedKm < (error ? NEAR_RADIUS_KM : SAME_SPOT_KM) ? kept : null;

  const items = useMemo(
    () =>
      data?.pages.flatMap((page) => page.experiences) ??
      standby?.experiences.filter((item) => !category || item.category === category) ??
      [],
    [data, standby, category],
  );

  return {
    items,
    error,
    refetch,
    /** How far the feed looked. Known only once the server has said that there is no more. */
    searchedKm: query.hasNextPage ? undefined : data?.pages[0]?.radiusKm,
    canLoadMore: Boolean(data) && query.hasNextPage && !query.isFetching && !error,
    loadMore: query.fetchNextPage,
    // In a short feed one newcomer matters, and looking again costs little.
    isStale: () =>
      items.length < FEED_PAGE_SIZE || Date.now() - (query.fulfilledTimeStamp ?? 0) > STALE_AFTER,
  };
}
