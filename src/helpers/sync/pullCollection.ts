import { loadValue, saveValue } from "@/helpers/database/keyValues";
import type {
  GardenDatabase,
  PulledDocument,
  Transaction,
} from "@/helpers/database/types";

import type { PagedRemote, PullCursor } from "./types";

export const PULL_PAGE_SIZE = 500;

interface PullOptions<Collection extends string> {
  database: GardenDatabase;
  remote: PagedRemote<Collection>;
  collection: Collection;
  savePage(
    transaction: Transaction,
    documents: PulledDocument[]
  ): Promise<void>;
  onPageCommitted?(): Promise<void>;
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
  let hasNextPage = true;
  while (hasNextPage) {
    const cursor = await loadValue<PullCursor>(database, cursorKey);
    const documents = await remote.fetchPage(
      collection,
      cursor,
      PULL_PAGE_SIZE
    );
    const lastDocument = documents.at(-1);
    if (!lastDocument) {
      return;
    }
    const { updatedAt, id } = lastDocument;
    await database.runTransaction("sync", async (transaction) => {
      await savePage(transaction, documents);
      await saveValue(transaction, cursorKey, { updatedAt, id });
    });
    await onPageCommitted?.();
    hasNextPage = documents.length === PULL_PAGE_SIZE;
  }
}
