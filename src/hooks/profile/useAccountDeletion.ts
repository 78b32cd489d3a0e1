import { useTranslation } from "react-i18next";
import { z } from "zod";
import {
  deleteMyAccount,
  proveByPassword,
  proveByToken,
  signsInWith,
} from "../../api/accountDeletion";
import { useConfirm } from "../../components/overlays/Dialog";
import { useToast } from "../../components/overlays/Toast";
import { useServices } from "../../services";
import { IDENTITY_PROVIDERS } from "../../services/identity";
import { useEndSession } from "../account/useEndSession";
import { useAction } from "../useAction";
import { useActionForm } from "../useActionForm";

export function useAccountDeletion() {
  const { t } = useTranslation();
  const { tokenSources } = useServices();
  const confirm = useConfirm();
  const toast = useToast();
  const endSession = useEndSession();
  const provider = signsInWith("password") ? undefined : IDENTITY_PROVIDERS.find(signsInWith);

  const erase = useAction(async () => {
    await deleteMyAccount();
    await endSession();
    toast(t("profile.deletion.done"));
  });

  const password = provider ? z.string() : z.string().min(1, t("signIn.passwordMissing"));
  const proof = useActionForm(z.object({ password }), { password: "" }, async (typed) => {
    const isSure = await confirm({
      title: t("profile.deletion.question"),
      message: t("profile.deletion.forGood"),
      confirmLabel: t("profile.deletion.confirm"),
      cancelLabel: t("profile.deletion.keep"),
      isDestructive: true,
    });
    if (!isSure) return;
    if (provider) {
      const token = await tokenSources[provider]?.();
      if (!token) return;
      await proveByToken(provider, token);
    } else await proveByPassword(typed.password);
    await erase.run();
  });

  // The sign-in may be gone by now, so a retry doesn't ask for it unless the server does.
  const isUnfinished = erase.failure && erase.failure.reason !== "recent-sign-in-needed";
  return {
    provider,
    usesApple: signsInWith("apple"),
    control: proof.control,
    submit: isUnfinished ? erase.run : proof.submit,
    isBusy: proof.isBusy || erase.isBusy,
    failure: proof.failure ?? erase.failure,
  };
}
