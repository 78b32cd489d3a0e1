import { useTranslation } from "react-i18next";
import { PagedList } from "../../components/lists/PagedList";
import { UseRow } from "../../components/couponConsole/UseRow";
import { Card, EmptyState } from "../../components/ui";
import { useCampaignUses } from "../../hooks/couponConsole/useConsoleData";
import type { ScreenProps } from "../../types/navigation";
import { CampaignFrame, ExportFooter } from "./CampaignFrame";

export function CouponUsesScreen({ route: { params } }: ScreenProps<"CouponUses">) {
  const { t } = useTranslation("translation", { keyPrefix: "couponConsole.uses" });
  const uses = useCampaignUses(params.campaignId);
  return (
    <CampaignFrame campaignId={params.campaignId} subject="uses">
      {(campaign) => (
        <>
          <PagedList
            paged={uses}
            keyOf={({ id }) => id}
            empty={<EmptyState icon="bar-chart-2" title={t("none")} detail={t("noneDetail")} />}
          >
            {(use) => (
              <Card>
                <UseRow use={use} campaign={campaign} />
              </Card>
            )}
          </PagedList>
          {Boolean(uses.data?.length) && <ExportFooter of={campaign} table="uses" />}
        </>
      )}
    </CampaignFrame>
  );
}
