import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Experience } from "../../../domain/catalogue/experience";
import { purchaseRefusal } from "../../../domain/coupons/checks";
import { Card, Section, Text } from "../../components/ui";
import { couponLink } from "../../device/links";
import { useShareCode } from "../../hooks/couponConsole/useCampaignActions";
import { ExperiencesField } from "./ExperiencesField";
import { ReportPage, type ReportProps } from "./ReportPage";

export function PublicCodePage(page: ReportProps) {
  const { t } = useTranslation("translation", { keyPrefix: "couponConsole.page" });
  const { id: code, terms } = page.report;
  const { categories = [], experienceIds = [] } = terms;
  const coversOnlyOne = categories.length === 0 && experienceIds.length === 1;
  const [opensOn, setOpensOn] = useState(coversOnlyOne ? experienceIds : []);
  const share = useShareCode(terms);
  const covers = (experience: Experience) =>
    !purchaseRefusal({ ...terms, minSubtotalMinor: 0 }, { experience, guests: 1 });

  return (
    <ReportPage
      {...page}
      mainAction={{ label: t("shareLink"), onPress: () => share(code, opensOn[0]) }}
    >
      <Card>
        <Section title={t("link")}>
          <Text selectable variant="small">
            {couponLink(code, opensOn[0])}
          </Text>
          <ExperiencesField
            isSingle
            label={t("linkOpens")}
            whenNone={t("feed")}
            value={opensOn}
            onChange={setOpensOn}
            isEligible={covers}
          />
        </Section>
      </Card>
    </ReportPage>
  );
}
