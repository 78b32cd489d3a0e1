import * as contracts from "../../../domain/accounts/account";
import { users } from "../platform/collections";
import { endpoint } from "../platform/endpoint";

export const openAccount = endpoint(
  contracts.openAccount,
  {},
  async ({ db, now }, { caller, input }) => {
    const account = users(db).doc(caller.id);
    await db.runTransaction(async (transaction) => {
      if ((await transaction.get(account)).exists) return;
      transaction.create(account, {
        id: caller.id,
        email: caller.email,
        displayName: input.displayName ?? contracts.UNNAMED_TRAVELLER,
        role: "traveller",
        createdAt: now(),
      });
    });
  },
);

export const readClock = endpoint(contracts.readClock, {}, async ({ now }) => ({ now: now() }));
