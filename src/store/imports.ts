import type { Experience } from "../../domain/catalogue/experience";
import type { MatchQuery } from "../../domain/imports/socialImport";
import { fetchMatches } from "../api/imports";
import { requests } from "./requests";

export const { useImportMatchesQuery } = requests.injectEndpoints({
  endpoints: (build) => ({
    importMatches: build.query<Experience[], MatchQuery>({
      query: (match) => () => fetchMatches(match),
    }),
  }),
});
