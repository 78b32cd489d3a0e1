import { useTranslation } from "react-i18next";
import { useConfirm } from "../../components/overlays/Dialog";
import { useAppSelector } from "../../store";
import { isUsersWork } from "../../store/outbox";
import { useEndSession } from "../account/useEndSession";

/** Signs out, after a warning if that would lose unsent edits or messages. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const endSession = useEndSession();
  const count = useAppSelector(({ outbox }) => outbox.filter(isUsersWork).length);

  return async () => {
    const mayEnd =
      count === 0 ||
      (await confirm({
        title: t("trips.signOut.title"),
        message: t("trips.signOut.message", { count }),
        confirmLabel: t("trips.signOut.confirm"),
        cancelLabel: t("trips.signOut.cancel"),
        isDestructive: true,
      }));
    if (mayEnd) await endSession();
  };
}
