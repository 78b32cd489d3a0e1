import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { CampaignSummary } from "../../../domain/couponConsole/report";
import { formatMoneyShort } from "../../../domain/money";
import { wallClock } from "../../../domain/time";
import {
  AmountField,
  LastDayField,
  NoteField,
  SubmitFooter,
} from "../../components/couponConsole/FormParts";
import { useBound } from "../../components/fields/useBound";
import { useToast } from "../../components/overlays/Toast";
import { Card, FormField, Notice, ScreenBody } from "../../components/ui";
import { useEditCouponForm } from "../../hooks/couponConsole/useCouponForms";
import { useNow } from "../../hooks/useNow";
import type { ScreenProps } from "../../types/navigation";
import { CampaignFrame } from "./CampaignFrame";

export function EditCouponScreen({ route }: ScreenProps<"EditCoupon">) {
  return (
    <CampaignFrame campaignId={route.params.campaignId} subject="edit">
      {(campaign) => <EditForm campaign={campaign} />}
    </CampaignFrame>
  );
}

function EditForm({ campaign }: { campaign: CampaignSummary }) {
  const { t } = useTranslation("translation", { keyPrefix: "couponConsole" });
  const navigation = useNavigation();
  const toast = useToast();
  const now = useNow();
  const { control, submission } = useEditCouponForm(campaign, () => {
    toast(t("edit.saved"));
    navigation.goBack();
  });
  const { batch, uses, budget, terms } = campaign;
  const { currency, timeZone, validFrom } = terms;

  return (
    <>
      <ScreenBody>
        <Card>
          <LastDayField
            {...useBound(control, "lastDay")}
            firstDay={wallClock(validFrom, timeZone).day}
            timeZone={timeZone}
            now={now}
          />
          <FormField
            control={control}
            name="maxUses"
            label={t(batch ? "form.size" : "form.maxUses")}
            hint={batch ? t("edit.issued", batch) : t("edit.taken", { ...uses })}
            inputMode="numeric"
          />
          {!batch && (
            <FormField
              control={control}
              name="perUserLimit"
              label={t("form.perUserLimit")}
              inputMode="numeric"
            />
          )}
          {currency ? (
            <AmountField
              control={control}
              name="budgetMinor"
              label={t("edit.budgetIn", { currency })}
              hint={
                budget
                  ? t("edit.budgetTaken", {
                      amount: formatMoneyShort(budget.used + budget.held, currency),
                    })
                  : t("form.budgetHint")
              }
            />
          ) : null}
          <NoteField control={control} name="note" />
        </Card>
        <Notice tone="neutral" message={t("edit.fixedTerms")} />
      </ScreenBody>
      <SubmitFooter {...submission} label={t("edit.save")} />
    </>
  );
}
