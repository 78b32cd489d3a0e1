import * as contracts from "../../../domain/accounts/account";
import { ensureAccount } from "../accounts/ensureAccount";
import { endpoint } from "../platform/endpoint";

export const openAccount = endpoint(
  contracts.openAccount,
  {},
  async (backend, { caller, input }) => {
    await ensureAccount(backend, caller, input.displayName);
  },
);

export const readClock = endpoint(contracts.readClock, {}, async ({ now }) => ({ now: now() }));
