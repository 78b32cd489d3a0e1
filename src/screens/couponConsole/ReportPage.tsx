import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { CampaignReport, Signature } from "../../../domain/couponConsole/report";
import { BudgetCard, TotalsByCurrency } from "../../components/couponConsole/MoneyReport";
import { CampaignHero } from "../../components/couponConsole/TermsCards";
import { UseRow } from "../../components/couponConsole/UseRow";
import { UsesChart } from "../../components/couponConsole/UsesChart";
import {
  Button,
  type ButtonProps,
  Card,
  FactRow,
  Notice,
  ScreenBody,
  ScreenFooter,
  Section,
  Text,
} from "../../components/ui";
import { useSwitching } from "../../hooks/couponConsole/useCampaignActions";
import { useNow } from "../../hooks/useNow";
import type { Failure } from "../../types/remote";
import { describeDateAndTime } from "../../utils/campaignWording";
import { describeZone } from "../../utils/wording";
import { CoveredExperiences } from "./CoveredExperiences";

export interface ReportProps {
  report: CampaignReport;
  refreshFailure?: Failure;
}

interface ReportPageProps extends ReportProps, PropsWithChildren {
  /** Goes right under the terms. The children follow the results. */
  status?: ReactNode;
  mainAction: ButtonProps & { failure?: Failure };
}

/** What the pages of a public code and of a batch have in common. */
export function ReportPage({
  report,
  refreshFailure,
  status,
  mainAction,
  children,
}: ReportPageProps) {
  const { t } = useTranslation("translation", { keyPrefix: "couponConsole.page" });
  const navigation = useNavigation();
  const { id, name, batch, state, terms, budget, created, changed } = report;
  const switching = useSwitching({
    kind: batch ? "batch" : "coupon",
    id,
    name,
    active: state !== "off",
  });
  const signed = ({ name = t("formerCurator"), at }: Signature) => ({
    name,
    when: describeDateAndTime(at, terms.timeZone),
  });

  return (
    <>
      <ScreenBody>
        <Notice
          tone="caution"
          message={refreshFailure && t("stale", { problem: refreshFailure.message })}
        />
        <CampaignHero report={report} />
        {status}
        <TotalsByCurrency totals={report.totals} />
        {budget && terms.currency ? <BudgetCard budget={budget} currency={terms.currency} /> : null}
        <Activity report={report} />
        {terms.experienceIds?.length ? <CoveredExperiences ids={terms.experienceIds} /> : null}
        {children}
        <Card>
          <FactRow
            icon="copy"
            title={t("another")}
            detail={t("anotherDetail")}
            onPress={() => navigation.navigate("NewCoupon", { like: id })}
          />
        </Card>
        <Text variant="small" color="muted" className="px-1">
          {[
            t("created", signed(created)),
            changed && t("changed", signed(changed)),
            t("times", { zone: describeZone(terms.timeZone) }),
          ]
            .filter(Boolean)
            .join("\n")}
        </Text>
      </ScreenBody>
      <ScreenFooter>
        <Notice message={(switching.failure ?? mainAction.failure)?.message} />
        <View className="flex-row gap-2">
          <Button
            label={switching.label}
            variant="outline"
            className="flex-1"
            isBusy={switching.isBusy}
            onPress={switching.toggle}
          />
          <Button className="flex-1" {...mainAction} />
        </View>
      </ScreenFooter>
    </>
  );
}

function Activity({ report }: { report: CampaignReport }) {
  const { t } = useTranslation("translation", { keyPrefix: "couponConsole" });
  const navigation = useNavigation();
  const now = useNow();
  const hasSales = report.uses.used > 0;
  if (!hasSales && report.latestUses.length === 0) {
    return (
      <Card>
        <FactRow icon="bar-chart-2" title={t("uses.none")} detail={t("uses.noneDetail")} />
      </Card>
    );
  }
  return (
    <>
      {hasSales && <UsesChart report={report} now={now} />}
      <Card>
        <Section title={t("page.latest")}>
          {report.latestUses.map((use) => (
            <UseRow key={use.id} use={use} campaign={report} />
          ))}
          <Button
            isCompact
            label={t("uses.seeAll")}
            variant="tint"
            onPress={() => navigation.navigate("CouponUses", { campaignId: report.id })}
          />
        </Section>
      </Card>
    </>
  );
}
