import { useMemo } from "react";
import type { Paged } from "../types/paged";
import { useRequest } from "./useRequest";

type PagedQuery<Item> = Parameters<typeof useRequest>[0] & {
  currentData?: { pages: { items: Item[] }[] };
  hasNextPage: boolean;
  fetchNextPage(): unknown;
};

/** Shapes an RTK infinite query for `PagedList`. */
export function usePaged<Item>(query: PagedQuery<Item>): Paged<Item> {
  const { data, ...remote } = useRequest(query);
  return {
    ...remote,
    data: useMemo(() => data?.pages.flatMap(({ items }) => items), [data]),
    hasMore: query.hasNextPage,
    isFetching: query.isFetching,
    loadMore: query.fetchNextPage,
  };
}
