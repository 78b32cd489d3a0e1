import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MAX_TRIP_DAYS, type TripWish } from "../../../domain/mood/tripPlan";
import type { Day } from "../../../domain/time";
import { Card, ClockField, FieldFrame, Stepper } from "../ui";
import { MoodChips } from "./MoodChips";

interface TripWishFieldsProps {
  control: Control<TripWish>;
  today: Day;
}

export function TripWishFields({ control, today }: TripWishFieldsProps) {
  const { t } = useTranslation();
  const startDate = useController({ control, name: "startDate" });
  const days = useController({ control, name: "days" }).field;
  const mood = useController({ control, name: "mood" }).field;

  return (
    <>
      <ClockField
        mode="date"
        label={t("mood.plan.startDate")}
        earliestDay={today}
        value={startDate.field.value}
        onChange={startDate.field.onChange}
        error={startDate.fieldState.error?.message}
      />
      <Card>
        <Stepper
          label={t("mood.plan.days")}
          min={1}
          max={MAX_TRIP_DAYS}
          value={days.value}
          onChange={days.onChange}
        />
      </Card>
      <FieldFrame label={t("mood.plan.mood")}>
        <View className="flex-row flex-wrap gap-2">
          <MoodChips selected={mood.value} onPick={mood.onChange} />
        </View>
      </FieldFrame>
    </>
  );
}
