import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Experience } from "../../../domain/catalogue/experience";
import { liveVideo } from "../../api/review";
import { Bound } from "../../components/fields/Bound";
import { CategoryField } from "../../components/fields/CategoryField";
import { Sheet } from "../../components/overlays/Sheet";
import { SubmissionFacts } from "../../components/review/SubmissionFacts";
import {
  Button,
  FormField,
  Loadable,
  Notice,
  ScreenBody,
  ScreenFooter,
  Section,
} from "../../components/ui";
import { ClipPlayer } from "../../components/video/ClipPlayer";
import { MuteButton } from "../../components/video/MuteButton";
import { useApprovalForm, useRejectionForm } from "../../hooks/review/useVerdicts";
import { useLive } from "../../hooks/useLive";
import { usePlayback } from "../../hooks/usePlayback";

export function Submission({ listing }: { listing: Experience }) {
  const { t } = useTranslation();
  const { control, submit, isBusy, failure } = useApprovalForm(listing);
  const [isRejecting, setIsRejecting] = useState(false);

  return (
    <>
      <ScreenBody>
        <SubmittedVideo listing={listing} />
        <SubmissionFacts listing={listing} />
        <Section title={t("review.classify")}>
          <Bound control={control} name="category">
            {(field) => <CategoryField label={t("studio.form.labels.category")} {...field} />}
          </Bound>
          <FormField
            control={control}
            name="tags"
            label={t("review.tags")}
            hint={t("review.tagsHint")}
            placeholder={t("review.tagsPlaceholder")}
            autoCapitalize="none"
          />
        </Section>
      </ScreenBody>
      <ScreenFooter>
        <Notice message={failure?.message} />
        <View className="flex-row gap-2">
          <Button
            className="flex-1"
            variant="outline"
            label={t("review.reject")}
            disabled={isBusy}
            onPress={() => setIsRejecting(true)}
          />
          <Button className="flex-1" label={t("review.approve")} isBusy={isBusy} onPress={submit} />
        </View>
      </ScreenFooter>
      {isRejecting && <RejectionSheet listing={listing} onClose={() => setIsRejecting(false)} />}
    </>
  );
}

/** Reads the video's own record, since the copy on the listing may still be the previous clip's. */
function SubmittedVideo({ listing: { videoId, category } }: { listing: Experience }) {
  const playback = usePlayback();
  const video = useLive(videoId ? liveVideo(videoId) : null);
  return (
    <View className="aspect-[9/16] w-60 self-center overflow-hidden rounded-card bg-night">
      <Loadable isDark remote={videoId ? video : { ...video, data: null }}>
        {(clip) => (
          <>
            <ClipPlayer
              of={{ category, videoKey: clip?.storageKey, posterKey: clip?.thumbnailKey }}
              playback={playback}
            />
            <View className="absolute right-2 top-2">
              <MuteButton playback={playback} />
            </View>
          </>
        )}
      </Loadable>
    </View>
  );
}

function RejectionSheet({ listing, onClose }: { listing: Experience; onClose(): void }) {
  const { t } = useTranslation();
  const { control, submit, isBusy, failure } = useRejectionForm(listing);
  return (
    <Sheet title={t("review.rejectTitle")} onClose={onClose}>
      <FormField
        control={control}
        name="reason"
        label={t("review.reason")}
        hint={t("review.reasonHint")}
        multiline
      />
      <Notice message={failure?.message} />
      <Button variant="danger" label={t("review.sendRejection")} isBusy={isBusy} onPress={submit} />
    </Sheet>
  );
}
