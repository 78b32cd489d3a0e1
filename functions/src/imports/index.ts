import type { Backend } from "../platform/backend";
import { callables } from "../platform/callables";
import { importSocial, matchImport } from "./importSocial";

export function importFunctions(backend: Backend) {
  return callables(backend, [importSocial, matchImport]);
}
