import type { IdentityProvider, TokenSource, TokenSources } from "../../src/services/identity";

/** The Auth emulator takes a token's claims as plain JSON, unsigned. */
function signInAs(provider: IdentityProvider, name: string): TokenSource {
  const claims = {
    sub: `${provider}-sample`,
    email: `${provider}@oddjaunt.test`,
    email_verified: true,
    name,
  };
  return async () => ({ idToken: JSON.stringify(claims) });
}

export const tokenSources: TokenSources = {
  apple: signInAs("apple", "Avery Apple"),
  google: signInAs("google", "Gale Google"),
};
