import { seatsLeft, type Slot } from "../../domain/catalogue/slot";
import type { Instant } from "../../domain/time";
import { i18n } from "../i18n";

/** "3 of 8 seats taken". */
export function describeSeats(slot: Slot, now: Instant): string {
  const { capacity } = slot;
  return i18n.t("studio.dates.taken", { taken: capacity - seatsLeft(slot, now), count: capacity });
}
