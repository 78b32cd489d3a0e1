import { createContext, useContext } from "react";
import type { Account } from "../../../domain/accounts/account";

/** An account that has been through the first run. */
export type SettledAccount = Required<Account>;

export const AccountContext = createContext<SettledAccount | null>(null);

export function isSettled(account: Account | null | undefined): account is SettledAccount {
  return (
    account?.homeCity !== undefined &&
    account.homeLat !== undefined &&
    account.homeLon !== undefined
  );
}

/** The signed-in user, for every screen behind the first run. */
export function useAccount(): SettledAccount {
  const account = useContext(AccountContext);
  if (!account) throw new Error("This screen needs a signed-in account.");
  return account;
}
