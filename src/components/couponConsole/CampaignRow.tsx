import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { CampaignSummary } from "../../../domain/couponConsole/report";
import { describeDate } from "../../utils/campaignWording";
import { describeDiscount } from "../../utils/couponWording";
import { Card, Icon, Text } from "../ui";
import { StateBadge } from "./StateBadge";
import { UsageBar } from "./UsageBar";

interface CampaignRowProps {
  campaign: CampaignSummary;
  onPress(): void;
}

export function CampaignRow({ campaign, onPress }: CampaignRowProps) {
  const { t } = useTranslation();
  const { name, note, batch, state, terms, uses } = campaign;
  const discount = describeDiscount(terms);
  const when =
    state === "scheduled"
      ? t("couponConsole.list.starts", { day: describeDate(terms.validFrom, terms.timeZone) })
      : t(`couponConsole.list.${state === "expired" ? "ended" : "ends"}`, {
          day: describeDate(terms.validTo, terms.timeZone),
        });

  return (
    <Card onPress={onPress} className="gap-2 p-4">
      <View className="flex-row items-center gap-3">
        <View className="h-10 w-10 items-center justify-center rounded-full bg-action-tint">
          <Icon name={batch ? "layers" : "tag"} size={18} color="action" />
        </View>
        <View className="flex-1">
          <Text variant="heading" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="small">
            {batch ? t("couponConsole.list.batchOf", { discount, count: uses.limit }) : discount}
          </Text>
        </View>
        <StateBadge state={state} />
      </View>
      {note ? (
        <Text variant="small" color="muted" numberOfLines={1}>
          {note}
        </Text>
      ) : null}
      <UsageBar usage={uses} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="small" color="muted">
          {t("couponConsole.list.usedOf", { used: uses.used, limit: uses.limit })}
        </Text>
        <Text variant="small" color="muted">
          {when}
        </Text>
      </View>
    </Card>
  );
}
