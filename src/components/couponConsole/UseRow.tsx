import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { CampaignSummary, CouponUse } from "../../../domain/couponConsole/report";
import { formatMoney } from "../../../domain/money";
import { formatMoment } from "../../../domain/time";
import { Text } from "../ui";
import { StateBadge } from "./StateBadge";

export function UseRow({ use, campaign }: { use: CouponUse; campaign: CampaignSummary }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {use.title}
        </Text>
        <Text variant="small" color="muted">
          {t("couponConsole.uses.detail", {
            guests: t("common.guests", { count: use.guests }),
            discount: formatMoney(use.discountMinor, use.currency),
            when: formatMoment(use.at, campaign.terms.timeZone),
          })}
        </Text>
        {campaign.batch && (
          <Text selectable variant="small" color="muted">
            {use.code}
          </Text>
        )}
      </View>
      <StateBadge state={use.state} />
    </View>
  );
}
