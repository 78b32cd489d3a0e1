import type { Instant } from "./time";

// Code handles instants as numbers, which Redux can persist and pure rules can compare. Firestore
// stores them as Timestamps. A field's name says whether it is an instant.
const INSTANT_FIELD = /(At|Until|Deadline|^validFrom|^validTo)$/;

type Fields = Record<string, unknown>;

function isPlainObject(value: unknown): value is Fields {
  if (typeof value !== "object" || value === null) return false;
  const prototype: unknown = Object.getPrototypeOf(value);
  return prototype === null || Object.getPrototypeOf(prototype) === null;
}

function isTimestamp(value: unknown): value is { toMillis(): Instant } {
  return typeof value === "object" && value !== null && "toMillis" in value;
}

function mapLeaves(
  value: unknown,
  map: (leaf: unknown, field: string) => unknown,
  field = "",
): unknown {
  if (Array.isArray(value)) return value.map((item) => mapLeaves(item, map, field));
  if (!isPlainObject(value)) return map(value, field);
  return Object.fromEntries(
    Object.entries(value).map(([name, item]) => [name, mapLeaves(item, map, name)]),
  );
}

/** Prepares fields for either Firestore SDK, both of which store a Date as a Timestamp. */
export function toStored(fields: object): Fields {
  return mapLeaves(fields, (leaf, field) =>
    typeof leaf === "number" && INSTANT_FIELD.test(field) ? new Date(leaf) : leaf,
  ) as Fields;
}

export function fromStored<Model>(fields: object | undefined): Model {
  return mapLeaves(fields, (leaf) =>
    isTimestamp(leaf) ? Math.floor(leaf.toMillis()) : leaf,
  ) as Model;
}
