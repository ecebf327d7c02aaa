import {
  countStoredDocuments,
  PROFILE_KEY,
} from "@/helpers/database/documents";
import {
  loadValue,
  markRestoreFinished,
  saveValue,
} from "@/helpers/database/keyValues";
import { mergePulledDocuments } from "@/helpers/database/mergePulledDocuments";
import type { GardenDatabase } from "@/helpers/database/types";

import { fetchAllPages, pullCollection } from "./pullCollection";
import type { GardenRemote, PullCursor, RestoreProgress } from "./types";

/**
 * Children first. A plant is visible only once its space is stored, so it never
 * appears without its waterings, and a finished pull has every parent.
 */
const PULL_ORDER = ["careLogs", "growthEntries", "plants", "spaces"] as const;

/**
 * Firestore sets `updatedAt` when a request starts, not when it commits, so a
 * slow write can appear behind a cursor. This bounds how far behind.
 */
export const COMMIT_LAG_SECONDS = 15;

function rewindCursor({ updatedAt, id }: PullCursor): PullCursor {
  const seconds = updatedAt.seconds - COMMIT_LAG_SECONDS;
  return { updatedAt: { ...updatedAt, seconds }, id };
}

export async function pullGarden(
  database: GardenDatabase,
  remote: GardenRemote,
  onPageCommitted?: () => Promise<void>
): Promise<void> {
  const profile = await remote.fetchProfile();
  if (profile) {
    await database.runTransaction("sync", (transaction) =>
      mergePulledDocuments(transaction, "profile", [
        { id: PROFILE_KEY.id, fields: profile },
      ])
    );
  }
  for (const collection of PULL_ORDER) {
    const recheckKey = `recheckCursor/${collection}` as const;
    const recheckCursor = await loadValue<PullCursor>(database, recheckKey);
    await pullCollection({
      database,
      remote,
      collection,
      async savePage(transaction, { documents, endCursor }) {
        await mergePulledDocuments(transaction, collection, documents);
        await saveValue(
          transaction,
          recheckKey,
          recheckCursor ?? rewindCursor(endCursor)
        );
      },
      onPageCommitted,
    });
  }
}

/**
 * Reads the newest pulled documents once more, and with them any write that
 * committed behind a cursor. Must run `COMMIT_LAG_SECONDS` or more after the
 * last pull. Sends no request for a collection whose cursor has not moved.
 */
export async function recheckGarden(
  database: GardenDatabase,
  remote: GardenRemote
): Promise<void> {
  for (const collection of PULL_ORDER) {
    const recheckKey = `recheckCursor/${collection}` as const;
    const recheckCursor = await loadValue<PullCursor>(database, recheckKey);
    if (recheckCursor) {
      await fetchAllPages(remote, collection, recheckCursor, ({ documents }) =>
        database.runTransaction("sync", (transaction) =>
          mergePulledDocuments(transaction, collection, documents)
        )
      );
      await database.runTransaction("sync", (transaction) =>
        saveValue(transaction, recheckKey, null)
      );
    }
  }
}

/** The first pull on a phone, which also reports its progress. */
export async function restoreGarden(
  database: GardenDatabase,
  remote: GardenRemote,
  onProgress: (progress: Partial<RestoreProgress>) => void
): Promise<void> {
  const counts = await Promise.all(
    PULL_ORDER.map((collection) => remote.countDocuments(collection))
  );
  const totalRowCount = counts.reduce((sum, count) => sum + count);

  async function reportProgress(): Promise<void> {
    const rowCount = await countStoredDocuments(database, PULL_ORDER);
    onProgress({
      totalRowCount,
      restoredRowCount: Math.min(rowCount, totalRowCount),
    });
  }

  await reportProgress();
  await pullGarden(database, remote, reportProgress);
  await markRestoreFinished(database);
  onProgress({ hasRestored: true });
}
