import {
  type AuthCredential,
  EmailAuthProvider,
  getAuth,
  reauthenticateWithCredential,
} from "firebase/auth";
import type { ParseKeys } from "i18next";
import { deleteAccount } from "../../domain/accounts/deletion";
import { Refusal } from "../../domain/refusal";
import type { IdentityProvider, IdentityToken } from "../services/identity";
import { call } from "./call";
import { credentialFor, explainAuth } from "./signIn";

export function signsInWith(method: IdentityProvider | "password"): boolean {
  const wanted = method === "password" ? method : `${method}.com`;
  return Boolean(
    getAuth().currentUser?.providerData.some(({ providerId }) => providerId === wanted),
  );
}

export function proveByPassword(password: string): Promise<void> {
  const email = getAuth().currentUser?.email ?? "";
  return prove(EmailAuthProvider.credential(email, password), "profile.deletion.wrongPassword");
}

export function proveByToken(provider: IdentityProvider, token: IdentityToken): Promise<void> {
  return prove(credentialFor(provider, token), "profile.deletion.otherAccount");
}

async function prove(credential: AuthCredential, whenRefused: ParseKeys): Promise<void> {
  const user = getAuth().currentUser;
  if (!user) throw new Refusal("signed-out");
  await explainAuth(reauthenticateWithCredential(user, credential), {
    "auth/invalid-credential": whenRefused,
    "auth/wrong-password": whenRefused,
    "auth/user-mismatch": whenRefused,
    "auth/too-many-requests": "signIn.problems.tooMany",
  });
}

export const deleteMyAccount = () => call(deleteAccount, {});
