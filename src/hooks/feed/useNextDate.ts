import type { Experience } from "../../../domain/catalogue/experience";
import { isOpen } from "../../../domain/catalogue/slot";
import { formatDay, wallClock } from "../../../domain/time";
import { liveUpcomingSlots } from "../../api/experiences";
import { useHasLasted } from "../../utils/useHasLasted";
import { describeDay } from "../../utils/wording";
import { useLive, useStored } from "../useLive";
import { useNow } from "../useNow";

/** An item that is swiped straight past costs no reads. */
const GLANCE = 400;

/** "tonight 21:30". Following the slots here also lets Book open filled in. */
export function useNextDate({ id, timeZone }: Experience, isWatched: boolean): string | undefined {
  const now = useNow();
  const slots = liveUpcomingSlots(id, now);
  useLive(useHasLasted(isWatched, GLANCE) ? slots : null);
  const next = useStored(slots)?.find((slot) => isOpen(slot, now));
  if (!next) return undefined;

  const { day, time } = wallClock(next.startsAt, timeZone);
  const words = describeDay(next.startsAt, timeZone, now);
  return `${words === formatDay(day) ? words : words.toLowerCase()} ${time}`;
}
