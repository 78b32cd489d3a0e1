import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CAMPAIGN_STATES } from "../../../domain/coupons/state";
import { CampaignRow } from "../../components/couponConsole/CampaignRow";
import { ListFilters } from "../../components/couponConsole/ListFilters";
import { PagedList } from "../../components/lists/PagedList";
import { Button, EmptyState, IconButton, Screen, Section } from "../../components/ui";
import { useCampaigns } from "../../hooks/couponConsole/useConsoleData";
import type { ScreenProps } from "../../types/navigation";
import { BatchCodeCard } from "./BatchCodeCard";

export function CouponsScreen({ navigation }: ScreenProps<"Coupons">) {
  const { t } = useTranslation("translation", { keyPrefix: "couponConsole" });
  const { filters, campaigns, matchedCode } = useCampaigns();
  const create = { label: t("form.title"), onPress: () => navigation.navigate("NewCoupon") };

  const empty =
    filters.search || filters.filter ? (
      <EmptyState icon="search" title={t("list.noMatch")} detail={t("list.noMatchDetail")} />
    ) : (
      <EmptyState icon="tag" title={t("list.none")} detail={t("list.noneDetail")}>
        <Button {...create} />
      </EmptyState>
    );

  return (
    <Screen title={t("title")} actions={<IconButton icon="plus" variant="primary" {...create} />}>
      <ListFilters
        {...filters}
        label={t("list.search")}
        example={t("list.searchExample")}
        states={CAMPAIGN_STATES}
      />
      <PagedList paged={campaigns} keyOf={({ id }) => id} empty={empty}>
        {(campaign) => (
          <View className="gap-3">
            {matchedCode && (
              <>
                <Section title={t("list.matchedCode")}>
                  <BatchCodeCard code={matchedCode} batch={campaign} />
                </Section>
                <Section title={t("list.itsBatch")} />
              </>
            )}
            <CampaignRow
              campaign={campaign}
              onPress={() => navigation.navigate("Coupon", { campaignId: campaign.id })}
            />
          </View>
        )}
      </PagedList>
    </Screen>
  );
}
