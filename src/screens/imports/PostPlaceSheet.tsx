import { useTranslation } from "react-i18next";
import { Sheet } from "../../components/overlays/Sheet";
import { PlaceSearch } from "../../components/places/PlaceSearch";
import { Button } from "../../components/ui";
import { useDestination } from "../../hooks/account/useDestination";
import type { ChosenPlace } from "../../hooks/imports/usePostPlace";
import { usePlaceSearch } from "../../hooks/usePlaceSearch";

interface PostPlaceSheetProps {
  onPick(place: ChosenPlace): void;
  onClose(): void;
}

export function PostPlaceSheet({ onPick, onClose }: PostPlaceSheetProps) {
  const { t } = useTranslation();
  const search = usePlaceSearch({ near: useDestination() });
  const name = search.text.trim();

  function selectPlace(place: ChosenPlace) {
    onClose();
    onPick(place);
  }

  return (
    <Sheet isTall title={t("imports.placeTitle")} onClose={onClose}>
      <PlaceSearch
        {...search}
        label={t("imports.place")}
        placeholder={t("imports.placePlaceholder")}
        onPick={selectPlace}
      />
      {name ? (
        <Button
          variant="outline"
          label={t("imports.useTyped", { name })}
          onPress={() => selectPlace({ name })}
        />
      ) : null}
    </Sheet>
  );
}
