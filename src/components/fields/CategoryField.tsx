import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EXPERIENCE_CATEGORIES } from "../../../domain/catalogue/experience";
import { CATEGORY_LOOKS } from "../../constants/categories";
import { Chip, FieldFrame } from "../ui";
import type { ChoiceFieldProps } from "./ChoiceField";

export function CategoryField({ value, onChange, ...frame }: ChoiceFieldProps) {
  const { t } = useTranslation();
  return (
    <FieldFrame {...frame}>
      <View className="flex-row flex-wrap gap-2">
        {EXPERIENCE_CATEGORIES.map((category) => (
          <Chip
            key={category}
            icon={CATEGORY_LOOKS[category].icon}
            label={t(`common.categories.${category}`)}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
