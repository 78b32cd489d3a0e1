import { FieldValue } from "firebase-admin/firestore";
import * as contracts from "../../../domain/accounts/deletion";
import { Refusal } from "../../../domain/refusal";
import type { Backend } from "../platform/backend";
import { deletionMarker } from "../platform/collections";
import { endpoint } from "../platform/endpoint";
import { logError } from "../platform/log";
import { erasePerson } from "./erasePerson";

// The marker closes the account to rules and callables. It names the person only while there is
// something left to erase, which lets the server finish without them.

export const deleteAccount = endpoint(
  contracts.deleteAccount,
  { admitsDeleted: true, timeoutSeconds: 300 },
  async (backend, { caller }) => {
    const marker = deletionMarker(backend.db, caller.id);
    const isRecent = backend.now() - caller.signedInAt <= contracts.RECENT_SIGN_IN;
    if (!isRecent && !(await marker.get()).exists) throw new Refusal("recent-sign-in-needed");

    await marker.set({ deletedAt: new Date(backend.now()), erasing: caller.id });
    if (!(await tryToFinish(backend, caller.id))) {
      throw new Refusal(
        "unavailable",
        "Your account is closed, but we couldn't remove all its data yet. Try again, or leave it to us: we keep trying until it's gone.",
      );
    }
  },
);

/** Picks up the deletions that a failure cut short. */
export async function finishDeletions(backend: Backend): Promise<void> {
  const unfinished = await backend.db.collection("deletedAccounts").orderBy("erasing").get();
  for (const marker of unfinished.docs) await tryToFinish(backend, marker.get("erasing"));
}

async function tryToFinish(backend: Backend, userId: string): Promise<boolean> {
  const marker = deletionMarker(backend.db, userId);
  try {
    await erasePerson(backend, userId);
    await marker.update({ erasing: FieldValue.delete() });
    return true;
  } catch (error) {
    logError(`Account deletion failed for marker ${marker.path}`, error);
    return false;
  }
}
