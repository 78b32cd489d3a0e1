import type { Backend } from "../platform/backend";
import { callables } from "../platform/callables";

export function feedFunctions(backend: Backend) {
  return callables(backend, []);
}
