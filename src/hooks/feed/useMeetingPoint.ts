import { useTranslation } from "react-i18next";
import type { Experience } from "../../../domain/catalogue/experience";
import { distanceKm } from "../../../domain/distance";
import { useToast } from "../../components/overlays/Toast";
import { openInMaps } from "../../device/links";
import { describeDistance } from "../../utils/wording";
import { useDestination } from "../account/useDestination";
import { useAction } from "../useAction";

export function useMeetingPoint(experience: Experience) {
  const { t } = useTranslation();
  const toast = useToast();
  const destination = useDestination();
  const distance = describeDistance(distanceKm(destination, experience));
  return {
    howFar:
      destination.name === t("common.nearMe")
        ? t("experience.distanceFromYou", { distance })
        : t("experience.distanceFrom", { distance, place: destination.name }),
    openMaps: useAction(() => openInMaps(experience, experience.address), {
      worksOffline: true,
      onFailure: ({ message }) => toast(message),
    }).run,
  };
}
