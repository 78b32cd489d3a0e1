import path from "node:path";
import ts from "typescript";
import { possibleValues } from "./possibleValues";

const FIRESTORE_SDK = /node_modules\/@(firebase|google-cloud)\/firestore\//;

const last = (segments) => segments.at(-1).split("/").at(-1);
const over = (collection, queryScope) => ({ collection, queryScope, filters: [], orders: [] });

// A constraint is a function from one query to a narrower one.
const UNCHANGED = () => (query) => query;
const CONSTRAINTS = {
  where: (field, operator) => (query) => ({
    ...query,
    filters: [...query.filters, { field, operator }],
  }),
  orderBy:
    (field, direction = "asc") =>
    (query) => ({ ...query, orders: [...query.orders, { field, direction }] }),
  limitToLast: () => (query) => ({ ...query, reversed: true }),
  ...Object.fromEntries(
    "limit offset select startAt startAfter endAt endBefore withConverter count"
      .split(" ")
      .map((name) => [name, UNCHANGED]),
  ),
};

/** Every query that `files` build with either Firestore SDK, and the places that can't be read. */
export function findQueries(program: ts.Program, files: string[]) {
  const checker = program.getTypeChecker();
  const calls = files.flatMap((file) => callsIn(program.getSourceFile(file)));

  function sdkName(call) {
    if (!ts.isCallExpression(call)) return undefined;
    const declaration = checker.getResolvedSignature(call)?.declaration;
    const inSdk = declaration && FIRESTORE_SDK.test(declaration.getSourceFile().fileName);
    return inSdk ? declaration.name?.getText() : undefined;
  }

  const receiverOf = (call) =>
    ts.isPropertyAccessExpression(call.expression) ? call.expression.expression : undefined;

  /** For a call into the SDK: the expressions that matter, and how their values combine. */
  function sdkMeaning(call) {
    const name = sdkName(call);
    const args = [...call.arguments];
    if (name === "documentId") return [[], () => "__name__"];
    if (name === "collection")
      return [args.slice(-1), (...names) => over(last(names), "COLLECTION")];
    if (name === "collectionGroup") return [args.slice(-1), (id) => over(id, "COLLECTION_GROUP")];
    if (name === "query") {
      return [args, (base, ...constraints) => constraints.reduce((query, add) => add(query), base)];
    }
    if (!Object.hasOwn(CONSTRAINTS, name)) return undefined;
    const named = name === "where" || name === "orderBy" ? args.slice(0, 2) : [];
    const receiver = receiverOf(call);
    if (!receiver) return [named, CONSTRAINTS[name]];
    return [[receiver, ...named], (query, ...values) => CONSTRAINTS[name](...values)(query)];
  }

  function endsAQuery(call) {
    const name = sdkName(call);
    const narrows = (method) => ["where", "orderBy", "limitToLast", "aggregate"].includes(method);
    if (name !== "query" && !(narrows(name) && receiverOf(call))) return false;
    for (let link = call; ts.isPropertyAccessExpression(link.parent); link = link.parent.parent) {
      if (narrows(sdkName(link.parent.parent))) return false;
    }
    return true;
  }

  const valuesOf = possibleValues(checker, calls, sdkMeaning);
  const queries = [];
  const unreadable = [];
  for (const call of calls.filter(endsAQuery)) {
    try {
      queries.push(...valuesOf(call).map((query) => ({ ...query, place: placeOf(call) })));
    } catch (error) {
      unreadable.push(`${placeOf(call)}: ${error.message}`);
    }
  }
  return { queries, unreadable };
}

function callsIn(node, found = []) {
  if (ts.isCallExpression(node)) found.push(node);
  node.forEachChild((child) => void callsIn(child, found));
  return found;
}

function placeOf(node) {
  const file = node.getSourceFile();
  const { line } = file.getLineAndCharacterOfPosition(node.getStart());
  return `${path.relative(".", file.fileName)}:${line + 1}`;
}
