import { Children, type PropsWithChildren } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { type Day, type Instant, wallClock } from "../../../domain/time";
import type { Failure } from "../../types/remote";
import { describeZone } from "../../utils/wording";
import { Button, ClockField, FormField, type FormFieldProps, Notice, ScreenFooter } from "../ui";

/** An amount that may be left empty. */
export function AmountField<Values extends FieldValues>(field: FormFieldProps<Values, object>) {
  const { t } = useTranslation();
  return <FormField inputMode="decimal" placeholder={t("couponConsole.form.none")} {...field} />;
}

export function NoteField<Values extends FieldValues>(
  field: Omit<FormFieldProps<Values, object>, "label">,
) {
  const { t } = useTranslation();
  return (
    <FormField
      label={t("couponConsole.form.note")}
      hint={t("couponConsole.form.noteHint")}
      {...field}
    />
  );
}

/** Short fields next to each other. */
export function FieldPair({ children }: PropsWithChildren) {
  return (
    <View className="flex-row gap-3">
      {Children.map(children, (field) => field && <View className="flex-1">{field}</View>)}
    </View>
  );
}

interface LastDayFieldProps {
  value: Day;
  onChange(day: Day): void;
  error?: string;
  firstDay: Day;
  timeZone: string;
  now: Instant;
}

export function LastDayField({ firstDay, timeZone, now, ...field }: LastDayFieldProps) {
  const { t } = useTranslation();
  const hasPassed = field.value !== "" && field.value < wallClock(now, timeZone).day;
  return (
    <>
      <ClockField
        mode="date"
        label={t("couponConsole.form.lastDay")}
        hint={t("couponConsole.form.lastDayHint", { zone: describeZone(timeZone) })}
        earliestDay={firstDay}
        {...field}
      />
      {hasPassed && !field.error && (
        <Notice tone="caution" message={t("couponConsole.form.alreadyOver")} />
      )}
    </>
  );
}

interface SubmitFooterProps {
  label: string;
  onSubmit(): void;
  isBusy: boolean;
  /** Said beside the button, since the fields at fault may be scrolled out of sight. */
  problemCount: number;
  failure?: Failure;
}

export function SubmitFooter({
  label,
  onSubmit,
  isBusy,
  problemCount,
  failure,
}: SubmitFooterProps) {
  const { t } = useTranslation();
  const problems = t("couponConsole.form.problems", { count: problemCount });
  return (
    <ScreenFooter>
      <Notice message={problemCount > 0 ? problems : failure?.message} />
      <Button label={label} isBusy={isBusy} onPress={onSubmit} />
    </ScreenFooter>
  );
}
