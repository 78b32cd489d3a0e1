export const IDENTITY_PROVIDERS = ["apple", "google"] as const;

export type IdentityProvider = (typeof IDENTITY_PROVIDERS)[number];

export interface IdentityToken {
  idToken: string;
  rawNonce?: string;
}

/** Asks the user to sign in with a provider. Gives null when they back out. */
export type TokenSource = () => Promise<IdentityToken | null>;

/** A provider that isn't here has no button. */
export type TokenSources = Partial<Record<IdentityProvider, TokenSource>>;
