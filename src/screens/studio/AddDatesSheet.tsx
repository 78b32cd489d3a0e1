import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { DATE_LIMITS } from "../../../domain/catalogue/dates";
import type { Experience } from "../../../domain/catalogue/experience";
import { formatDay } from "../../../domain/time";
import { Bound } from "../../components/fields/Bound";
import { Sheet } from "../../components/overlays/Sheet";
import {
  Button,
  Card,
  ClockField,
  FormField,
  Notice,
  Stepper,
  SwitchRow,
} from "../../components/ui";
import { useAddDatesForm } from "../../hooks/studio/useDateForms";
import { describeZone } from "../../utils/wording";

const USUAL_WEEKS = 4;

export function AddDatesSheet({ listing, onClose }: { listing: Experience; onClose(): void }) {
  const { t } = useTranslation();
  const { control, submit, isBusy, failure, today, weeks, lastDay } = useAddDatesForm(
    listing,
    onClose,
  );

  return (
    <Sheet title={t("studio.dates.add")} onClose={onClose}>
      <View className="flex-row gap-3">
        <View className="flex-[5]">
          <Bound control={control} name="day">
            {(field) => (
              <ClockField
                mode="date"
                label={t("studio.dates.day")}
                earliestDay={today}
                {...field}
              />
            )}
          </Bound>
        </View>
        <View className="flex-[4]">
          <Bound control={control} name="time">
            {(field) => (
              <ClockField
                mode="time"
                label={t("studio.dates.time")}
                hint={describeZone(listing.timeZone)}
                {...field}
              />
            )}
          </Bound>
        </View>
      </View>
      <FormField
        control={control}
        name="capacity"
        label={t("studio.dates.seats")}
        inputMode="numeric"
      />
      <Bound control={control} name="weeks">
        {({ onChange }) => (
          <Card>
            <SwitchRow
              label={t("studio.dates.repeat")}
              value={weeks > 1}
              onChange={(repeats) => onChange(repeats ? USUAL_WEEKS : 1)}
            />
            {weeks > 1 && (
              <Stepper
                label={t("studio.dates.weeks")}
                hint={lastDay && t("studio.dates.until", { day: formatDay(lastDay) })}
                value={weeks}
                min={2}
                max={DATE_LIMITS.weeks}
                onChange={onChange}
              />
            )}
          </Card>
        )}
      </Bound>
      <Notice message={failure?.message} />
      <Button label={t("studio.dates.submit", { count: weeks })} isBusy={isBusy} onPress={submit} />
    </Sheet>
  );
}
