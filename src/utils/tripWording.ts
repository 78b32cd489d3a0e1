import { formatMoneyShort } from "../../domain/money";
import { formatDay } from "../../domain/time";
import { type ItineraryOutline, lastDateOf } from "../../domain/trips/itinerary";
import type { ListingSummary } from "../../domain/trips/wishlist";
import { i18n } from "../i18n";
import { describeDuration } from "./wording";

/** "Thu 7 Jan – Sat 9 Jan", or the one date of a day trip. */
export function describeDates(outline: ItineraryOutline): string {
  const first = formatDay(outline.startDate);
  if (outline.days === 1) return first;
  return i18n.t("trips.dates", { first, last: formatDay(lastDateOf(outline)) });
}

/** "from €25 · 2 h". */
export function describeOffer({ priceMinor, currency, durationMin }: ListingSummary): string {
  return i18n.t(priceMinor === 0 ? "trips.freeOffer" : "trips.offer", {
    price: formatMoneyShort(priceMinor, currency),
    duration: describeDuration(durationMin),
  });
}
