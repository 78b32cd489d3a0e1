import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { BatchCodeSummary, CampaignSummary } from "../../../domain/couponConsole/report";
import { StateBadge } from "../../components/couponConsole/StateBadge";
import { Button, Card, IconButton, Notice, Text } from "../../components/ui";
import { useShareCode, useSwitching } from "../../hooks/couponConsole/useCampaignActions";

interface BatchCodeCardProps {
  code: BatchCodeSummary;
  batch: CampaignSummary;
}

export function BatchCodeCard({ code: { code, state, active }, batch }: BatchCodeCardProps) {
  const { t } = useTranslation();
  const switching = useSwitching({ kind: "code", id: code, name: code, active });
  const share = useShareCode(batch.terms);
  const isStopped = !active || batch.state === "off";

  return (
    <View role="group" aria-label={code}>
      <Card className="pb-2 pl-4 pr-2 pt-3">
        <Text selectable variant="strong">
          {code}
        </Text>
        <View className="flex-row items-center">
          <View className="flex-1 flex-row flex-wrap gap-1">
            {isStopped && <StateBadge state="stopped" />}
            {(!isStopped || state !== "unused") && <StateBadge state={state} />}
          </View>
          {!isStopped && state === "unused" && (
            <IconButton
              icon="share"
              color="action"
              label={t("couponConsole.codes.share", { code })}
              onPress={() => share(code)}
            />
          )}
          <Button
            isCompact
            label={switching.label}
            variant={active ? "dangerPlain" : "plain"}
            isBusy={switching.isBusy}
            onPress={switching.toggle}
          />
        </View>
        <Notice message={switching.failure?.message} />
      </Card>
    </View>
  );
}
