import { FirebaseError } from "firebase/app";
import {
  type AuthCredential,
  createUserWithEmailAndPassword,
  getAuth,
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
  updateProfile,
} from "firebase/auth";
import type { ParseKeys } from "i18next";
import { Refusal } from "../../domain/refusal";
import { i18n } from "../i18n";
import type { IdentityProvider, IdentityToken } from "../services/identity";

const PROBLEMS: Record<string, ParseKeys> = {
  // One message for both, so that nobody learns which emails have accounts.
  "auth/invalid-credential": "signIn.problems.wrongPassword",
  "auth/wrong-password": "signIn.problems.wrongPassword",
  "auth/user-not-found": "signIn.problems.wrongPassword",
  "auth/invalid-email": "signIn.emailProblem",
  "auth/email-already-in-use": "signIn.problems.emailTaken",
  "auth/account-exists-with-different-credential": "signIn.problems.otherMethod",
  "auth/weak-password": "signIn.problems.weakPassword",
  "auth/password-does-not-meet-requirements": "signIn.problems.weakPassword",
  "auth/missing-or-invalid-nonce": "signIn.problems.providerRefused",
  "auth/user-disabled": "signIn.problems.disabled",
  "auth/too-many-requests": "signIn.problems.tooMany",
};

/** Rethrows Firebase Auth's refusals in the app's own words. */
export async function explainAuth<Result>(
  attempt: Promise<Result>,
  problems = PROBLEMS,
): Promise<Result> {
  try {
    return await attempt;
  } catch (error) {
    const problem = error instanceof FirebaseError && problems[error.code];
    throw problem ? new Refusal("invalid-input", i18n.t(problem)) : error;
  }
}

export function watchSignIn(onChange: (userId: string | null) => void): () => void {
  return onAuthStateChanged(getAuth(), (user) => onChange(user?.uid ?? null));
}

export async function signInWithEmail(email: string, password: string): Promise<void> {
  await explainAuth(signInWithEmailAndPassword(getAuth(), email, password));
}

export async function signUpWithEmail(
  displayName: string,
  email: string,
  password: string,
): Promise<void> {
  const { user } = await explainAuth(createUserWithEmailAndPassword(getAuth(), email, password));
  await updateProfile(user, { displayName });
}

export function credentialFor(provider: IdentityProvider, token: IdentityToken): AuthCredential {
  return provider === "apple"
    ? new OAuthProvider("apple.com").credential(token)
    : GoogleAuthProvider.credential(token.idToken);
}

export async function signInWithToken(
  provider: IdentityProvider,
  token: IdentityToken,
): Promise<void> {
  await explainAuth(signInWithCredential(getAuth(), credentialFor(provider, token)), {
    ...PROBLEMS,
    "auth/invalid-credential": "signIn.problems.providerRefused",
  });
}

export function mailResetLink(email: string): Promise<void> {
  return explainAuth(sendPasswordResetEmail(getAuth(), email));
}

export function endSignIn(): Promise<void> {
  return signOut(getAuth());
}
