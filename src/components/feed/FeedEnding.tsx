import { useTranslation } from "react-i18next";
import type { Category } from "../../../domain/catalogue/experience";
import { Button, EmptyState } from "../ui";

interface FeedEndingProps {
  count: number;
  radiusKm: number;
  category?: Category;
  onChooseCity(): void;
  onShowAll(): void;
  onRestart(): void;
}

/** The card after the last experience, which in an empty feed is the only one. */
export function FeedEnding({
  count,
  radiusKm,
  category,
  onChooseCity,
  onShowAll,
  onRestart,
}: FeedEndingProps) {
  const { t } = useTranslation();

  function wording() {
    if (count > 0) {
      return { title: t("feed.end.title"), detail: t("feed.end.detail", { count, radiusKm }) };
    }
    const title = category
      ? t("feed.emptyCategory", { category: t(`common.categories.${category}`) })
      : t("feed.empty");
    return { title, detail: t("feed.searched", { radiusKm }) };
  }

  return (
    <EmptyState isDark icon={count > 0 ? "flag" : "compass"} {...wording()}>
      {category && <Button variant="highlight" label={t("feed.showAll")} onPress={onShowAll} />}
      <Button
        variant={category ? "glass" : "highlight"}
        icon="map-pin"
        label={t("feed.chooseCity")}
        onPress={onChooseCity}
      />
      {count > 0 && !category && (
        <Button variant="glass" icon="arrow-up" label={t("feed.end.restart")} onPress={onRestart} />
      )}
    </EmptyState>
  );
}
