import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  ITINERARY_LIMITS,
  type ItineraryOutline,
  itineraryOutline,
} from "../../../domain/trips/itinerary";
import { Button, ClockField, FormField, Stepper } from "../ui";

interface OutlineFormProps {
  outline: ItineraryOutline;
  submitLabel: string;
  daysHint?: string;
  onSubmit(outline: ItineraryOutline): void;
}

/** An itinerary's name, first day and length. */
export function OutlineForm({ outline, submitLabel, daysHint, onSubmit }: OutlineFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(itineraryOutline),
    defaultValues: outline,
  });
  return (
    <>
      <FormField control={control} name="title" label={t("trips.outline.title")} />
      <Controller
        control={control}
        name="startDate"
        render={({ field, fieldState }) => (
          <ClockField
            mode="date"
            label={t("trips.outline.startDate")}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="days"
        render={({ field }) => (
          <Stepper
            label={t("trips.outline.days")}
            hint={daysHint}
            min={1}
            max={ITINERARY_LIMITS.days}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Button
        label={submitLabel}
        disabled={formState.isSubmitting}
        onPress={handleSubmit((values) => onSubmit(values))}
      />
    </>
  );
}
