import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { nameOf } from "../../../domain/trips/stops";
import { Sheet } from "../../components/overlays/Sheet";
import { DayChips } from "../../components/trips/DayChips";
import { Button, Card, IconButton, Section, Text } from "../../components/ui";
import { type Plan, usePlanEdits } from "../../hooks/trips/usePlan";
import { useOpenLink } from "../../hooks/trips/useStop";

interface ArrangeStopSheetProps {
  plan: Plan;
  itemId: string;
  onClose(): void;
}

/** Reorders a stop, moves it to another day or deletes it. */
export function ArrangeStopSheet({ plan, itemId, onClose }: ArrangeStopSheetProps) {
  const { t } = useTranslation();
  const { moveItem, removeItem } = usePlanEdits(plan);
  const openLink = useOpenLink();
  const dayIndex = plan.days.findIndex(({ items }) => items.some(({ id }) => id === itemId));
  const dayItems = plan.days[dayIndex]?.items ?? [];
  const index = dayItems.findIndex(({ id }) => id === itemId);
  const item = dayItems[index];
  if (!item) return null;
  const { sourceUrl } = item;

  return (
    <Sheet title={nameOf(item)} onClose={onClose}>
      <Card className="flex-row items-center gap-2 py-3 pl-4 pr-3">
        <Text variant="strong" aria-live="polite" className="flex-1">
          {t("trips.stop.rank", { number: index + 1, total: dayItems.length })}
        </Text>
        <IconButton
          icon="arrow-up"
          variant="tint"
          label={t("trips.stop.earlier")}
          disabled={index === 0}
          onPress={() => moveItem(item, dayIndex, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          variant="tint"
          label={t("trips.stop.later")}
          disabled={index === dayItems.length - 1}
          onPress={() => moveItem(item, dayIndex, index + 1)}
        />
      </Card>
      <Section title={t("trips.add.day")}>
        <DayChips
          dates={plan.days.map(({ date }) => date)}
          selectedIndex={dayIndex}
          onPick={(picked) => picked !== dayIndex && moveItem(item, picked)}
        />
      </Section>
      {sourceUrl ? (
        <Button
          variant="plain"
          icon="external-link"
          label={t("trips.stop.source")}
          onPress={() => openLink(sourceUrl)}
        />
      ) : null}
      <View className="flex-row gap-2 pt-2">
        <Button
          variant="dangerPlain"
          label={t("trips.stop.delete")}
          className="flex-1"
          onPress={() => {
            onClose();
            removeItem(item);
          }}
        />
        <Button label={t("common.done")} className="flex-1" onPress={onClose} />
      </View>
    </Sheet>
  );
}
