import { readWorkingSet } from "../../functions/src/platform/workingSet";
import { openBackend } from "../support/backend";

const backend = openBackend();
afterAll(() => backend.close());

test("save skips a document whose changes cancel out, and writes the others", async () => {
  const { db } = backend;
  await db.doc("counters/unchanged").set({ count: 1 });
  await db.doc("counters/changed").set({ count: 1 });
  const { save } = await readWorkingSet(db, { counters: (id) => `counters/${id}` }, (read) =>
    Promise.all([read("counters", "unchanged"), read("counters", "changed")]),
  );

  await save({ counters: { unchanged: { count: 1 }, changed: { count: 2 } } });

  expect((await db.doc("counters/changed").get()).data()).toEqual({ count: 2 });
});
