import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useConfirm } from "../components/overlays/Dialog";

/** Asks before leaving a form with unsaved text. Call the result once it is saved, then navigate. */
export function useDiscardGuard(hasUnsavedText: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedText, async ({ data }) => {
    const mayLeave =
      isSaved.current ||
      (await confirm({
        title: t("common.discard.title"),
        message: t("common.discard.message"),
        confirmLabel: t("common.discard.confirm"),
        cancelLabel: t("common.discard.cancel"),
        isDestructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
  };
}
