import type { Query, QueryDocumentSnapshot } from "firebase-admin/firestore";

const PAGE_SIZE = 250;

/** Walks every result of a query without holding them all in memory. */
export async function* pagesOf<Model>(
  query: Query<Model>,
): AsyncGenerator<QueryDocumentSnapshot<Model>[]> {
  let page = await query.limit(PAGE_SIZE).get();
  yield page.docs;
  while (page.size === PAGE_SIZE) {
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
    yield page.docs;
  }
}
