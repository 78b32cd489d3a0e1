import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ListingSummary } from "../../../domain/trips/wishlist";
import { describeOffer } from "../../utils/tripWording";
import { Card, Icon, Poster, Text } from "../ui";

interface ExperienceCardProps extends PropsWithChildren {
  experience: ListingSummary;
  onPress(): void;
}

/** A listing in one row. Children are further lines of text. */
export function ExperienceCard({ experience, onPress, children }: ExperienceCardProps) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3 p-3">
      <Poster of={experience} className="h-20 w-16 rounded-field" />
      <View className="flex-1 gap-0.5">
        <Text variant="label" color="action">
          {t(`common.categories.${experience.category}`)}
        </Text>
        <Text variant="strong" numberOfLines={2}>
          {experience.title}
        </Text>
        <Text variant="small" color="muted">
          {describeOffer(experience)}
        </Text>
        {children}
      </View>
      <Icon name="chevron-right" size={18} color="muted" />
    </Card>
  );
}
