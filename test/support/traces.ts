async function documentsUnder(parent) {
  const collections = await parent.listCollections();
  const references = (await Promise.all(collections.map((each) => each.listDocuments()))).flat();
  return [references, await Promise.all(references.map(documentsUnder))].flat(2);
}

/** The path of every document, at any depth, that holds the person's id, name or email. */
export async function tracesOf({ db }, { id, displayName, email }) {
  const documents = await db.getAll(...(await documentsUnder(db)));
  return documents
    .filter((document) => {
      const text = document.ref.path + JSON.stringify(document.data());
      return [id, displayName, email].some((trace) => text.includes(trace));
    })
    .map(({ ref }) => ref.path);
}
