import { useTranslation } from "react-i18next";
import { CODE_FILTERS } from "../../../domain/couponConsole/contracts";
import { ListFilters } from "../../components/couponConsole/ListFilters";
import { PagedList } from "../../components/lists/PagedList";
import { EmptyState } from "../../components/ui";
import { useBatchCodes } from "../../hooks/couponConsole/useConsoleData";
import type { ScreenProps } from "../../types/navigation";
import { BatchCodeCard } from "./BatchCodeCard";
import { CampaignFrame, ExportFooter } from "./CampaignFrame";

export function BatchCodesScreen({ route: { params } }: ScreenProps<"BatchCodes">) {
  const { t } = useTranslation("translation", { keyPrefix: "couponConsole.codes" });
  const { filters, codes } = useBatchCodes(params.campaignId);
  return (
    <CampaignFrame campaignId={params.campaignId} subject="codes">
      {(batch) => (
        <>
          <ListFilters
            {...filters}
            label={t("search")}
            example={t("searchExample")}
            states={CODE_FILTERS}
          />
          <PagedList
            paged={codes}
            keyOf={({ code }) => code}
            empty={<EmptyState icon="search" title={t("noMatch")} detail={t("noMatchDetail")} />}
          >
            {(code) => <BatchCodeCard code={code} batch={batch} />}
          </PagedList>
          <ExportFooter of={batch} table="codes" />
        </>
      )}
    </CampaignFrame>
  );
}
