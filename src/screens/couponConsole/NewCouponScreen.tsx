import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import type { CampaignSummary } from "../../../domain/couponConsole/report";
import { SubmitFooter } from "../../components/couponConsole/FormParts";
import { TermsPreview } from "../../components/couponConsole/TermsCards";
import { Loadable, Screen, ScreenBody } from "../../components/ui";
import { useCampaignReport } from "../../hooks/couponConsole/useConsoleData";
import { useNewCouponForm } from "../../hooks/couponConsole/useCouponForms";
import type { ScreenProps } from "../../types/navigation";
import {
  CodeSection,
  DaysSection,
  DiscountSection,
  LimitsSection,
  ScopeSection,
} from "./NewCouponSections";

/** On a shorter screen, a pinned preview and the keyboard would leave no room for the fields. */
const ROOM_TO_PIN = 780;

interface NewCouponFormProps {
  like?: CampaignSummary;
  onCreated(campaignId: string): void;
}

export function NewCouponScreen({ navigation, route: { params } }: ScreenProps<"NewCoupon">) {
  const { t } = useTranslation();
  const onCreated = (campaignId: string) => navigation.replace("Coupon", { campaignId });
  return (
    <Screen title={t("couponConsole.form.title")}>
      {params?.like ? (
        <FormLike campaignId={params.like} onCreated={onCreated} />
      ) : (
        <NewCouponForm onCreated={onCreated} />
      )}
    </Screen>
  );
}

function FormLike({ campaignId, onCreated }: NewCouponFormProps & { campaignId: string }) {
  return (
    <Loadable remote={useCampaignReport(campaignId)}>
      {(like) => <NewCouponForm like={like} onCreated={onCreated} />}
    </Loadable>
  );
}

function NewCouponForm({ like, onCreated }: NewCouponFormProps) {
  const { t } = useTranslation();
  const { submission, preview: previewProps, ...form } = useNewCouponForm(like, onCreated);
  const { height, fontScale } = useWindowDimensions();
  const isPinned = height / fontScale >= ROOM_TO_PIN;
  const preview = <TermsPreview {...previewProps} />;

  return (
    <>
      {isPinned && <View className="px-4 pb-2">{preview}</View>}
      <ScreenBody>
        <CodeSection {...form} />
        <DiscountSection {...form} />
        {!isPinned && preview}
        <ScopeSection {...form} />
        <LimitsSection {...form} />
        <DaysSection {...form} />
      </ScreenBody>
      <SubmitFooter
        {...submission}
        label={t(`couponConsole.form.${form.draft.isBatch ? "createBatch" : "create"}`)}
      />
    </>
  );
}
