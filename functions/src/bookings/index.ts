import type { Backend } from "../platform/backend";
import { callables } from "../platform/callables";

export function bookingFunctions(backend: Backend) {
  return callables(backend, []);
}
