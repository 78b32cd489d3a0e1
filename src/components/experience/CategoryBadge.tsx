import { useTranslation } from "react-i18next";
import type { Category } from "../../../domain/catalogue/experience";
import { CATEGORY_LOOKS } from "../../constants/categories";
import { Badge } from "../ui";

export function CategoryBadge({
  category,
  tone,
}: {
  category: Category;
  tone: "glass" | "action";
}) {
  const { t } = useTranslation();
  return (
    <Badge
      tone={tone}
      icon={CATEGORY_LOOKS[category].icon}
      label={t(`common.categories.${category}`)}
    />
  );
}
