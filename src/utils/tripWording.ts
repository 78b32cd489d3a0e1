import { formatMoneyShort } from "../../domain/money";
import { formatDay, formatMoment } from "../../domain/time";
import { type ItineraryOutline, lastDateOf } from "../../domain/trips/itinerary";
import type { Stop } from "../../domain/trips/stops";
import type { ListingSummary } from "../../domain/trips/wishlist";
import { i18n } from "../i18n";
import { describeDuration, describeZone } from "./wording";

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

/** A booked stop's time, an experience's category, or what can be done with a place. */
export function describeStop({ startsAt, timeZone, category, placeLat }: Stop): string {
  if (startsAt && timeZone)
    return `${formatMoment(startsAt, timeZone)} · ${describeZone(timeZone)}`;
  if (category) return i18n.t(`common.categories.${category}`);
  return i18n.t(placeLat === undefined ? "trips.stop.place" : "common.openInMaps");
}
