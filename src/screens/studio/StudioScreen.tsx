import { useTranslation } from "react-i18next";
import { liveListingsOf } from "../../api/listings";
import { ExperienceCard } from "../../components/cards/ExperienceCard";
import { PagedList } from "../../components/lists/PagedList";
import { ListingStatus } from "../../components/studio/ListingStatus";
import { Button, EmptyState, Screen, ScreenFooter } from "../../components/ui";
import { useAccount } from "../../hooks/account/useAccount";
import { useLivePages } from "../../hooks/useLivePages";
import type { ScreenProps } from "../../types/navigation";
import { RoleGate } from "../RoleGate";

export function StudioScreen({ navigation }: ScreenProps<"Studio">) {
  const { t } = useTranslation();
  const { id: hostId } = useAccount();
  const listings = useLivePages((size) => liveListingsOf(hostId, size));

  return (
    <Screen title={t("studio.title")}>
      <RoleGate admits="host">
        <PagedList
          paged={listings}
          keyOf={({ id }) => id}
          empty={
            <EmptyState icon="video" title={t("studio.empty")} detail={t("studio.emptyDetail")} />
          }
        >
          {(listing) => (
            <ExperienceCard
              experience={listing}
              onPress={() => navigation.navigate("Listing", { experienceId: listing.id })}
            >
              <ListingStatus status={listing.status} rejectReason={listing.rejectReason} />
            </ExperienceCard>
          )}
        </PagedList>
        <ScreenFooter>
          <Button
            icon="plus"
            label={t("studio.create")}
            onPress={() => navigation.navigate("ListingForm")}
          />
        </ScreenFooter>
      </RoleGate>
    </Screen>
  );
}
