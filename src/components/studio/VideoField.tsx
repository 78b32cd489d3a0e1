import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CLIP_LIMITS } from "../../../domain/catalogue/clip";
import { useMediaUrl, useServices } from "../../services";
import type { Gallery } from "../../types/gallery";
import { Button, Card, Icon, Notice, Text } from "../ui";
import { GalleryNotice } from "./GalleryNotice";

interface VideoFieldProps {
  gallery: Gallery;
  /** A clip that has been picked and not yet uploaded. */
  chosen?: { thumbnailUri: string; durationSec: number };
  /** The poster of the video that the listing has now. */
  posterKey?: string;
  error?: string;
}

export function VideoField({ gallery, chosen, posterKey, error }: VideoFieldProps) {
  const { t } = useTranslation();
  const { media } = useServices();
  const posterUrl = useMediaUrl(posterKey);
  const still = chosen?.thumbnailUri ?? posterUrl;
  if (!media) return <Notice tone="caution" message={t("studio.video.unavailable")} />;

  return (
    <Card className="gap-3 p-3">
      <View className="flex-row items-center gap-4">
        <View className="h-36 w-20 items-center justify-center overflow-hidden rounded-field bg-action-tint">
          <Icon name="film" size={24} color="action" />
          {still ? (
            <Image
              accessibilityLabel={t("studio.video.thumbnail")}
              source={still}
              style={StyleSheet.absoluteFill}
            />
          ) : null}
        </View>
        <View className="flex-1 items-start gap-1">
          <Text variant="heading">{t("studio.form.labels.video")}</Text>
          <Text variant="small" color="muted" className="pb-1">
            {chosen
              ? t("studio.video.chosen", { durationSec: chosen.durationSec })
              : t("studio.video.rules", CLIP_LIMITS)}
          </Text>
          <Button
            isCompact
            variant="tint"
            label={t(still ? "studio.video.replace" : "studio.video.choose")}
            isBusy={gallery.isBusy}
            onPress={gallery.open}
          />
        </View>
      </View>
      <GalleryNotice
        gallery={{ ...gallery, problem: gallery.problem ?? error }}
        whenDenied={t("studio.video.denied")}
      />
    </Card>
  );
}
