import { useTranslation } from "react-i18next";
import { CURRENCIES } from "../../../domain/money";
import { likeliestFirst } from "../../utils/choices";
import { ChoiceField, type ChoiceFieldProps } from "./ChoiceField";

const CHOICES = likeliestFirst(
  [...CURRENCIES].map(([code, { name }]) => ({ value: code, title: code, detail: name })),
  ["EUR", "USD", "GBP", "JPY"],
);

export function CurrencyField(field: ChoiceFieldProps) {
  const { t } = useTranslation();
  return (
    <ChoiceField
      choices={CHOICES}
      searchLabel={t("studio.fields.searchCurrencies")}
      shown={field.value}
      {...field}
    />
  );
}
