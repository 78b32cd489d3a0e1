import type { Backend } from "../platform/backend";
import { callables } from "../platform/callables";
import { moodRecommend } from "./moodRecommend";
import { planTrip } from "./planTrip";

export function moodFunctions(backend: Backend) {
  return callables(backend, [moodRecommend, planTrip]);
}
