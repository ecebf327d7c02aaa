import {
  countStoredDocuments,
  PROFILE_KEY,
} from "@/helpers/database/documents";
import { markRestoreFinished } from "@/helpers/database/keyValues";
import { mergePulledDocuments } from "@/helpers/database/mergePulledDocuments";
import type { GardenDatabase } from "@/helpers/database/types";

import { pullCollection } from "./pullCollection";
import type { GardenRemote, RestoreProgress } from "./types";

/**
 * Children first. A plant is visible only once its space is stored, so it never
 * appears without its waterings, and a finished pull has every parent.
 */
const PULL_ORDER = ["careLogs", "growthEntries", "plants", "spaces"] as const;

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
    await pullCollection({
      database,
      remote,
      collection,
      savePage: (transaction, documents) =>
        mergePulledDocuments(transaction, collection, documents),
      onPageCommitted,
    });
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
