import { type BaseQueryFn, createApi } from "@reduxjs/toolkit/query/react";
import { toFailure } from "../api/failure";
import type { Failure } from "../types/remote";

const runRequest: BaseQueryFn<() => Promise<unknown>, unknown, Failure> = (request) =>
  request().then(
    (data) => ({ data }),
    (error: unknown) => ({ error: toFailure(error) }),
  );

/**
 * The cache of one-off reads, such as callables and pages; live data goes through `useLive`.
 * Each area injects endpoints whose `query` returns a call into api/: `(id) => () => fetchThing(id)`.
 */
export const requests = createApi({
  reducerPath: "requests",
  baseQuery: runRequest,
  endpoints: () => ({}),
});
