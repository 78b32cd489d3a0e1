import type { CollectionReference } from "firebase-admin/firestore";

const BATCH_SIZE = 500;

/** Writes the models whose documents don't exist yet, and leaves the others as they are. */
export async function addMissing<Model>(
  collection: CollectionReference<Model>,
  models: Model[],
  idOf: (model: Model) => string,
): Promise<void> {
  const existing = new Set((await collection.select().get()).docs.map(({ id }) => id));
  const missing = models.filter((model) => !existing.has(idOf(model)));
  while (missing.length > 0) {
    const batch = collection.firestore.batch();
    for (const model of missing.splice(0, BATCH_SIZE))
      batch.set(collection.doc(idOf(model)), model);
    await batch.commit();
  }
}
