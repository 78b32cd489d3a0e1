export async function readField({ db }, documentPath, field) {
  return (await db.doc(documentPath).get()).get(field);
}

export async function findDocuments({ db }, collection, field, value) {
  const { docs } = await db.collection(collection).where(field, "==", value).get();
  return docs.map((document) => document.data());
}
