import { useTranslation } from "react-i18next";
import { useToast } from "../components/overlays/Toast";
import { shareLink } from "../device/shareLink";
import { useAction } from "./useAction";

/** Opens the share sheet on a phone, and copies the link in a browser. */
export function useShareLink() {
  const { t } = useTranslation();
  const toast = useToast();
  return useAction(
    async (text: string, url: string) => {
      if ((await shareLink(text, url)) === "copied") toast(t("common.linkCopied"));
    },
    { worksOffline: true, onFailure: ({ message }) => toast(message) },
  ).run;
}
