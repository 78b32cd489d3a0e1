import { type Account, UNNAMED_TRAVELLER } from "../../../domain/accounts/account";
import type { Backend } from "../platform/backend";
import { users } from "../platform/collections";

/** The account of someone who has signed in, opened as a traveller's if it is missing. */
export function ensureAccount(
  { db, now }: Pick<Backend, "db" | "now">,
  { id, email }: Pick<Account, "id" | "email">,
  displayName = UNNAMED_TRAVELLER,
): Promise<Account> {
  const stored = users(db).doc(id);
  return db.runTransaction(async (transaction) => {
    const existing = (await transaction.get(stored)).data();
    if (existing) return existing;
    const account: Account = { id, email, displayName, role: "traveller", createdAt: now() };
    transaction.create(stored, account);
    return account;
  });
}
