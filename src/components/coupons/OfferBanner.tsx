import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { CouponTerms } from "../../../domain/coupons/coupon";
import { TONES } from "../../theme";
import type { Failure } from "../../types/remote";
import {
  describeConditions,
  describeCouponRefusal,
  describeDiscount,
} from "../../utils/couponWording";
import { Icon, IconButton, Text } from "../ui";

interface OfferBannerProps {
  code: string;
  terms?: CouponTerms;
  problem?: Failure;
  /** Limits the terms to one line, so that the banner covers less of the video. */
  isCompact?: boolean;
  onDismiss(): void;
}

/** A coupon that arrived by link: what it gives, or why it gives nothing. */
export function OfferBanner({ code, terms, problem, isCompact, onDismiss }: OfferBannerProps) {
  const { t } = useTranslation();
  const { color, ground } = TONES[terms ? "good" : "caution"];
  return (
    <View
      role="status"
      className={`flex-row items-center gap-3 rounded-card py-2 pl-4 pr-1 ${ground}`}
    >
      <Icon name="tag" size={18} color={color} />
      <View className="flex-1">
        <Text variant="smallStrong" color={color}>
          {terms ? t("coupon.offer", { code, discount: describeDiscount(terms) }) : code}
        </Text>
        <Text variant="small" color={color} numberOfLines={isCompact && terms ? 1 : 3}>
          {terms ? describeConditions(terms) : problem && describeCouponRefusal(problem)}
        </Text>
      </View>
      <IconButton
        icon="x"
        variant="plain"
        color={color}
        label={t("coupon.dismissOffer")}
        onPress={onDismiss}
      />
    </View>
  );
}
