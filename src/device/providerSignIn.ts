import { AuthRequest } from "expo-auth-session";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { createURL } from "expo-linking";
import { maybeCompleteAuthSession, openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";
import { SIGN_IN_RETURN_PATH, WEB_STATE_PREFIX } from "../../domain/accounts/signInReturn";
import { Refusal } from "../../domain/refusal";
import { i18n } from "../i18n";
import {
  IDENTITY_PROVIDERS,
  type IdentityProvider,
  type IdentityToken,
  type TokenSources,
} from "../services/identity";

const ENDPOINTS = {
  apple: {
    authorizationEndpoint: "https://appleid.apple.com/auth/authorize",
    responseType: "code id_token",
    scopes: ["email"],
  },
  google: {
    authorizationEndpoint: "https://accounts.google.com/o/oauth2/v2/auth",
    responseType: "id_token",
    scopes: ["openid", "email", "profile"],
  },
};

/**
 * Both providers insist on an HTTPS return address, so they post their reply to the `signInReturn`
 * function, which hands it on to the app.
 */
export function providerTokenSources(
  clientIds: Record<IdentityProvider, string | undefined>,
  returnUrl: string,
): TokenSources {
  // In a browser the reply loads the app again in a popup; this passes it to the opener.
  maybeCompleteAuthSession();
  return Object.fromEntries(
    IDENTITY_PROVIDERS.flatMap((provider) => {
      const clientId = clientIds[provider];
      return clientId ? [[provider, () => requestToken(provider, clientId, returnUrl)]] : [];
    }),
  );
}

async function requestToken(
  provider: IdentityProvider,
  clientId: string,
  redirectUri: string,
): Promise<IdentityToken | null> {
  const { authorizationEndpoint, ...options } = ENDPOINTS[provider];
  // The provider signs the nonce's hash into the token, and Firebase checks it against the raw one.
  const rawNonce = randomUUID();
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
  const request = new AuthRequest({
    ...options,
    clientId,
    redirectUri,
    usePKCE: false,
    state: (Platform.OS === "web" ? WEB_STATE_PREFIX : "") + randomUUID(),
    extraParams: { nonce, response_mode: "form_post" },
  });

  const page = await request.makeAuthUrlAsync({ authorizationEndpoint });
  const session = await openAuthSessionAsync(page, createURL(SIGN_IN_RETURN_PATH));
  if (session.type !== "success") return null;

  const reply = request.parseReturnUrl(session.url);
  if (reply.type !== "success" || !reply.params.id_token) {
    throw new Refusal("forbidden", i18n.t("signIn.problems.providerRefused"));
  }
  return { idToken: reply.params.id_token, rawNonce };
}
