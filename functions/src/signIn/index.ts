import type { Backend } from "../platform/backend";
import { callables } from "../platform/callables";
import { openAccount, readClock } from "./openAccount";

export function signInFunctions(backend: Backend) {
  return callables(backend, [openAccount, readClock]);
}
