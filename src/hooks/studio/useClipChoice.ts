import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CLIP_LIMITS, clipProblems, MEGABYTE } from "../../../domain/catalogue/clip";
import { Refusal } from "../../../domain/refusal";
import { firstFrameOf } from "../../device/firstFrame";
import { type GalleryClip, pickClip } from "../../device/gallery";
import { saveAsJpeg } from "../../device/jpeg";
import { useGallery } from "../useGallery";

const THUMBNAIL_WIDTH = 540;

export interface ChosenClip extends GalleryClip {
  videoId: string;
  thumbnailUri: string;
}

/** Picks and checks a video. One that is refused leaves the earlier choice in place. */
export function useClipChoice() {
  const { t } = useTranslation();
  const [clip, setClip] = useState<ChosenClip>();

  const gallery = useGallery(t("studio.video.problems.unreadable"), async () => {
    const picked = await pickClip();
    if (!picked) return;
    const facts = { ...CLIP_LIMITS, ...picked, size: Math.ceil(picked.bytes / MEGABYTE) };
    const problems = clipProblems(picked).map((name) => t(`studio.video.problems.${name}`, facts));
    if (problems.length > 0) throw new Refusal("invalid-input", problems.join(" "));

    // The first frame, so that the feed's poster gives way to the video without a jump.
    const thumbnailUri = await saveAsJpeg(await firstFrameOf(picked.uri), THUMBNAIL_WIDTH);
    setClip({ ...picked, thumbnailUri, videoId: randomUUID() });
  });

  return { clip, gallery };
}
