import { useTranslation } from "react-i18next";
import type { Slot } from "../../../domain/catalogue/slot";
import { Sheet } from "../../components/overlays/Sheet";
import { Button, FormField, Notice } from "../../components/ui";
import { useCallOffForm, useResizeForm } from "../../hooks/studio/useDateForms";

interface DateSheetProps {
  slot: Slot;
  onClose(): void;
}

export function ResizeSheet({ slot, onClose }: DateSheetProps) {
  const { t } = useTranslation();
  const { control, submit, isBusy, failure } = useResizeForm(slot, onClose);
  return (
    <Sheet title={t("studio.date.resize")} onClose={onClose}>
      <FormField
        control={control}
        name="capacity"
        label={t("studio.dates.seats")}
        inputMode="numeric"
        onSubmitEditing={submit}
      />
      <Notice message={failure?.message} />
      <Button label={t("common.save")} isBusy={isBusy} onPress={submit} />
    </Sheet>
  );
}

export function CallOffSheet({ slot, onClose }: DateSheetProps) {
  const { t } = useTranslation();
  const { control, submit, isBusy, failure } = useCallOffForm(slot, onClose);
  return (
    <Sheet title={t("studio.date.callOff")} onClose={onClose}>
      <Notice tone="caution" message={t("studio.date.callOffEffect")} />
      <FormField
        control={control}
        name="reason"
        label={t("studio.date.reason")}
        hint={t("studio.date.reasonHint")}
        multiline
      />
      <Notice message={failure?.message} />
      <Button
        variant="danger"
        label={t("studio.date.callOffConfirm")}
        isBusy={isBusy}
        onPress={submit}
      />
    </Sheet>
  );
}
