import type { Experience } from "../../domain/catalogue/experience";
import type { Position } from "../../domain/distance";
import { importSocial, matchImport, type MatchQuery } from "../../domain/imports/socialImport";
import { call } from "./call";
import { fetchApproved } from "./experiences";

export function previewPost(pasted: string, { lat, lon }: Position) {
  return call(importSocial, { url: pasted, lat, lon });
}

export async function fetchMatches(query: MatchQuery): Promise<Experience[]> {
  return fetchApproved((await call(matchImport, query)).experienceIds);
}
