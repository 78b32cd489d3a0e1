import { onSchedule } from "firebase-functions/scheduler";
import type { Backend } from "../platform/backend";
import { callables } from "../platform/callables";
import { deleteAccount, finishDeletions } from "./deleteAccount";
import { becomeHost } from "./roles";

export function accountFunctions(backend: Backend) {
  return {
    ...callables(backend, [becomeHost, deleteAccount]),
    finishDeletions: onSchedule({ schedule: "every 10 minutes", timeoutSeconds: 540 }, () =>
      finishDeletions(backend),
    ),
  };
}
