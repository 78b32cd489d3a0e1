import { useTranslation } from "react-i18next";
import type { Itinerary } from "../../../domain/trips/itinerary";
import { experienceStop, placeStop, type Stop } from "../../../domain/trips/stops";
import { fold } from "../../../domain/words";
import { ExperienceCard } from "../../components/cards/ExperienceCard";
import { Sheet } from "../../components/overlays/Sheet";
import { PlaceSearch } from "../../components/places/PlaceSearch";
import { Button, Section } from "../../components/ui";
import { useDestination } from "../../hooks/account/useDestination";
import { useOwnList } from "../../hooks/outbox/useOwnList";
import { usePlanner } from "../../hooks/trips/usePlanner";
import { useIsOnline } from "../../hooks/useIsOnline";
import { usePlaceSearch } from "../../hooks/usePlaceSearch";

const SAVED_OFFERED = 10;

interface AddStopSheetProps {
  itinerary: Itinerary;
  dayIndex: number;
  onClose(): void;
}

/** Adds a place, found or just typed, or something from the wishlist. */
export function AddStopSheet({ itinerary, dayIndex, onClose }: AddStopSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { addStop } = usePlanner();
  const search = usePlaceSearch({ near: useDestination() });
  const name = search.text.trim();
  const { data: wishlist = [] } = useOwnList("wishlist");
  const saved = wishlist.filter(({ title }) => fold(title).includes(fold(name)));

  function add(stop: Stop) {
    onClose();
    addStop(itinerary, { ...stop, dayIndex });
  }

  return (
    <Sheet isTall title={t("trips.add.toDay", { number: dayIndex + 1 })} onClose={onClose}>
      <PlaceSearch
        {...search}
        results={isOnline ? search.results : null}
        label={t("trips.stop.place")}
        placeholder={t("trips.stop.placeExample")}
        onPick={(place) => add(placeStop(place))}
      />
      {name ? (
        <Button
          variant="outline"
          label={t("trips.stop.asTyped", { name })}
          onPress={() => add(placeStop({ name }))}
        />
      ) : null}
      {saved.length > 0 && (
        <Section title={t("trips.stop.fromWishlist")}>
          {saved.slice(0, SAVED_OFFERED).map((item) => (
            <ExperienceCard
              key={item.id}
              experience={item}
              onPress={() => add(experienceStop(item))}
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
}
