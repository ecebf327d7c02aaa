import type { CareType } from "@gharsa/domain";

import { updateQueue } from "./changes";
import { getPhotoTargetKey } from "./planWrites";
import type {
  DocumentKey,
  GardenDatabase,
  OutboxCounts,
  OutboxItem,
  PhotoRefusalCode,
  PhotoTarget,
} from "./types";

/** One row per unsynced record, however many entries it has, and per photo. */
const OUTBOX_ITEMS = `(
  SELECT collection, recordId AS id, plantId, max(isRejected) AS isRejected,
    max(sequence) AS sequence,
    CASE WHEN max(kind = 'delete') THEN 'delete'
      WHEN max(kind = 'create') THEN 'create' ELSE 'update' END AS kind,
    NULL AS fileName, NULL AS refusalCode
  FROM outbox GROUP BY collection, recordId
  UNION ALL
  SELECT collection, recordId, plantId, state = 'rejected', NULL, 'upload',
    fileName, refusalCode
  FROM photos WHERE state IN ('pending', 'rejected')
)`;

interface OutboxItemRow extends DocumentKey {
  kind: OutboxItem["kind"];
  isRejected: number;
  plantId: string | null;
  spaceName: string | null;
  careType: CareType | null;
  /** Read only where `kind` is "upload". */
  fileName: string;
  refusalCode: PhotoRefusalCode | null;
}

function parseItemRow(row: OutboxItemRow): OutboxItem {
  const { collection, id, kind, plantId } = row;
  const state = row.isRejected ? "rejected" : "pending";
  if (kind === "upload") {
    return {
      key: `photo/${row.fileName}`,
      collection: "photo",
      kind,
      state,
      plantId,
      target:
        collection === "profile"
          ? { type: "avatar" }
          : { type: "growthEntry", id },
      fileName: row.fileName,
      refusalCode: row.refusalCode,
    };
  }
  return {
    key: `${collection}/${id}`,
    collection,
    kind,
    state,
    plantId,
    spaceName: row.spaceName,
    careType: row.careType,
  };
}

export async function loadOutboxCounts(
  database: GardenDatabase
): Promise<OutboxCounts> {
  const [counts] = await database.queryRows<OutboxCounts>(
    `SELECT total(NOT isRejected) AS pendingCount, total(isRejected) AS rejectedCount
     FROM ${OUTBOX_ITEMS}`
  );
  return counts ?? { pendingCount: 0, rejectedCount: 0 };
}

/** Rejected items first; within a state, photos and then the oldest records. */
export async function loadOutboxItems(
  database: GardenDatabase,
  limit: number
): Promise<OutboxItem[]> {
  const rows = await database.queryRows<OutboxItemRow>(
    `SELECT items.*, outbox.spaceName, outbox.careType
     FROM ${OUTBOX_ITEMS} AS items LEFT JOIN outbox USING (sequence)
     ORDER BY items.isRejected DESC, sequence LIMIT ?`,
    [limit]
  );
  return rows.map(parseItemRow);
}

/** Makes every rejected record and photo pending, which starts a sync. */
export function retryRejectedItems(database: GardenDatabase): Promise<void> {
  return database.runTransaction("local", async (transaction) => {
    await updateQueue(
      transaction,
      "UPDATE outbox SET isRejected = 0 WHERE isRejected"
    );
    await updateQueue(
      transaction,
      "UPDATE photos SET state = 'pending', refusalCode = NULL WHERE state = 'rejected'"
    );
  });
}

/** Unlike `setPhoto` with null, keeps the photo that `target` had before. */
export function discardRejectedPhoto(
  database: GardenDatabase,
  target: PhotoTarget
): Promise<void> {
  return database.runTransaction("local", (transaction) =>
    updateQueue(
      transaction,
      "UPDATE photos SET state = 'obsolete' WHERE recordId = ? AND state = 'rejected'",
      [getPhotoTargetKey(target).id]
    )
  );
}
