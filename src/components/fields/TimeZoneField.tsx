import { rawTimeZones } from "@vvo/tzdb";
import { useTranslation } from "react-i18next";
import { zoneCity } from "../../../domain/time";
import { likeliestFirst } from "../../utils/choices";
import { describeZone } from "../../utils/wording";
import { ChoiceField, type ChoiceFieldProps } from "./ChoiceField";

// Hermes has no Intl.supportedValuesOf.
const CHOICES = likeliestFirst(
  rawTimeZones
    .map(({ name, countryName, mainCities }) => ({
      value: name,
      title: zoneCity(name),
      detail: `${countryName} · ${mainCities.join(", ")}`,
    }))
    .sort((a, b) => (a.title < b.title ? -1 : 1)),
  ["Europe/London", "Europe/Lisbon", "Europe/Berlin", "America/New_York", "Asia/Tokyo"],
);

export function TimeZoneField(field: ChoiceFieldProps) {
  const { t } = useTranslation();
  return (
    <ChoiceField
      choices={CHOICES}
      searchLabel={t("studio.fields.searchZones")}
      shown={field.value && describeZone(field.value)}
      {...field}
    />
  );
}
