import { updateQueue } from "./changes";
import { applyMutations } from "./commitMutations";
import { createPhotoUrlMutation } from "./planWrites";
import { JSON_LIST } from "./sql";
import type { DocumentKey, GardenDatabase, PhotoRefusalCode } from "./types";

/** The file name of the oldest pending photo outside `excludedFileNames`. */
export async function loadNextPendingPhoto(
  database: GardenDatabase,
  excludedFileNames: string[]
): Promise<string | null> {
  const [row] = await database.queryRows<{ fileName: string }>(
    `SELECT fileName FROM photos
     WHERE state = 'pending' AND fileName NOT IN ${JSON_LIST} ORDER BY rowid LIMIT 1`,
    [JSON.stringify(excludedFileNames)]
  );
  return row?.fileName ?? null;
}

/**
 * Writes `url` to the photo's document. Returns false if the photo was
 * replaced or deleted during its upload.
 */
export function attachUploadedPhoto(
  database: GardenDatabase,
  fileName: string,
  url: string
): Promise<boolean> {
  return database.runTransaction("local", async (transaction) => {
    const [key] = await transaction.queryRows<DocumentKey>(
      `UPDATE photos SET state = 'uploaded' WHERE fileName = ? AND state = 'pending'
       RETURNING collection, recordId AS id`,
      [fileName]
    );
    if (key) {
      await applyMutations(transaction, [createPhotoUrlMutation(key, url)]);
    }
    return key !== undefined;
  });
}

export function rejectPhoto(
  database: GardenDatabase,
  fileName: string,
  refusalCode: PhotoRefusalCode
): Promise<void> {
  return database.runTransaction("sync", (transaction) =>
    updateQueue(
      transaction,
      `UPDATE photos SET state = 'rejected', refusalCode = ?
       WHERE fileName = ? AND state = 'pending'`,
      [refusalCode, fileName]
    )
  );
}

export async function loadObsoletePhotos(
  database: GardenDatabase
): Promise<string[]> {
  const rows = await database.queryRows<{ fileName: string }>(
    "SELECT fileName FROM photos WHERE state = 'obsolete'"
  );
  return rows.map((row) => row.fileName);
}

export function removeObsoletePhoto(
  database: GardenDatabase,
  fileName: string
): Promise<void> {
  return database.runTransaction("sync", (transaction) =>
    transaction.runStatement("DELETE FROM photos WHERE fileName = ?", [
      fileName,
    ])
  );
}
