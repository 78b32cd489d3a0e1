import { useTranslation } from "react-i18next";
import type { Experience } from "../../../domain/catalogue/experience";
import { formatMoneyShort } from "../../../domain/money";
import { Text } from "../ui";

interface PriceTagProps {
  of: Pick<Experience, "priceMinor" | "currency">;
  isDark?: boolean;
}

/** "from €25 / person". */
export function PriceTag({ of: { priceMinor, currency }, isDark }: PriceTagProps) {
  const { t } = useTranslation();
  const amount = (
    <Text variant="title" color={isDark ? "card" : "ink"}>
      {priceMinor === 0 ? t("experience.free") : formatMoneyShort(priceMinor, currency)}
    </Text>
  );
  return (
    <Text color={isDark ? "card" : "muted"} className="flex-1 leading-7">
      {priceMinor === 0 ? (
        amount
      ) : (
        <>
          {t("experience.from")} {amount} {t("experience.perPerson")}
        </>
      )}
    </Text>
  );
}
