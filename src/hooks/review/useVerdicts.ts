import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import type { Experience } from "../../../domain/catalogue/experience";
import { category } from "../../../domain/catalogue/listing";
import { rejectReason, typedTags } from "../../../domain/catalogue/review";
import { approve, reject } from "../../api/review";
import { useToast } from "../../components/overlays/Toast";
import { useActionForm } from "../useActionForm";

function useLeave(verdict: "approved" | "rejected") {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  return () => {
    toast(t(`review.${verdict}`));
    if (navigation.isFocused()) navigation.goBack();
  };
}

export function useApprovalForm(seen: Experience) {
  const leave = useLeave("approved");
  return useActionForm(
    z.object({ category, tags: typedTags }),
    { category: seen.category, tags: seen.tags?.join(", ") ?? "" },
    (filing) => approve(seen, filing).then(leave),
  );
}

export function useRejectionForm(seen: Experience) {
  const leave = useLeave("rejected");
  return useActionForm(z.object({ reason: rejectReason }), { reason: "" }, ({ reason }) =>
    reject(seen, reason).then(leave),
  );
}
