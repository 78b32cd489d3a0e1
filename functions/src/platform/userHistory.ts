import { randomUUID } from "node:crypto";
import type { Backend } from "./backend";
import { collectionOf, deletionMarker } from "./collections";

/** Adds a record under a user, unless the account was deleted while the call was under way. */
export async function addToHistory<Model>(
  { db, now }: Backend,
  userId: string,
  list: "moodSessions" | "imports",
  fields: Omit<Model, "id" | "userId" | "createdAt">,
): Promise<void> {
  const id = randomUUID();
  await db.runTransaction(async (transaction) => {
    if ((await transaction.get(deletionMarker(db, userId))).exists) return;
    const record = collectionOf(db, `users/${userId}/${list}`).doc(id);
    transaction.create(record, { ...fields, id, userId, createdAt: now() });
  });
}
