import type { Backend } from "../platform/backend";
import { callables } from "../platform/callables";

export function catalogueFunctions(backend: Backend) {
  return callables(backend, []);
}
