import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Experience } from "../../../domain/catalogue/experience";
import { liveExperience } from "../../api/experiences";
import { Button, EmptyState, Loadable, Screen } from "../../components/ui";
import { useLive } from "../../hooks/useLive";
import type { ScreenProps } from "../../types/navigation";
import { RoleGate } from "../RoleGate";
import { Submission } from "./Submission";

export function ReviewScreen({ route }: ScreenProps<"Review">) {
  const { t } = useTranslation();
  const listing = useLive(liveExperience(route.params.experienceId));
  return (
    <Screen title={t("review.title")}>
      <RoleGate admits="curator">
        <Loadable remote={listing}>
          {(latest) =>
            latest?.status === "pending" ? (
              <OneVersion listing={latest} />
            ) : (
              <EmptyState
                icon="check-circle"
                title={t("review.settled")}
                detail={t("review.settledDetail")}
              />
            )
          }
        </Loadable>
      </RoleGate>
    </Screen>
  );
}

/** A host's edit never slips in under the curator's thumb: the review starts over. */
function OneVersion({ listing }: { listing: Experience }) {
  const { t } = useTranslation();
  const [seenRevision, setSeenRevision] = useState(listing.revision);
  if (listing.revision === seenRevision) return <Submission listing={listing} />;
  return (
    <EmptyState icon="refresh-cw" title={t("review.changed")} detail={t("review.changedDetail")}>
      <Button label={t("review.showChanged")} onPress={() => setSeenRevision(listing.revision)} />
    </EmptyState>
  );
}
