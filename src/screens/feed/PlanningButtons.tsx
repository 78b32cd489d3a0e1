import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Experience } from "../../../domain/catalogue/experience";
import { experienceStop } from "../../../domain/trips/stops";
import { Button } from "../../components/ui";
import type { ExperienceActions } from "../../types/experienceActions";
import { AddToItinerarySheet } from "../trips/AddToItinerarySheet";

const PILL = { isCompact: true, variant: "tint", className: "grow" } as const;

interface PlanningButtonsProps {
  experience: Experience;
  actions: ExperienceActions;
}

/** What a traveller can do short of booking. */
export function PlanningButtons({ experience, actions }: PlanningButtonsProps) {
  const { t } = useTranslation();
  const { isSaved, toggle } = actions.saved;
  const [isAdding, setIsAdding] = useState(false);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...PILL}
        variant={isSaved ? "primary" : "tint"}
        icon={isSaved ? "check" : "heart"}
        label={t(isSaved ? "experience.saved" : "common.save")}
        onPress={toggle}
      />
      {!actions.isOwn && (
        <Button
          {...PILL}
          icon="message-circle"
          label={t("experience.messageHost")}
          onPress={actions.messageHost}
        />
      )}
      <Button {...PILL} icon="map" label={t("trips.add.title")} onPress={() => setIsAdding(true)} />
      {isAdding && (
        <AddToItinerarySheet stop={experienceStop(experience)} onClose={() => setIsAdding(false)} />
      )}
    </View>
  );
}
