import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Usage } from "../../../domain/couponConsole/report";
import type { CampaignTotals } from "../../../domain/coupons/coupon";
import { formatMoneyShort } from "../../../domain/money";
import { Card, Section, Text } from "../ui";
import { UsageBar } from "./UsageBar";

/** One row of figures for each currency. Amounts in different currencies are never added up. */
export function TotalsByCurrency({ totals }: { totals: Record<string, CampaignTotals> }) {
  const { t } = useTranslation();
  const rows = Object.entries(totals).sort(([a], [b]) => (a < b ? -1 : 1));
  return rows.map(([currency, { uses, salesMinor, discountsMinor, refunds, refundedMinor }]) => {
    const refundLabel =
      refunds > 0
        ? t("couponConsole.page.refunds", { count: refunds })
        : t("couponConsole.page.refunded");
    return (
      <View key={currency} role="group" aria-label={currency} className="gap-2">
        {rows.length > 1 && (
          <Text variant="label" color="action" className="px-1">
            {t("couponConsole.page.currencyUses", { currency, count: uses })}
          </Text>
        )}
        <View className="flex-row flex-wrap gap-2">
          <Figure label={t("couponConsole.page.sales")} minor={salesMinor} currency={currency} />
          <Figure
            label={t("couponConsole.page.discounts")}
            minor={discountsMinor}
            currency={currency}
          />
          <Figure label={refundLabel} minor={refundedMinor} currency={currency} />
        </View>
      </View>
    );
  });
}

function Figure({ label, minor, currency }: { label: string; minor: number; currency: string }) {
  return (
    <Card className="min-w-[30%] grow p-3">
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text variant="title">{formatMoneyShort(minor, currency)}</Text>
    </Card>
  );
}

export function BudgetCard({ budget, currency }: { budget: Usage; currency: string }) {
  const { t } = useTranslation();
  const { limit, used, held } = budget;
  const money = (minor: number) => formatMoneyShort(minor, currency);
  return (
    <Card>
      <Section title={t("couponConsole.page.budget", { limit: money(limit) })}>
        <UsageBar usage={budget} />
        <Text variant="small" color="muted">
          {t("couponConsole.page.budgetUsage", {
            used: money(used),
            held: money(held),
            left: money(limit - used - held),
          })}
        </Text>
      </Section>
    </Card>
  );
}
