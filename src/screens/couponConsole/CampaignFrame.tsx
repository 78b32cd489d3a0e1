import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { CampaignReport } from "../../../domain/couponConsole/report";
import { Button, Loadable, Notice, Screen, ScreenFooter } from "../../components/ui";
import { useCsvExport } from "../../hooks/couponConsole/useCampaignActions";
import { useCampaignReport } from "../../hooks/couponConsole/useConsoleData";

interface CampaignFrameProps {
  campaignId: string;
  subject: "codes" | "uses" | "edit";
  children(campaign: CampaignReport): ReactNode;
}

/** A screen about one side of a campaign, which a link may open before the campaign has loaded. */
export function CampaignFrame({ campaignId, subject, children }: CampaignFrameProps) {
  const { t } = useTranslation();
  const campaign = useCampaignReport(campaignId);
  const title = [t(`couponConsole.${subject}.title`), campaign.data?.name].filter(Boolean);
  return (
    <Screen title={title.join(" · ")}>
      <Loadable remote={campaign}>{children}</Loadable>
    </Screen>
  );
}

export function ExportFooter({ of, table }: { of: CampaignReport; table: "codes" | "uses" }) {
  const { t } = useTranslation();
  const { run, isBusy, failure } = useCsvExport(of, table);
  return (
    <ScreenFooter>
      <Notice message={failure?.message} />
      <Button
        icon="download"
        label={t(`couponConsole.csv.${table}`)}
        isBusy={isBusy}
        onPress={run}
      />
    </ScreenFooter>
  );
}
