import { useState } from "react";
import { useTranslation } from "react-i18next";
import { isGoingAhead, seatsLeft, type Slot } from "../../../domain/catalogue/slot";
import { type Instant, wallClock } from "../../../domain/time";
import { describeDay, describeZone } from "../../utils/wording";
import { Button, Card, FactRow, Notice, Text } from "../ui";

const SHOWN_AT_FIRST = 3;
const SHOWN_PER_TAP = 10;
const FEW_SEATS = 3;

interface UpcomingDatesProps {
  slots: Slot[];
  timeZone: string;
  now: Instant;
  /** Left out where this person can't book. */
  onPick?(slotId: string): void;
}

export function UpcomingDates({ slots, timeZone, now, onPick }: UpcomingDatesProps) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const upcoming = slots.filter((slot) => isGoingAhead(slot, now));
  if (upcoming.length === 0) return <Notice tone="neutral" message={t("experience.noDates")} />;

  return (
    <Card>
      {upcoming.slice(0, shown).map((slot) => {
        const count = seatsLeft(slot, now);
        return (
          <FactRow
            key={slot.id}
            icon="calendar"
            tone={count === 0 ? "neutral" : count <= FEW_SEATS ? "caution" : "action"}
            title={`${describeDay(slot.startsAt, timeZone, now)}, ${wallClock(slot.startsAt, timeZone).time}`}
            detail={count === 0 ? t("experience.soldOut") : t("experience.seatsLeft", { count })}
            onPress={onPick && count > 0 ? () => onPick(slot.id) : undefined}
          />
        );
      })}
      <Text variant="small" color="muted">
        {t("experience.datesZone", { zone: describeZone(timeZone) })}
      </Text>
      {upcoming.length > shown && (
        <Button
          isCompact
          variant="tint"
          label={t("common.showMore")}
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
    </Card>
  );
}
