import type { Backend } from "../platform/backend";
import { callables } from "../platform/callables";

export function couponFunctions(backend: Backend) {
  return callables(backend, []);
}
