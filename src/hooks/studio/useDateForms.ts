import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { callOffReason, capacity, datePlan, daysOf } from "../../../domain/catalogue/dates";
import type { Experience } from "../../../domain/catalogue/experience";
import type { Slot } from "../../../domain/catalogue/slot";
import { typedCount } from "../../../domain/catalogue/typedListing";
import { calendarDay } from "../../../domain/fields";
import { shiftDay, wallClock } from "../../../domain/time";
import { addDates, callDateOff, deleteDate, resizeDate } from "../../api/dates";
import { useConfirm } from "../../components/overlays/Dialog";
import { useToast } from "../../components/overlays/Toast";
import { useAction } from "../useAction";
import { useActionForm } from "../useActionForm";
import { useNow } from "../useNow";

const seats = { capacity: typedCount(capacity) };

export function useAddDatesForm({ id, timeZone }: Experience, onDone: () => void) {
  const { t } = useTranslation();
  const toast = useToast();
  const today = wallClock(useNow(), timeZone).day;
  const blank = { day: shiftDay(today, 1), time: "18:00", capacity: "8", weeks: 1 };

  const form = useActionForm(datePlan.extend(seats), blank, async (plan) => {
    const { added } = await addDates(id, plan);
    onDone();
    toast(t("studio.dates.added", { count: added }));
  });
  const [day, weeks] = useWatch({ control: form.control, name: ["day", "weeks"] });
  const lastDay = calendarDay.safeParse(day).success ? daysOf({ day, weeks }).at(-1) : undefined;
  return { ...form, today, weeks, lastDay };
}

export function useResizeForm(slot: Slot, onDone: () => void) {
  return useActionForm(z.object(seats), { capacity: String(slot.capacity) }, (typed) =>
    resizeDate(slot.id, typed.capacity).then(onDone),
  );
}

export function useCallOffForm(slot: Slot, onDone: () => void) {
  return useActionForm(z.object({ reason: callOffReason }), { reason: "" }, ({ reason }) =>
    callDateOff(slot.id, reason).then(onDone),
  );
}

export function useDateDeletion(slotId: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();

  return useAction(async () => {
    const isSure = await confirm({
      title: t("studio.date.deleteQuestion"),
      message: t("studio.date.deleteEffect"),
      confirmLabel: t("studio.date.deleteConfirm"),
      isDestructive: true,
    });
    if (!isSure) return;
    await deleteDate(slotId);
    if (navigation.isFocused()) navigation.goBack();
    toast(t("studio.date.deleted"));
  });
}
