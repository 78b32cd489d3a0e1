import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatDay } from "../../../domain/time";
import {
  bookedDayIn,
  datesOf,
  type Itinerary,
  type ItineraryOutline,
} from "../../../domain/trips/itinerary";
import { bookedDateOf, type Stop } from "../../../domain/trips/stops";
import { Sheet } from "../../components/overlays/Sheet";
import { useToast } from "../../components/overlays/Toast";
import { DayChips } from "../../components/trips/DayChips";
import { OutlineForm } from "../../components/trips/OutlineForm";
import { Button, Chip, ChipRow, Loadable, Notice, Section } from "../../components/ui";
import { useItineraries, useSuggestedOutline } from "../../hooks/trips/useItineraries";
import { usePlanner } from "../../hooks/trips/usePlanner";

interface AddToItinerarySheetProps {
  /** From `experienceStop`, `bookingStop` or `placeStop`. */
  stop: Stop;
  onClose(): void;
  onAdded?(itineraryId: string): void;
}

/** Puts a stop on a day of one of the user's itineraries, or of a new one. Open while mounted. */
export function AddToItinerarySheet({ stop, onClose, onAdded }: AddToItinerarySheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const itineraries = useItineraries();
  const { addStop, saveItinerary } = usePlanner();
  const suggestion = useSuggestedOutline(bookedDateOf(stop));
  const [isCreating, setIsCreating] = useState(false);

  function finish(itineraryId: string | undefined, title: string, dayIndex: number) {
    onClose();
    if (!itineraryId) return;
    toast(t("trips.add.done", { title, number: dayIndex + 1 }));
    onAdded?.(itineraryId);
  }

  function addToNew(outline: ItineraryOutline) {
    const dayIndex = bookedDayIn(outline, stop) ?? 0;
    finish(saveItinerary(outline, [{ ...stop, dayIndex }]), outline.title, dayIndex);
  }

  function addTo(itinerary: Itinerary, dayIndex: number) {
    const isAdded = addStop(itinerary, { ...stop, dayIndex });
    finish(isAdded ? itinerary.id : undefined, itinerary.title, dayIndex);
  }

  return (
    <Sheet title={t("trips.add.title")} onClose={onClose}>
      <Loadable remote={itineraries}>
        {([first, ...others]) =>
          first && !isCreating ? (
            <>
              <DayChooser stop={stop} itineraries={[first, ...others]} onChoose={addTo} />
              <Button
                variant="plain"
                icon="plus"
                label={t("trips.itineraries.new")}
                onPress={() => setIsCreating(true)}
              />
            </>
          ) : (
            <Section title={t("trips.itineraries.new")}>
              <OutlineForm
                outline={suggestion}
                submitLabel={t("trips.add.toNew")}
                onSubmit={addToNew}
              />
            </Section>
          )
        }
      </Loadable>
    </Sheet>
  );
}

interface DayChooserProps {
  stop: Stop;
  itineraries: [Itinerary, ...Itinerary[]];
  onChoose(itinerary: Itinerary, dayIndex: number): void;
}

function DayChooser({ stop, itineraries, onChoose }: DayChooserProps) {
  const { t } = useTranslation();
  const [choice, setChoice] = useState<{ id: string; dayIndex?: number }>();
  const bookedDate = bookedDateOf(stop);
  const itinerary =
    itineraries.find(({ id }) => id === choice?.id) ??
    itineraries.find((each) => bookedDayIn(each, stop) !== undefined) ??
    itineraries[0];
  const dates = datesOf(itinerary);
  const dayIndex = choice?.dayIndex ?? bookedDayIn(itinerary, stop) ?? 0;

  return (
    <>
      <Section title={t("trips.add.itinerary")}>
        <ChipRow>
          {itineraries.map(({ id, title }) => (
            <Chip
              key={id}
              label={title}
              isSelected={id === itinerary.id}
              onPress={() => setChoice({ id })}
            />
          ))}
        </ChipRow>
      </Section>
      <Section title={t("trips.add.day")}>
        <DayChips
          dates={dates}
          selectedIndex={dayIndex}
          onPick={(dayIndex) => setChoice({ id: itinerary.id, dayIndex })}
        />
      </Section>
      {bookedDate && bookedDate !== dates[dayIndex] ? (
        <Notice tone="caution" message={t("trips.add.otherDay", { date: formatDay(bookedDate) })} />
      ) : null}
      <Button
        label={t("trips.add.toDay", { number: dayIndex + 1 })}
        onPress={() => onChoose(itinerary, dayIndex)}
      />
    </>
  );
}
