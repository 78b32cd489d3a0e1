import { useTranslation } from "react-i18next";
import { Sheet } from "../../components/overlays/Sheet";
import { PlaceSearch } from "../../components/places/PlaceSearch";
import { Card, FactRow } from "../../components/ui";
import { useDestinationPicker } from "../../hooks/feed/useDestinationPicker";

export function DestinationSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { search, homeCity, visit, goHome, goNearMe } = useDestinationPicker(onClose);
  return (
    <Sheet isTall title={t("feed.picker.title")} onClose={onClose}>
      <PlaceSearch
        {...search}
        label={t("feed.picker.field")}
        placeholder={t("feed.picker.placeholder")}
        onPick={visit}
      />
      {!search.results && (
        <Card>
          <FactRow icon="home" title={homeCity} detail={t("feed.picker.home")} onPress={goHome} />
          <FactRow
            icon="navigation"
            title={t("common.nearMe")}
            detail={t("feed.picker.nearMe")}
            onPress={goNearMe}
          />
        </Card>
      )}
    </Sheet>
  );
}
