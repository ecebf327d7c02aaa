import type { Query, QueryDocumentSnapshot } from "firebase-admin/firestore";

const PAGE_SIZE = 25;

/** `removeMatch` must delete its document, or make it stop matching `query`. */
export async function drainQuery(
  query: Query,
  removeMatch: (match: QueryDocumentSnapshot) => Promise<unknown>
): Promise<void> {
  let hasNextPage = true;
  while (hasNextPage) {
    const page = await query.limit(PAGE_SIZE).get();
    await Promise.all(page.docs.map((match) => removeMatch(match)));
    hasNextPage = page.size === PAGE_SIZE;
  }
}
