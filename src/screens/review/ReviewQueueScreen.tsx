import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { liveReviewQueue } from "../../api/review";
import { PagedList } from "../../components/lists/PagedList";
import { SubmissionCard } from "../../components/review/SubmissionCard";
import { EmptyState, Screen } from "../../components/ui";
import { useLivePages } from "../../hooks/useLivePages";
import { RoleGate } from "../RoleGate";

export function ReviewQueueScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("review.queue")}>
      <RoleGate admits="curator">
        <Queue />
      </RoleGate>
    </Screen>
  );
}

function Queue() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PagedList
      paged={useLivePages(liveReviewQueue)}
      keyOf={({ id }) => id}
      empty={
        <EmptyState
          icon="check-circle"
          title={t("review.empty")}
          detail={t("review.emptyDetail")}
        />
      }
    >
      {(listing) => (
        <SubmissionCard
          listing={listing}
          onPress={() => navigation.navigate("Review", { experienceId: listing.id })}
        />
      )}
    </PagedList>
  );
}
