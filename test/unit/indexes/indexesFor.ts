import { isDeepStrictEqual } from "node:util";

// The rules are those of https://firebase.google.com/docs/firestore/query-data/index-overview

const EQUALITY = ["==", "in"];
const MEMBERSHIP = ["array-contains", "array-contains-any"];

/** The fields that a query matches exactly, then the ones that it scans in order. */
function indexFields({ filters, orders, reversed = false }) {
  const fieldsWhere = (test) => [
    ...new Set(filters.filter(({ operator }) => test(operator)).map(({ field }) => field)),
  ];
  const isUnordered = (field) => !orders.some((order) => order.field === field);

  // Firestore also sorts by each range filter's field, and last by the id.
  const direction = orders.at(-1)?.direction ?? "asc";
  const ranges = fieldsWhere((operator) => ![...EQUALITY, ...MEMBERSHIP].includes(operator))
    .filter(isUnordered)
    .sort()
    .map((field) => ({ field, direction }));
  const scanned = [...orders, ...ranges]
    .filter(
      (order, index, all) =>
        order.field !== "__name__" || order.direction !== (all[index - 1]?.direction ?? "asc"),
    )
    .map(({ field, direction }) => ({
      fieldPath: field,
      order: (direction === "desc") === reversed ? "ASCENDING" : "DESCENDING",
    }));

  const matched = [
    ...fieldsWhere((operator) => EQUALITY.includes(operator))
      .filter((field) => isUnordered(field) && field !== "__name__")
      .map((fieldPath) => ({ fieldPath, order: "ASCENDING" })),
    ...fieldsWhere((operator) => MEMBERSHIP.includes(operator)).map((fieldPath) => ({
      fieldPath,
      arrayConfig: "CONTAINS",
    })),
  ];
  return { matched, scanned };
}

/**
 * Says which of the composite indexes in `declared` (the content of firestore.indexes.json) a
 * query uses, and which indexes it lacks.
 */
export function indexesFor(query, declared) {
  const { collection: collectionGroup, queryScope } = query;
  const { matched, scanned } = indexFields(query);
  const fields = [...matched, ...scanned];

  if (scanned.length === 0 || fields.length === 1) {
    const missing = fields
      .map(({ fieldPath, ...mode }) => ({
        collectionGroup,
        fieldPath,
        indexes: [{ ...mode, queryScope }],
      }))
      .filter((needed) => !hasSingleFieldIndex(needed, declared));
    return { used: [], missing };
  }

  // Indexes that end in the same order can be merged, if together they cover the matched fields.
  const headOf = (index) => index.fields.slice(0, -scanned.length);
  const holds = (list) => (field) => list.some((other) => isDeepStrictEqual(field, other));
  const used = declared.indexes.filter(
    (index) =>
      index.collectionGroup === collectionGroup &&
      index.queryScope === queryScope &&
      isDeepStrictEqual(index.fields.slice(-scanned.length), scanned) &&
      headOf(index).every(holds(matched)),
  );
  if (used.length > 0 && matched.every(holds(used.flatMap(headOf)))) return { used, missing: [] };
  return { used: [], missing: [{ collectionGroup, queryScope, fields }] };
}

/** Each field is indexed within its own collection, unless an override says otherwise. */
function hasSingleFieldIndex({ collectionGroup, fieldPath, indexes: [needed] }, declared) {
  const overrideOf = (path) =>
    declared.fieldOverrides?.find(
      (entry) => entry.collectionGroup === collectionGroup && entry.fieldPath === path,
    );
  const override = overrideOf(fieldPath) ?? overrideOf(fieldPath.split(".")[0]) ?? overrideOf("*");
  if (!override) return needed.queryScope === "COLLECTION";
  return override.indexes.some((index) =>
    isDeepStrictEqual({ queryScope: "COLLECTION", ...index }, needed),
  );
}
