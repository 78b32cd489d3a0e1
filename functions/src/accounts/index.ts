import type { Backend } from "../platform/backend";
import { callables } from "../platform/callables";

export function accountFunctions(backend: Backend) {
  return callables(backend, []);
}
