import { updateQueue } from "./changes";
import type { DocumentKey, StoredPhoto, Transaction } from "./types";

// A queued photo is `pending` until the server has answered, then `rejected`
// or `uploaded`. It is `obsolete` once only its file remains to be deleted.

export interface PhotoColumns {
  url: string | null;
  fileName: string | null;
  state: "pending" | "rejected" | "uploaded" | null;
}

/** Joins the queued photo, if any, of each row of `table`. */
export function joinQueuedPhoto(table: string): string {
  return `LEFT JOIN photos ON photos.recordId = ${table}.id AND photos.state != 'obsolete'`;
}

export function parsePhotoColumns({
  url,
  fileName,
  state,
}: PhotoColumns): StoredPhoto | null {
  if (fileName !== null) {
    const syncState = state === "rejected" ? "rejected" : "pending";
    return { source: "local", fileName, syncState };
  }
  return url === null ? null : { source: "remote", url };
}

/** Makes `fileName` the only queued photo of the document; null leaves none. */
export async function replaceQueuedPhoto(
  transaction: Transaction,
  { collection, id }: DocumentKey,
  fileName: string | null
): Promise<void> {
  await updateQueue(
    transaction,
    `UPDATE photos SET state = 'obsolete'
     WHERE recordId = ? AND state != 'obsolete' AND fileName IS NOT ?`,
    [id, fileName]
  );
  if (fileName !== null) {
    await updateQueue(
      transaction,
      `INSERT OR IGNORE INTO photos (fileName, collection, recordId, plantId)
       VALUES (?, ?, ?, (SELECT plantId FROM growthEntries WHERE id = ?))`,
      [fileName, collection, id, id]
    );
  }
}

/** Marks as obsolete each photo whose document has synced or is deleted. */
export function releasePhotos(transaction: Transaction): Promise<void> {
  return updateQueue(
    transaction,
    `UPDATE photos SET state = 'obsolete'
     WHERE (state = 'uploaded' AND NOT EXISTS (
       SELECT 1 FROM outbox
       WHERE outbox.collection = photos.collection AND outbox.recordId = photos.recordId
     )) OR (state != 'obsolete' AND collection = 'growthEntries' AND NOT EXISTS (
       SELECT 1 FROM growthEntries JOIN plants ON plants.id = growthEntries.plantId
       WHERE growthEntries.id = photos.recordId AND NOT plants.isDeleted
     ))`
  );
}
