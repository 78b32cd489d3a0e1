import { useTranslation } from "react-i18next";
import { IconButton, Loadable, Screen } from "../../components/ui";
import { useCampaignReport } from "../../hooks/couponConsole/useConsoleData";
import type { ScreenProps } from "../../types/navigation";
import { BatchPage } from "./BatchPage";
import { PublicCodePage } from "./PublicCodePage";

export function CouponScreen({ navigation, route: { params } }: ScreenProps<"Coupon">) {
  const { t } = useTranslation();
  const remote = useCampaignReport(params.campaignId, { isFollowed: true });
  const Page = remote.data?.batch ? BatchPage : PublicCodePage;
  const editButton = (
    <IconButton
      icon="edit-2"
      label={t("couponConsole.edit.title")}
      onPress={() => navigation.navigate("EditCoupon", params)}
    />
  );
  return (
    <Screen
      title={remote.data?.name ?? t("couponConsole.page.title")}
      actions={remote.data && editButton}
    >
      <Loadable remote={remote}>
        {(report) => <Page report={report} refreshFailure={remote.error} />}
      </Loadable>
    </Screen>
  );
}
