import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import type { Gallery } from "../../types/gallery";
import { Button, Notice } from "../ui";

/** Why the last try to pick a file came to nothing, if it did. */
export function GalleryNotice({ gallery, whenDenied }: { gallery: Gallery; whenDenied: string }) {
  const { t } = useTranslation();
  if (!gallery.isDenied) return <Notice message={gallery.problem} />;
  return (
    <Notice tone="caution" message={whenDenied}>
      <Button
        isCompact
        variant="outline"
        label={t("studio.video.openSettings")}
        onPress={() => Linking.openSettings()}
      />
    </Notice>
  );
}
