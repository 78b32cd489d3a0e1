import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Experience } from "../../../domain/catalogue/experience";
import { canBeSubmitted } from "../../../domain/catalogue/listing";
import { Button, Notice, ProgressBar, ScreenBody, ScreenFooter, Text } from "../../components/ui";
import { type ListingFormState, useListingForm } from "../../hooks/studio/useListingForm";
import type { SaveGoal } from "../../hooks/studio/useListingSave";
import { ListingFields } from "./ListingFields";

export function ListingForm({ existing }: { existing?: Experience }) {
  const form = useListingForm(existing);
  const { isBusy, progress } = form.saving;
  return (
    <>
      <ScreenBody>
        {/* What was typed during an upload wouldn't be saved. */}
        <View className={`gap-6 ${isBusy ? "pointer-events-none opacity-60" : ""}`}>
          <ListingFields form={form} existing={existing} />
        </View>
      </ScreenBody>
      <ScreenFooter>
        {progress === undefined ? (
          <SaveButtons form={form} existing={existing} />
        ) : (
          <UploadProgress fraction={progress} />
        )}
      </ScreenFooter>
    </>
  );
}

function UploadProgress({ fraction }: { fraction: number }) {
  const { t } = useTranslation();
  return (
    <View className="min-h-[52px] justify-center gap-2">
      <Text variant="smallStrong">
        {t("studio.video.progress", { percent: Math.round(fraction * 100) })}
      </Text>
      <ProgressBar label={t("studio.video.uploading")} fraction={fraction} />
    </View>
  );
}

function SaveButtons({ form, existing }: { form: ListingFormState; existing?: Experience }) {
  const { t } = useTranslation();
  const { isBusy, failure } = form.saving;
  const status = existing?.status ?? "draft";
  const [firstInvalid, ...otherInvalid] = Object.entries(
    t("studio.form.labels", { returnObjects: true }),
  )
    .filter(([field]) => form.invalidFields.includes(field))
    .map(([, label]) => label.toLowerCase());
  const saves = (goal: SaveGoal) => ({
    className: "grow",
    isBusy: isBusy && form.goal === goal,
    disabled: form.gallery.isBusy || (isBusy && form.goal !== goal),
    onPress: () => form.save(goal),
  });

  return (
    <>
      {firstInvalid ? (
        <Notice
          message={t("studio.form.invalid", { field: firstInvalid, count: otherInvalid.length })}
        />
      ) : (
        <Notice message={failure?.message}>
          <Button
            isCompact
            variant="outline"
            label={t("common.retry")}
            onPress={() => form.save(form.goal)}
          />
        </Notice>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant={canBeSubmitted(status) ? "outline" : "primary"}
          label={t(status === "draft" ? "studio.form.saveDraft" : "common.save")}
          {...saves("keep")}
        />
        {canBeSubmitted(status) && (
          <Button label={t("studio.listing.submit")} {...saves("submit")} />
        )}
      </View>
    </>
  );
}
