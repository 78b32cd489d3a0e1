import { useTranslation } from "react-i18next";
import { Screen } from "../../components/ui";
import type { ScreenProps } from "../../types/navigation";
import { RoleGate } from "../RoleGate";
import { ListingForm } from "./ListingForm";
import { OwnListing } from "./OwnListing";

export function ListingFormScreen({ route }: ScreenProps<"ListingForm">) {
  const { t } = useTranslation();
  const id = route.params?.experienceId;
  return (
    <Screen title={t(id ? "studio.listing.edit" : "studio.create")}>
      <RoleGate admits="host">
        {id ? (
          <OwnListing id={id}>{(listing) => <ListingForm existing={listing} />}</OwnListing>
        ) : (
          <ListingForm />
        )}
      </RoleGate>
    </Screen>
  );
}
