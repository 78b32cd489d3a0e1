import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Experience } from "../../../domain/catalogue/experience";
import { editOf, type ListingContent, losesApproval } from "../../../domain/catalogue/listing";
import { createDraft, fetchOwnListing, reviseListing } from "../../api/listings";
import { useConfirm } from "../../components/overlays/Dialog";
import { useToast } from "../../components/overlays/Toast";
import { useAccount } from "../account/useAccount";
import { useAction } from "../useAction";
import type { ChosenClip } from "./useClipChoice";
import { useClipUpload } from "./useClipUpload";

export type SaveGoal = "keep" | "submit";

/** Each try starts from what the server holds, so it is safe after a failure at any step. */
export function useListingSave(
  existing: Experience | undefined,
  clip: ChosenClip | undefined,
  onSaved: (experienceId: string) => void,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const { id: hostId } = useAccount();
  const [id] = useState(() => existing?.id ?? randomUUID());
  const upload = useClipUpload(id);

  const acceptsReview = () =>
    confirm({
      title: t("studio.form.reviewQuestion"),
      message: t("studio.form.reviewEffect"),
      confirmLabel: t("studio.form.reviewConfirm"),
      cancelLabel: t("common.discard.cancel"),
    });

  const save = useAction(async (content: ListingContent, goal: SaveGoal) => {
    const stored = await fetchOwnListing({ id, hostId });
    if (!stored) await createDraft({ id, hostId }, content);
    const edit = { ...(stored && editOf(stored, content)), ...(clip && { videoId: clip.videoId }) };
    const needsReview = stored && losesApproval(stored, edit);
    if (needsReview && !(await acceptsReview())) return;

    const video = clip && clip.videoId !== stored?.videoId ? await upload.send(clip) : undefined;
    // The host discarded the form while the video was on its way.
    if (!navigation.isFocused()) return;

    const isForReview = needsReview || goal === "submit";
    await reviseListing(id, { ...edit, ...(isForReview && { status: "pending" }) }, video);
    toast(t(isForReview ? "studio.listing.submitted" : "studio.listing.saved"));
    onSaved(id);
  });

  return { ...save, progress: upload.progress };
}
