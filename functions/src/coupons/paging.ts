import type { CollectionReference, Query } from "firebase-admin/firestore";
import type { Page } from "../../../domain/couponConsole/contracts";
import { Refusal } from "../../../domain/refusal";

export const SCREENFUL = 20;

/** Reads one document more than it gives, to know whether another page follows. */
export async function firstPage<Model>(query: Query<Model>, size: number): Promise<Page<Model>> {
  const { docs } = await query.limit(size + 1).get();
  return {
    items: docs.slice(0, size).map((document) => document.data()),
    next: docs.length > size ? docs[size - 1]?.id : undefined,
  };
}

/** The rest of a query, from just past the document that ended the page before. */
export async function resume<Model extends { createdAt: number }>(
  query: Query<Model>,
  collection: CollectionReference<Model>,
  after: string | undefined,
): Promise<Query<Model>> {
  if (!after) return query;
  const last = await collection.doc(after).get();
  if (last.data()?.createdAt) return query.startAfter(last);
  throw new Refusal("invalid-input", "No page ends there.", { field: "after" });
}
