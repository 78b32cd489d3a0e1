import type { Remote } from "./remote";

/** A list that arrives a page at a time. Its `data` holds every page loaded so far. */
export interface Paged<Item> extends Remote<Item[]> {
  hasMore: boolean;
  isFetching: boolean;
  loadMore(): unknown;
}
