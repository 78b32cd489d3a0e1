import { signInWithToken } from "../../api/signIn";
import { useServices } from "../../services";
import { IDENTITY_PROVIDERS, type IdentityProvider } from "../../services/identity";
import { useAppSelector } from "../../store";
import { useAction } from "../useAction";

export function useWelcome() {
  const { tokenSources } = useServices();
  const hasExpired = useAppSelector((state) => state.session.status === "expired");
  const providerSignIn = useAction(async (provider: IdentityProvider) => {
    const token = await tokenSources[provider]?.();
    if (token) await signInWithToken(provider, token);
  });

  return {
    hasExpired,
    providerSignIn,
    providers: IDENTITY_PROVIDERS.filter((name) => tokenSources[name]),
  };
}
