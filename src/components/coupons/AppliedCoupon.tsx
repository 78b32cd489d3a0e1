import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Price } from "../../../domain/booking/price";
import type { CouponTerms } from "../../../domain/coupons/coupon";
import { formatMoney } from "../../../domain/money";
import { describeConditions, describeDiscount } from "../../utils/couponWording";
import { Icon, IconButton, Text } from "../ui";

interface AppliedCouponProps {
  terms: CouponTerms;
  price: Price;
  onRemove(): void;
}

export function AppliedCoupon({ terms, price, onRemove }: AppliedCouponProps) {
  const { t } = useTranslation();
  const discount = describeDiscount({ ...terms, currency: price.currency });
  return (
    <View
      role="status"
      className="flex-row items-center gap-3 rounded-card bg-good-tint py-3 pl-4 pr-1"
    >
      <Icon name="tag" size={18} color="good" />
      <View className="flex-1">
        <Text variant="strong" color="good">
          {terms.code}
        </Text>
        <Text variant="smallStrong" color="good">
          {t("coupon.saving", {
            discount,
            amount: formatMoney(price.discountMinor, price.currency),
          })}
        </Text>
        <Text variant="small" color="good">
          {describeConditions(terms)}
        </Text>
      </View>
      <IconButton
        icon="x"
        variant="plain"
        color="good"
        label={t("coupon.remove")}
        onPress={onRemove}
      />
    </View>
  );
}
