import { useTranslation } from "react-i18next";
import type { Experience } from "../../../domain/catalogue/experience";
import { liveExperience, liveUpcomingSlots } from "../../api/experiences";
import { EmptyState, Loadable, Screen } from "../../components/ui";
import { useAccount } from "../../hooks/account/useAccount";
import { useSlotOptions } from "../../hooks/booking/useSeatChoice";
import { useLive } from "../../hooks/useLive";
import { useNow } from "../../hooks/useNow";
import type { ScreenProps } from "../../types/navigation";
import { CheckoutForm } from "./CheckoutForm";
import { SECOND } from "../../../domain/time";

export function BookingScreen({ route }: ScreenProps<"Booking">) {
  const { t } = useTranslation();
  const account = useAccount();
  const listing = useLive(liveExperience(route.params.experienceId));

  return (
    <Screen title={t("booking.title")}>
      <Loadable remote={listing}>
        {(experience) => {
          if (experience?.status !== "approved")
            return <EmptyState icon="slash" title={t("booking.withdrawn")} />;
          if (experience.hostId === account.id)
            return <EmptyState icon="user-check" title={t("booking.ownListing")} />;
          return (
            <Dates key={experience.id} experience={experience} linkedSlotId={route.params.slotId} />
          );
        }}
      </Loadable>
    </Screen>
  );
}

function Dates({ experience, linkedSlotId }: { experience: Experience; linkedSlotId?: string }) {
  const { t } = useTranslation();
  const now = useNow(5 * SECOND);
  const slots = useLive(liveUpcomingSlots(experience.id, now));
  const [first, ...later] = useSlotOptions(slots.data ?? [], now);

  return (
    <Loadable remote={slots}>
      {() =>
        first ? (
          <CheckoutForm
            experience={experience}
            options={[first, ...later]}
            linkedSlotId={linkedSlotId}
            now={now}
          />
        ) : (
          <EmptyState
            icon="calendar"
            title={t("booking.noDates")}
            detail={t("booking.noDatesDetail")}
          />
        )
      }
    </Loadable>
  );
}
