import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { CampaignSummary } from "../../../domain/couponConsole/report";
import { Button, Card, FactRow, Notice, ProgressBar, Section, Text } from "../../components/ui";
import { useCodeIssuing, useCsvExport } from "../../hooks/couponConsole/useCampaignActions";
import { ReportPage, type ReportProps } from "./ReportPage";

export function BatchPage(page: ReportProps) {
  const { t } = useTranslation("translation", { keyPrefix: "couponConsole" });
  const navigation = useNavigation();
  const { id, batch, uses } = page.report;
  const { run, isBusy, failure } = useCsvExport(page.report, "codes");
  const isUnfinished = batch?.issued !== uses.limit;

  return (
    <ReportPage
      {...page}
      status={isUnfinished && <IssuingCard campaign={page.report} />}
      mainAction={{ label: t("csv.codes"), onPress: run, isBusy, failure, disabled: isUnfinished }}
    >
      <Card>
        <FactRow
          icon="layers"
          title={t("codes.title")}
          detail={t("codes.detail")}
          onPress={() => navigation.navigate("BatchCodes", { campaignId: id })}
        />
      </Card>
    </ReportPage>
  );
}

/** Whoever opens an unfinished batch carries on making it. */
function IssuingCard({ campaign: { id, batch, uses } }: { campaign: CampaignSummary }) {
  const { t } = useTranslation();
  const { failure, retry, ...progress } = useCodeIssuing(id);
  const issued = Math.max(progress.issued, batch?.issued ?? 0);
  const title = t("couponConsole.page.issuing");
  return (
    <Card>
      <Section title={title}>
        <ProgressBar label={title} fraction={issued / uses.limit} />
        <Text variant="small" color="muted">
          {t("couponConsole.page.issued", { issued, size: uses.limit })}
        </Text>
        <Notice message={failure?.message}>
          <Button isCompact label={t("common.retry")} onPress={retry} />
        </Notice>
      </Section>
    </Card>
  );
}
