import type { Backend } from "../platform/backend";
import { callables } from "../platform/callables";

export function messageFunctions(backend: Backend) {
  return callables(backend, []);
}
