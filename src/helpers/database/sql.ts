import type { RowSyncState, SyncedCollection } from "./types";

/**
 * The elements of a JSON array bound as one parameter. A list of any length
 * costs one statement, and so one round trip to the native module.
 */
export const JSON_LIST = "(SELECT value FROM json_each(?))";

export interface RecordRow {
  id: string;
  fields: string;
  syncState: RowSyncState;
}

/** A subquery for the worst state among the outbox rows matching `condition`. */
export function selectSyncState(condition: string): string {
  return `(
    SELECT CASE max(isRejected)
      WHEN 1 THEN 'rejected' WHEN 0 THEN 'pending' ELSE 'synced' END
    FROM outbox WHERE ${condition}
  )`;
}

/** The columns of a `RecordRow`. */
export function selectRecordColumns(table: SyncedCollection): string {
  const syncState = selectSyncState(
    `outbox.collection = '${table}' AND outbox.recordId = ${table}.id`
  );
  return `${table}.id, ${table}.fields, ${syncState} AS syncState`;
}

/** Rows are validated when they are written, so a read only parses them. */
export function parseRecordRow<GardenRecord>(
  row: RecordRow
): GardenRecord & { syncState: RowSyncState } {
  return { ...JSON.parse(row.fields), id: row.id, syncState: row.syncState };
}
