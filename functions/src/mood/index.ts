import type { Backend } from "../platform/backend";
import { callables } from "../platform/callables";

export function moodFunctions(backend: Backend) {
  return callables(backend, []);
}
