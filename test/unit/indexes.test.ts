import path from "node:path";
import ts from "typescript";
import declared from "../../firestore.indexes.json";
import { findQueries } from "./indexes/findQueries";
import { indexesFor } from "./indexes/indexesFor";

// The emulator answers any query, so a missing index would first show in production.

const ROOT = path.resolve(__dirname, "../..");
const SAMPLES = path.join(__dirname, "indexes/sampleQueries.ts");

const { config } = ts.readConfigFile(path.join(ROOT, "tsconfig.json"), ts.sys.readFile);
const { fileNames, options } = ts.parseJsonConfigFileContent(
  { ...config, include: ["src/api", "functions/src", "functions/scripts"] },
  ts.sys,
  ROOT,
);
const program = ts.createProgram([...fileNames, SAMPLES], options);

describe("firestore.indexes.json", () => {
  const { queries, unreadable } = findQueries(program, fileNames);

  it("is checked against every query in the source", () => {
    expect(unreadable).toEqual([]);
    expect(queries).not.toEqual([]);
  });

  it("has an index for every query", () => {
    const missing = queries.flatMap((query) =>
      indexesFor(query, declared).missing.map((index) => `${query.place} ${JSON.stringify(index)}`),
    );
    if (missing.length > 0) throw new Error(`Add these:\n${[...new Set(missing)].join("\n")}`);
  });

  it("has no index that no query uses", () => {
    const used = queries.flatMap((query) => indexesFor(query, declared).used);
    expect(declared.indexes.filter((index) => !used.includes(index))).toEqual([]);
  });
});

describe("the index check", () => {
  const { queries, unreadable } = findQueries(program, [SAMPLES]);
  const up = (fieldPath) => ({ fieldPath, order: "ASCENDING" });
  const down = (fieldPath) => ({ fieldPath, order: "DESCENDING" });
  const on = (collectionGroup, ...fields) => ({
    collectionGroup,
    queryScope: "COLLECTION",
    fields,
  });
  const missingFrom = (file) => queries.flatMap((query) => indexesFor(query, file).missing);

  const seats = on("boats", up("port"), up("seats"));
  const tags = on("boats", { fieldPath: "tags", arrayConfig: "CONTAINS" }, down("builtAt"));
  const crew = on("trips", up("crew"), down("day"));
  const owner = {
    collectionGroup: "oars",
    fieldPath: "owner",
    indexes: [{ order: "ASCENDING", queryScope: "COLLECTION_GROUP" }],
  };

  it("asks for exactly the indexes that the sample queries need", () => {
    expect(missingFrom({ indexes: [] })).toEqual([tags, seats, owner, crew]);
    expect(missingFrom({ indexes: [seats, tags, crew], fieldOverrides: [owner] })).toEqual([]);
  });

  it("notices a filter on a field that is exempt from indexing", () => {
    const exempt = { collectionGroup: "boats", fieldPath: "colour", indexes: [] };
    const missing = missingFrom({ indexes: [seats, tags, crew], fieldOverrides: [owner, exempt] });
    expect(missing).toMatchObject([{ collectionGroup: "boats", fieldPath: "colour" }]);
  });

  it("reports a query that it can't read", () => {
    expect(unreadable).toEqual([expect.stringMatching(/sampleQueries.ts:\d+.*fieldFromOutside/)]);
  });
});
