import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import type { NamedPosition } from "../../../domain/distance";
import { useAppSelector } from "../../store";
import { useAccount } from "./useAccount";

/** Where the traveller is looking: the city they picked, else where they are, else home. */
export function useDestination(): NamedPosition {
  const { t } = useTranslation();
  const { homeCity, homeLat, homeLon } = useAccount();
  const { visiting, position } = useAppSelector((state) => state.preferences);
  return useMemo(
    () =>
      visiting ??
      (position
        ? { name: t("common.nearMe"), ...position }
        : { name: homeCity, lat: homeLat, lon: homeLon }),
    [t, visiting, position, homeCity, homeLat, homeLon],
  );
}
