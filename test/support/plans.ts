import { randomUUID } from "node:crypto";
import { DAY } from "../../domain/time";

/** `days` holds each day's stops; a string is a place. */
export function aPlan(user, days, fields = {}) {
  const itinerary = {
    id: randomUUID(),
    userId: user.id,
    title: "Long weekend",
    startDate: new Date(Date.now() + DAY).toISOString().slice(0, 10),
    days: days.length,
    ...fields,
  };
  const items = days.flatMap((stops, dayIndex) =>
    stops.map((stop, index) => ({
      ...(typeof stop === "string" ? { placeName: stop } : stop),
      id: randomUUID(),
      itineraryId: itinerary.id,
      dayIndex,
      position: index * 1000,
    })),
  );
  return { itinerary, items };
}
