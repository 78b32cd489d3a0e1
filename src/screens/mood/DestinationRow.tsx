import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FactRow } from "../../components/ui";
import { useDestination } from "../../hooks/account/useDestination";
import { DestinationSheet } from "../feed/DestinationSheet";

/** Shows and edits the destination, which Bored AI shares with the feed. */
export function DestinationRow() {
  const { t } = useTranslation();
  const { name } = useDestination();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <FactRow
        icon="map-pin"
        title={name}
        detail={t("mood.destination")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <DestinationSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
