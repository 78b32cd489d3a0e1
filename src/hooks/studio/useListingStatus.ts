import { useTranslation } from "react-i18next";
import { reviseListing } from "../../api/listings";
import { useConfirm } from "../../components/overlays/Dialog";
import { useAction } from "../useAction";

export function useListingStatus(experienceId: string) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { run, isBusy, failure } = useAction((status: "pending" | "archived") =>
    reviseListing(experienceId, { status }),
  );

  async function archive() {
    const isSure = await confirm({
      title: t("studio.listing.archiveQuestion"),
      message: t("studio.listing.archiveEffect"),
      confirmLabel: t("studio.listing.archiveConfirm"),
      isDestructive: true,
    });
    if (isSure) await run("archived");
  }

  return { submit: () => run("pending"), archive, isBusy, failure };
}
