import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { priceOf } from "../../../domain/booking/price";
import type { NewTerms } from "../../../domain/couponConsole/inputs";
import type { CampaignReport } from "../../../domain/couponConsole/report";
import { formatMoneyShort } from "../../../domain/money";
import { describeDate } from "../../utils/campaignWording";
import { describeConditions, describeDiscount } from "../../utils/couponWording";
import { Gradient, Text } from "../ui";
import { StateBadge } from "./StateBadge";
import { UsageBar } from "./UsageBar";

/** €50 or ¥5,000: about what two guests pay. */
const EXAMPLE = { priceMinor: 5000, currency: "EUR" };

function VioletCard({ className, children }: PropsWithChildren<{ className: string }>) {
  return (
    <View className={`overflow-hidden rounded-card bg-dusk ${className}`}>
      <Gradient name="violet" />
      {children}
    </View>
  );
}

/** The head of a campaign's page. */
export function CampaignHero({ report }: { report: CampaignReport }) {
  const { t } = useTranslation();
  const { terms, state, note, uses, usesLeft, usesStopped } = report;
  const counts = { used: uses.used, held: uses.held, left: usesLeft, stopped: usesStopped };
  const day = describeDate(terms.validFrom, terms.timeZone);
  return (
    <VioletCard className="gap-2 p-4">
      <View className="flex-row items-center gap-3">
        <Text variant="display" color="card" className="flex-1">
          {describeDiscount(terms)}
        </Text>
        <View className="rounded-full bg-card">
          <StateBadge state={state} />
        </View>
      </View>
      {note ? (
        <Text variant="smallStrong" color="card">
          {note}
        </Text>
      ) : null}
      <Text variant="small" color="card">
        {state === "scheduled" && `${t("couponConsole.page.startsOn", { day })} `}
        {describeConditions(terms)}
      </Text>
      <UsageBar usage={uses} look="dark" />
      <Text variant="small" color="card">
        {t(`couponConsole.page.${usesStopped > 0 ? "usageWithStopped" : "usage"}`, counts)}
      </Text>
    </VioletCard>
  );
}

interface TermsPreviewProps {
  terms?: NewTerms & { perUserLimit: number };
  /** The first validation error, shown while `terms` is undefined. */
  problem?: string;
}

/** A draft's terms in the words that travellers will read, with an example price. */
export function TermsPreview({ terms, problem }: TermsPreviewProps) {
  const { t } = useTranslation();
  if (!terms) {
    return (
      <VioletCard className="min-h-[88px] justify-center px-4 py-3">
        <Text variant="small" color="card">
          {problem ?? t("couponConsole.form.previewPending")}
        </Text>
      </VioletCard>
    );
  }

  const { currency = EXAMPLE.currency, kind, value, minSubtotalMinor } = terms;
  const priceMinor = Math.max(
    EXAMPLE.priceMinor,
    minSubtotalMinor,
    kind === "fixed" ? 2 * value : 0,
  );
  const { totalMinor } = priceOf({ priceMinor, currency }, 1, terms);
  return (
    <VioletCard className="min-h-[88px] px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="title" color="card">
          {describeDiscount(terms)}
        </Text>
        <Text variant="smallStrong" color="highlight">
          {t("couponConsole.form.example", {
            subtotal: formatMoneyShort(priceMinor, currency),
            total: formatMoneyShort(totalMinor, currency),
          })}
        </Text>
      </View>
      <Text variant="small" color="card">
        {describeConditions(terms)}
      </Text>
    </VioletCard>
  );
}
