import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Experience } from "../../../domain/catalogue/experience";
import { formatMoneyShort } from "../../../domain/money";
import { Text } from "../ui";

const ON_DARK = { words: "card", price: "card", offer: "highlight" } as const;
const ON_LIGHT = { words: "muted", price: "ink", offer: "good" } as const;

interface PriceTagProps {
  of: Pick<Experience, "priceMinor" | "currency">;
  /** The price with the coupon that arrived by link. */
  offerMinor?: number;
  isDark?: boolean;
}

/** "from €25 / person", or the usual price struck out before a coupon's. */
export function PriceTag({ of: { priceMinor, currency }, offerMinor, isDark }: PriceTagProps) {
  const { t } = useTranslation();
  const colors = isDark ? ON_DARK : ON_LIGHT;
  const isOffer = offerMinor !== undefined;
  const dueMinor = offerMinor ?? priceMinor;
  const price = dueMinor === 0 ? t("experience.free") : formatMoneyShort(dueMinor, currency);
  const usual = formatMoneyShort(priceMinor, currency);

  return (
    <View
      accessible
      role="group"
      aria-label={isOffer ? t("experience.offerPrice", { price, usual }) : undefined}
      className="flex-1 flex-row flex-wrap items-baseline gap-x-1"
    >
      {priceMinor > 0 && (
        <Text color={colors.words} className={isOffer ? "line-through" : ""}>
          {isOffer ? usual : t("experience.from")}
        </Text>
      )}
      <Text variant="title" color={isOffer ? colors.offer : colors.price}>
        {price}
      </Text>
      {dueMinor > 0 && <Text color={colors.words}>{t("experience.perPerson")}</Text>}
    </View>
  );
}
