import type { Backend } from "../platform/backend";
import { callables } from "../platform/callables";

export function importFunctions(backend: Backend) {
  return callables(backend, []);
}
