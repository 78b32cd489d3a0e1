import type { Backend } from "../platform/backend";
import { callables } from "../platform/callables";
import { addSlots } from "./addSlots";
import { callOffSlot, deleteSlot, resizeSlot } from "./changeSlot";
import { listGuests } from "./listGuests";
import { proposeTimeZone } from "./proposeTimeZone";
import { approveListing, rejectListing } from "./review";

export function catalogueFunctions(backend: Backend) {
  return callables(backend, [
    proposeTimeZone,
    addSlots,
    resizeSlot,
    deleteSlot,
    callOffSlot,
    listGuests,
    approveListing,
    rejectListing,
  ]);
}
