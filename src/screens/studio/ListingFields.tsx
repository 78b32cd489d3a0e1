import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Experience } from "../../../domain/catalogue/experience";
import type { Place } from "../../../domain/places";
import { Bound } from "../../components/fields/Bound";
import { CategoryField } from "../../components/fields/CategoryField";
import { CurrencyField } from "../../components/fields/CurrencyField";
import { LanguagesField } from "../../components/fields/LanguagesField";
import { SheetField } from "../../components/fields/SheetField";
import { TimeZoneField } from "../../components/fields/TimeZoneField";
import { PlaceSearch } from "../../components/places/PlaceSearch";
import { VideoField } from "../../components/studio/VideoField";
import { FieldFrame, FormField, Notice, Section, Text } from "../../components/ui";
import { useAccount } from "../../hooks/account/useAccount";
import type { ListingFormState } from "../../hooks/studio/useListingForm";
import { usePlaceSearch } from "../../hooks/usePlaceSearch";

export function ListingFields({
  form,
  existing,
}: {
  form: ListingFormState;
  existing?: Experience;
}) {
  const { t } = useTranslation();
  const { control } = form;
  const labels = t("studio.form.labels", { returnObjects: true });

  return (
    <>
      <VideoField
        gallery={form.gallery}
        chosen={form.clip}
        posterKey={existing?.posterKey}
        error={form.invalidFields.includes("video") ? t("studio.video.missing") : undefined}
      />

      <Section title={t("studio.form.basics")}>
        <FormField control={control} name="title" label={labels.title} />
        <FormField control={control} name="description" label={labels.description} multiline />
        {existing?.approvedAt ? (
          <FieldFrame label={labels.category} hint={t("studio.form.categoryFixed")}>
            <Text>{t(`common.categories.${existing.category}`)}</Text>
          </FieldFrame>
        ) : (
          <Bound control={control} name="category">
            {(field) => <CategoryField label={labels.category} {...field} />}
          </Bound>
        )}
        <FormField
          control={control}
          name="durationMin"
          label={labels.durationMin}
          inputMode="numeric"
        />
        <Bound control={control} name="languages">
          {(field) => <LanguagesField label={labels.languages} {...field} />}
        </Bound>
      </Section>

      <Section title={t("studio.form.place")}>
        <Bound control={control} name="address">
          {({ value, error }) => (
            <SheetField label={labels.address} shown={value} error={error}>
              {(close) => (
                <MeetingPointSearch
                  onPick={(place) => {
                    close();
                    void form.meetAt(place);
                  }}
                />
              )}
            </SheetField>
          )}
        </Bound>
        <Bound control={control} name="timeZone">
          {(field) => {
            const hasMoved = existing && field.value && field.value !== existing.timeZone;
            const hint = t(hasMoved ? "studio.form.timeZoneMoved" : "studio.form.timeZoneHint");
            return <TimeZoneField label={labels.timeZone} hint={hint} {...field} />;
          }}
        </Bound>
      </Section>

      <Section title={t("studio.form.terms")}>
        <View className="flex-row gap-3">
          <View className="flex-1">
            <FormField control={control} name="price" label={labels.price} inputMode="decimal" />
          </View>
          <View className="min-w-28">
            <Bound control={control} name="currency">
              {(field) => <CurrencyField label={labels.currency} {...field} />}
            </Bound>
          </View>
        </View>
        <FormField
          control={control}
          name="cancelHoursBefore"
          label={labels.cancelHoursBefore}
          hint={t("studio.form.cancelHoursHint")}
          inputMode="numeric"
        />
        {existing?.approvedAt ? (
          <Notice tone="action" message={t("studio.form.soldTickets")} />
        ) : null}
      </Section>
    </>
  );
}

function MeetingPointSearch({ onPick }: { onPick(place: Place): void }) {
  const { t } = useTranslation();
  const { homeLat, homeLon } = useAccount();
  const search = usePlaceSearch({ near: { lat: homeLat, lon: homeLon } });
  return <PlaceSearch label={t("studio.form.searchPlace")} onPick={onPick} {...search} />;
}
