import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { CampaignReport } from "../../../domain/couponConsole/report";
import { chartWeek } from "../../../domain/couponConsole/usesChart";
import { formatDay, type Instant } from "../../../domain/time";
import { Card, IconButton, Section, Text } from "../ui";

const TALLEST_BAR = 64;
const EMPTY_BAR = 3;

export function UsesChart({ report, now }: { report: CampaignReport; now: Instant }) {
  const { t } = useTranslation();
  const [weeksBack, setWeeksBack] = useState(0);
  const { days, hasEarlier } = chartWeek(report, weeksBack, now);
  const most = Math.max(1, ...days.map(({ uses }) => uses));

  return (
    <Card className="gap-1 p-4">
      <View className="flex-row items-center justify-between">
        <Section title={t("couponConsole.chart.title")} />
        {(hasEarlier || weeksBack > 0) && (
          <View className="-my-3 -mr-3 flex-row">
            <IconButton
              icon="chevron-left"
              label={t("couponConsole.chart.earlier")}
              disabled={!hasEarlier}
              onPress={() => setWeeksBack(weeksBack + 1)}
            />
            <IconButton
              icon="chevron-right"
              label={t("couponConsole.chart.later")}
              disabled={weeksBack === 0}
              onPress={() => setWeeksBack(weeksBack - 1)}
            />
          </View>
        )}
      </View>
      <View className="min-h-24 flex-row items-end gap-2">
        {days.map(({ day, uses }) => (
          <View
            key={day}
            accessible
            role="img"
            aria-label={t("couponConsole.chart.bar", { day: formatDay(day), count: uses })}
            className="flex-1 gap-0.5"
          >
            <Text
              variant={most < 1000 ? "small" : "tiny"}
              color="muted"
              numberOfLines={1}
              adjustsFontSizeToFit
              className="text-center"
            >
              {uses}
            </Text>
            <View
              className={`rounded-md ${uses > 0 ? "bg-action" : "bg-line"}`}
              style={{ height: EMPTY_BAR + (TALLEST_BAR * uses) / most }}
            />
          </View>
        ))}
      </View>
      <View aria-hidden className="flex-row justify-between">
        {[...days.slice(0, 1), ...days.slice(-1)].map(({ day }) => (
          <Text key={day} variant="small" color="muted">
            {formatDay(day, "d MMM")}
          </Text>
        ))}
      </View>
    </Card>
  );
}
