import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { isSameYear } from "date-fns/isSameYear";
import type { Instant } from "../../domain/time";

/** "14:05" today, else "7 Jan" or "7 Jan 2026", in the phone's own zone. */
export function describeSentBriefly(sentAt: Instant, now: Instant): string {
  if (isSameDay(sentAt, now)) return format(sentAt, "HH:mm");
  return format(sentAt, isSameYear(sentAt, now) ? "d MMM" : "d MMM yyyy");
}

/** "14:05" today, else "7 Jan, 14:05". */
export function describeSent(sentAt: Instant, now: Instant): string {
  const brief = describeSentBriefly(sentAt, now);
  return isSameDay(sentAt, now) ? brief : `${brief}, ${format(sentAt, "HH:mm")}`;
}
