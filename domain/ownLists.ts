/** The collections under users/{id} that their owner edits, with or without a connection. */
export type OwnList = "wishlist" | "itineraries" | "itineraryItems" | "readMarkers";

type Fields = { id: string } & Record<string, unknown>;

/** One change to one document. An update names only the fields that change. */
export type OwnWrite = { list: OwnList } & (
  { set: Fields } | { update: Fields } | { remove: string }
);

/** A list as it will be once the server has taken `writes`. New documents come first. */
export function withWrites<Model extends { id: string }>(
  list: OwnList,
  documents: Model[],
  writes: OwnWrite[],
): Model[] {
  return writes
    .filter((write) => write.list === list)
    .reduce((current, write) => {
      if ("remove" in write) return current.filter(({ id }) => id !== write.remove);
      if ("set" in write)
        return [write.set as Model, ...current.filter(({ id }) => id !== write.set.id)];
      return current.map((each) =>
        each.id === write.update.id ? { ...each, ...write.update } : each,
      );
    }, documents);
}
