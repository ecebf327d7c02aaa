import { loadValue, saveValue } from "@/helpers/database/keyValues";
import type {
  GardenDatabase,
  PulledDocument,
  Transaction,
} from "@/helpers/database/types";

import type { PagedRemote, PullCursor } from "./types";

export const PULL_PAGE_SIZE = 500;

interface Page {
  documents: PulledDocument[];
  endCursor: PullCursor;
}

interface PullOptions<Collection extends string> {
  database: GardenDatabase;
  remote: PagedRemote<Collection>;
  collection: Collection;
  savePage(transaction: Transaction, page: Page): Promise<void>;
  onPageCommitted?(): Promise<void>;
}

/** Awaits `handlePage` for each non-empty page after `startCursor`. */
export async function fetchAllPages<Collection extends string>(
  remote: PagedRemote<Collection>,
  collection: Collection,
  startCursor: PullCursor | null,
  handlePage: (page: Page) => Promise<void>
): Promise<void> {
  let cursor = startCursor;
  let hasNextPage = true;
  while (hasNextPage) {
    const documents = await remote.fetchPage(
      collection,
      cursor,
      PULL_PAGE_SIZE
    );
    const lastDocument = documents.at(-1);
    if (lastDocument) {
      cursor = { updatedAt: lastDocument.updatedAt, id: lastDocument.id };
      await handlePage({ documents, endCursor: cursor });
    }
    hasNextPage = documents.length === PULL_PAGE_SIZE;
  }
}

/** Each page commits with its cursor, so an interrupted pull resumes. */
export async function pullCollection<Collection extends string>({
  database,
  remote,
  collection,
  savePage,
  onPageCommitted,
}: PullOptions<Collection>): Promise<void> {
  const cursorKey = `cursor/${collection}` as const;
  const cursor = await loadValue<PullCursor>(database, cursorKey);
  await fetchAllPages(remote, collection, cursor, async (page) => {
    await database.runTransaction("sync", async (transaction) => {
      await savePage(transaction, page);
      await saveValue(transaction, cursorKey, page.endCursor);
    });
    await onPageCommitted?.();
  });
}
