import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Video } from "../../../domain/catalogue/video";
import { recordVideo } from "../../api/listings";
import { useAccount } from "../account/useAccount";
import { useUpload } from "../useUpload";
import type { ChosenClip } from "./useClipChoice";

export function useClipUpload(experienceId: string) {
  const { t } = useTranslation();
  const { id: hostId } = useAccount();
  const upload = useUpload(t("studio.video.failed"));
  const [progress, setProgress] = useState<number>();

  /** Gives the video's finished record, for the caller to store together with its listing. */
  async function send({ videoId: id, durationSec, ...clip }: ChosenClip): Promise<Video> {
    const video = { id, experienceId, hostId, durationSec, storageKey: "", thumbnailKey: "" };
    await recordVideo({ ...video, status: "uploading" });
    setProgress(0);
    try {
      const thumbnailKey = await upload(clip.thumbnailUri, "image/jpeg");
      const storageKey = await upload(clip.uri, clip.mimeType, setProgress);
      return { ...video, storageKey, thumbnailKey, status: "ready" };
    } catch (error) {
      await recordVideo({ ...video, status: "failed" }).catch(console.warn);
      throw error;
    } finally {
      setProgress(undefined);
    }
  }

  return { send, progress };
}
