import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Experience } from "../../../domain/catalogue/experience";
import { liveExperience } from "../../api/experiences";
import { experienceLink } from "../../device/links";
import { useAppDispatch } from "../../store";
import { snapshotArrived } from "../../store/snapshots";
import type { ExperienceActions } from "../../types/experienceActions";
import { useAccount } from "../account/useAccount";
import { useSaved } from "../trips/useSaved";
import { useShareLink } from "../useShareLink";

export function useExperienceActions(experience: Experience): ExperienceActions {
  const { id: experienceId, hostId, title } = experience;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareLink = useShareLink();
  const dispatch = useAppDispatch();

  /** Lets the next screen open drawn, without waiting for its own listener. */
  function handOver() {
    const { key, retention } = liveExperience(experienceId);
    dispatch(snapshotArrived({ key, retention, data: experience }));
  }

  return {
    saved: useSaved(experience),
    isOwn: useAccount().id === hostId,
    open() {
      handOver();
      navigation.navigate("Experience", { experienceId });
    },
    book(slotId?: string) {
      handOver();
      navigation.navigate("Booking", { experienceId, ...(slotId && { slotId }) });
    },
    openHost: () => navigation.navigate("HostProfile", { hostId }),
    messageHost: () => navigation.navigate("Thread", { experienceId }),
    share: () => shareLink(t("experience.shareText", { title }), experienceLink(experienceId)),
  };
}
