import DataLoader from "dataloader";
import type { Firestore, Timestamp } from "firebase-admin/firestore";
import { fromStored, toStored } from "../../../domain/stored";

/** Documents in memory, by table and id. */
export type Tables<State> = { [Table in keyof State]: Record<string, object> };

/** The path of each table's documents. */
export type TableLocations<State> = { [Table in keyof State]: (id: string) => string };

export type Read<State extends Tables<State>> = <Table extends keyof State>(
  table: Table,
  id: string,
) => Promise<State[Table][string] | undefined>;

/**
 * Reads documents as they all stood at one instant, taking no locks. `save` then writes what
 * differs in one batch, which fails whole if anyone has changed one of those documents since.
 */
export async function readWorkingSet<State extends Tables<State>, Loaded>(
  db: Firestore,
  locations: TableLocations<State>,
  load: (read: Read<State>) => Promise<Loaded>,
) {
  const tables = Object.keys(locations) as (keyof State)[];
  const state = Object.fromEntries(tables.map((table) => [table, {}])) as State;
  const versions = new Map<string, Timestamp | undefined>();

  const loaded = await db.runTransaction(
    (snapshot) => {
      const documents = new DataLoader(async (paths: readonly string[]) => {
        const found = await snapshot.getAll(...paths.map((path) => db.doc(path)));
        found.forEach(({ ref, updateTime }) => versions.set(ref.path, updateTime));
        return found.map((document) => fromStored<object | undefined>(document.data()));
      });
      return load(async (table, id) => {
        const model = await documents.load(db.doc(locations[table](id)).path);
        if (model) Object.assign(state[table], { [id]: model });
        return model as State[typeof table][string] | undefined;
      });
    },
    { readOnly: true },
  );

  async function save(next: State): Promise<void> {
    const edits = tables
      .flatMap((table) =>
        Object.entries(changedEntries(state[table], next[table])).map(([id, model]) => ({
          ref: db.doc(locations[table](id)),
          fields: toStored(changedEntries(state[table][id] ?? {}, model as object)),
        })),
      )
      // Two transitions in one group can cancel out, and Firestore rejects an empty update.
      .filter(({ fields }) => Object.keys(fields).length > 0);
    if (edits.length === 0) return;
    const batch = db.batch();
    for (const { ref, fields } of edits) {
      const lastUpdateTime = versions.get(ref.path);
      if (lastUpdateTime) batch.update(ref, fields, { lastUpdateTime });
      else batch.create(ref, fields);
    }
    await batch.commit();
  }

  return { state, loaded, save };
}

function changedEntries(before: object, after: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(after).filter(([key, value]) => Reflect.get(before, key) !== value),
  );
}
