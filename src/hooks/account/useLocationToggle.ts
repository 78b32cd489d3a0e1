import { useTranslation } from "react-i18next";
import { useToast } from "../../components/overlays/Toast";
import { askForLocation } from "../../device/location";
import { useAppDispatch, useAppSelector } from "../../store";
import { locationToggled } from "../../store/preferences";

/** Asks for permission when switched on. Spread the result onto `SwitchRow`. */
export function useLocationToggle() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const value = useAppSelector((state) => state.preferences.usesLocation);

  async function onChange(isWanted: boolean) {
    const isOn = isWanted && (await askForLocation());
    if (isOn !== isWanted) toast(t("signIn.locationDenied"));
    dispatch(locationToggled(isOn));
  }

  return { value, onChange };
}
