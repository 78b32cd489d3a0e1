import type { Account } from "../../domain/accounts/account";
import type { Backend } from "../../functions/src/platform/backend";
import { users } from "../../functions/src/platform/collections";

/** An account that can sign in: its Auth user, role claim and document. */
export async function createLogin(
  { auth, db }: Pick<Backend, "auth" | "db">,
  account: Account,
  password: string,
): Promise<void> {
  const { id, email, displayName, role } = account;
  await auth.createUser({ uid: id, email, displayName, password, emailVerified: true });
  await auth.setCustomUserClaims(id, { role });
  await users(db).doc(id).set(account);
}
