import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { hostIntroduction } from "../../../domain/accounts/hosting";
import type { HostProfile } from "../../../domain/accounts/hostProfile";
import { saveHostProfile } from "../../api/hosts";
import { pickPortrait } from "../../device/gallery";
import { saveAsJpeg } from "../../device/jpeg";
import { useServices } from "../../services";
import { useActionForm } from "../useActionForm";
import { useDiscardGuard } from "../useDiscardGuard";
import { useGallery } from "../useGallery";
import { useUpload } from "../useUpload";

const AVATAR_WIDTH = 384;

export function useHostProfileForm({ userId, name, bio, ...stored }: HostProfile) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { media } = useServices();
  const upload = useUpload(t("profile.host.pictureFailed"));
  /** A file on this device, or "" once the picture has been taken away. */
  const [newPicture, setNewPicture] = useState<string>();
  const [isSaved, setIsSaved] = useState(false);

  const gallery = useGallery(t("profile.host.pictureUnreadable"), async () => {
    const uri = await pickPortrait();
    if (uri) setNewPicture(await saveAsJpeg(uri, AVATAR_WIDTH));
  });

  async function storePicture(uri: string) {
    const avatarKey = uri && (await upload(uri, "image/jpeg"));
    return { avatarKey, avatarUrl: avatarKey && media?.urlFor(avatarKey) };
  }

  const form = useActionForm(hostIntroduction, { name, bio }, async (introduction) => {
    const avatar = newPicture === undefined ? undefined : await storePicture(newPicture);
    await saveHostProfile(userId, { ...introduction, ...avatar });
    if (avatar && stored.avatarKey) await media?.remove(stored.avatarKey).catch(console.warn);
    setIsSaved(true);
  });

  useDiscardGuard(!isSaved && (form.isDirty || newPicture !== undefined));
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return {
    ...form,
    picture: newPicture ?? stored.avatarUrl,
    removePicture: () => setNewPicture(""),
    gallery: media ? gallery : undefined,
  };
}
