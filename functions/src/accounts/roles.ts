import * as contracts from "../../../domain/accounts/hosting";
import { Refusal } from "../../../domain/refusal";
import type { Backend } from "../platform/backend";
import { experiences, hostProfiles, users } from "../platform/collections";
import { endpoint } from "../platform/endpoint";
import { ensureAccount } from "./ensureAccount";

export const becomeHost = endpoint(contracts.becomeHost, {}, async (backend, { caller }) => {
  const { db, auth } = backend;
  const { id: userId, displayName: name } = await ensureAccount(backend, caller);

  const role = await db.runTransaction(async (transaction) => {
    const account = await transaction.get(users(db).doc(userId));
    if (account.data()?.role === "curator") return "curator";
    const profile = await transaction.get(hostProfiles(db).doc(userId));
    if (!profile.exists) {
      transaction.create(profile.ref, { userId, name, bio: "", avatarUrl: "", verified: false });
    }
    transaction.update(account.ref, { role: "host" });
    return "host";
  });
  await auth.setCustomUserClaims(userId, { role });
});

/** For the operator's script only: no callable leads here. */
export async function setCurator(
  backend: Pick<Backend, "db" | "auth" | "now">,
  email: string,
  isCurator: boolean,
): Promise<void> {
  const { db, auth } = backend;
  const [login] = (await auth.getUsers([{ email }])).users;
  if (!login) throw new Refusal("not-found", `Nobody has signed up as ${email}.`);
  const account = await ensureAccount(backend, { id: login.uid, email }, login.displayName);

  if (!isCurator && account.role !== "curator") {
    throw new Refusal("conflict", `${email} isn't a curator.`);
  }
  const listings = await experiences(db).where("hostId", "==", account.id).limit(1).get();
  if (isCurator && !listings.empty) {
    throw new Refusal("conflict", `${email} has listings, and would be reviewing their own.`);
  }
  const role = isCurator ? "curator" : "traveller";
  await users(db).doc(account.id).update({ role });
  await auth.setCustomUserClaims(account.id, { role });
}
