import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Experience } from "../../domain/catalogue/experience";
import type { Position } from "../../domain/distance";
import { type FeedCursor, type FeedPage, type FeedSearch, fetchFeedPage } from "../api/feed";
import { requests } from "./requests";

export const { feedPages } = requests.injectEndpoints({
  endpoints: (build) => ({
    feedPages: build.infiniteQuery<FeedPage, FeedSearch, FeedCursor | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.next },
      query:
        ({ queryArg, pageParam }) =>
        () =>
          fetchFeedPage(queryArg, pageParam),
    }),
  }),
}).endpoints;

interface FeedState {
  isMuted: boolean;
  /** The latest first page, which a cold start shows until the server answers. */
  kept: { origin: Position; experiences: Experience[] } | null;
}

const initialState: FeedState = { isMuted: true, kept: null };

export const feedSlice = createSlice({
  name: "feed",
  initialState,
  reducers: {
    muteChanged(feed, { payload }: PayloadAction<boolean>) {
      feed.isMuted = payload;
    },
  },
  extraReducers(builder) {
    builder.addMatcher(feedPages.matchFulfilled, (feed, { meta, payload }) => {
      const { origin, category } = meta.arg.originalArgs as FeedSearch;
      if (!category) feed.kept = { origin, experiences: payload.pages[0]?.experiences ?? [] };
    });
  },
});

export const { muteChanged } = feedSlice.actions;
