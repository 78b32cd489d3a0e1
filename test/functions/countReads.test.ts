import { countReads } from "../bench/support/reads";
import { openBackend } from "../support/backend";

const { db, close } = openBackend();
const boats = db.collection("boats");

beforeAll(() => Promise.all(["a", "b", "c"].map((id) => boats.doc(id).set({ id }))));
afterAll(close);

it.each([
  ["one document", 1, () => boats.doc("a").get()],
  ["two documents, one missing", 2, () => db.getAll(boats.doc("a"), boats.doc("z"))],
  ["a query", 3, () => boats.get()],
  ["an empty query", 1, () => boats.where("id", "==", "z").get()],
  ["a count", 1, () => boats.count().get()],
  ["a query in a transaction", 3, () => db.runTransaction((t) => t.get(boats))],
  ["a document in a transaction", 1, () => db.runTransaction((t) => t.get(boats.doc("a")))],
])("the benchmarks count %s as %i read(s)", async (_name, reads, work) => {
  expect(await countReads(work)).toBe(reads);
});
