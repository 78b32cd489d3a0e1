import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { formatDay } from "../../../domain/time";
import type { ItineraryOutline } from "../../../domain/trips/itinerary";
import { useConfirm } from "../../components/overlays/Dialog";
import { Sheet } from "../../components/overlays/Sheet";
import { OutlineForm } from "../../components/trips/OutlineForm";
import { Button, EmptyState, IconButton, Loadable, Screen, Section } from "../../components/ui";
import { type Plan, usePlan, usePlanEdits } from "../../hooks/trips/usePlan";
import type { ScreenProps } from "../../types/navigation";
import { AddStopSheet } from "./AddStopSheet";
import { ArrangeStopSheet } from "./ArrangeStopSheet";
import { OutboxNotices } from "./OutboxNotices";
import { StopRow } from "./StopRow";

export function ItineraryScreen({ route }: ScreenProps<"Itinerary">) {
  const { t } = useTranslation();
  const plan = usePlan(route.params.itineraryId);
  if (plan.data) return <PlanEditor plan={plan.data} />;
  return (
    <Screen title={t("trips.add.itinerary")}>
      <Loadable remote={plan}>
        {() => <EmptyState icon="map" title={t("trips.plan.missing")} />}
      </Loadable>
    </Screen>
  );
}

function PlanEditor({ plan }: { plan: Plan }) {
  const { itinerary, days } = plan;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { bottom } = useSafeAreaInsets();
  const edits = usePlanEdits(plan);
  const [outlineInForm, setOutlineInForm] = useState<ItineraryOutline>();
  const [addingToDay, setAddingToDay] = useState<number>();
  const [arrangedId, setArrangedId] = useState<string>();

  async function remove() {
    const isSure = await confirm({
      title: t("trips.plan.deleteTitle"),
      message: t("trips.plan.deleteMessage"),
      confirmLabel: t("trips.plan.deleteConfirm"),
      isDestructive: true,
    });
    if (!isSure) return;
    navigation.goBack();
    edits.remove();
  }

  return (
    <Screen
      title={itinerary.title}
      actions={
        <IconButton
          icon="edit-2"
          label={t("trips.plan.edit")}
          onPress={() => setOutlineInForm(itinerary)}
        />
      }
    >
      <OutboxNotices />
      <SectionList
        sections={days.map(({ date, items }, dayIndex) => ({ date, dayIndex, data: items }))}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={{ gap: 8, paddingHorizontal: 16, paddingBottom: bottom + 16 }}
        renderSectionHeader={({ section: { date, dayIndex } }) => (
          <View className="pt-3">
            <Section title={t("trips.day", { number: dayIndex + 1, date: formatDay(date) })} />
          </View>
        )}
        renderItem={({ item }) => <StopRow stop={item} onArrange={() => setArrangedId(item.id)} />}
        renderSectionFooter={({ section: { dayIndex } }) => (
          <Button
            isCompact
            variant="tint"
            icon="plus"
            label={t("trips.add.toDay", { number: dayIndex + 1 })}
            onPress={() => setAddingToDay(dayIndex)}
          />
        )}
        ListFooterComponent={
          <Button
            variant="dangerPlain"
            icon="trash-2"
            label={t("trips.plan.delete")}
            onPress={remove}
            className="mt-4"
          />
        }
      />

      {outlineInForm && (
        <Sheet title={t("trips.plan.edit")} onClose={() => setOutlineInForm(undefined)}>
          <OutlineForm
            outline={outlineInForm}
            submitLabel={t("common.save")}
            daysHint={t("trips.plan.fewerDays")}
            onSubmit={(outline) => {
              setOutlineInForm(undefined);
              edits.change(outlineInForm, outline);
            }}
          />
        </Sheet>
      )}
      {addingToDay !== undefined && (
        <AddStopSheet
          itinerary={itinerary}
          dayIndex={addingToDay}
          onClose={() => setAddingToDay(undefined)}
        />
      )}
      {arrangedId !== undefined && (
        <ArrangeStopSheet
          plan={plan}
          itemId={arrangedId}
          onClose={() => setArrangedId(undefined)}
        />
      )}
    </Screen>
  );
}
