import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { startHosting } from "../../api/hosts";
import { useConfirm } from "../../components/overlays/Dialog";
import { useAction } from "../useAction";

export function useBecomeHost() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  return useAction(async () => {
    const isSure = await confirm({
      title: t("profile.hosting.question"),
      message: t("profile.hosting.terms"),
      confirmLabel: t("profile.hosting.confirm"),
    });
    if (!isSure) return;
    await startHosting();
    navigation.navigate("Studio");
  });
}
