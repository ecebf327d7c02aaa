import type { SqlValue } from "@/services/types";

import { reportOutboxChange, updateQueue } from "./changes";
import {
  type DocumentRevision,
  getRevisionScope,
  getRevisionText,
} from "./documents";
import { releasePhotos } from "./photos";
import { JSON_LIST } from "./sql";
import type {
  DocumentKey,
  DocumentWrite,
  GardenDatabase,
  SqlReader,
  SyncedCollection,
  Transaction,
} from "./types";

export type LocalRevision = DocumentWrite & DocumentRevision;

export interface OutboxEntry extends DocumentWrite {
  sequence: number;
}

async function queryEntries(
  reader: SqlReader,
  clauses: string,
  params: SqlValue[]
): Promise<OutboxEntry[]> {
  const rows = await reader.queryRows<
    Omit<OutboxEntry, "fields"> & { fields: string }
  >(
    `SELECT sequence, collection, recordId AS id, kind, fields FROM outbox ${clauses}`,
    params
  );
  return rows.map((row) => ({ ...row, fields: JSON.parse(row.fields) }));
}

/** The pending and rejected entries of the given records, oldest first. */
export function loadRecordEntries(
  reader: SqlReader,
  collection: SyncedCollection,
  recordIds: string[]
): Promise<OutboxEntry[]> {
  return queryEntries(
    reader,
    `WHERE collection = ? AND recordId IN ${JSON_LIST} ORDER BY sequence`,
    [collection, JSON.stringify(recordIds)]
  );
}

/**
 * A log that never left the phone needs no tombstone. Once its create has been
 * sent the server may have it, whether or not a response arrived.
 */
async function cancelUnsentCareLogs(
  transaction: Transaction,
  revisions: LocalRevision[]
): Promise<void> {
  const deletedLogIds = revisions
    .filter(
      ({ collection, kind }) => collection === "careLogs" && kind === "delete"
    )
    .map(({ id }) => id);
  if (deletedLogIds.length > 0) {
    await transaction.runStatement(
      `DELETE FROM outbox WHERE collection = 'careLogs' AND recordId IN (
         SELECT recordId FROM outbox
         WHERE collection = 'careLogs' AND recordId IN ${JSON_LIST}
           AND kind = 'create' AND NOT wasSent
       )`,
      [JSON.stringify(deletedLogIds)]
    );
  }
}

export async function appendToOutbox(
  transaction: Transaction,
  revisions: LocalRevision[]
): Promise<void> {
  const rows = revisions.map((revision) => ({
    ...getRevisionScope(revision),
    id: revision.id,
    kind: revision.kind,
    fields: revision.fields,
    spaceName:
      revision.collection === "spaces"
        ? getRevisionText(revision, "name")
        : null,
    careType:
      revision.collection === "careLogs"
        ? getRevisionText(revision, "type")
        : null,
  }));
  await transaction.runStatement(
    `INSERT INTO outbox (collection, recordId, kind, fields, plantId, spaceName, careType)
     SELECT value ->> 'collection', value ->> 'id', value ->> 'kind', value -> 'fields',
       value ->> 'plantId', value ->> 'spaceName', value ->> 'careType'
     FROM json_each(?) ORDER BY key`,
    [JSON.stringify(rows)]
  );
  // A record's entries are sent together, so a new one retries its rejected ones.
  await transaction.runStatement(
    `UPDATE outbox SET isRejected = 0 WHERE isRejected AND (collection, recordId) IN (
       SELECT collection, recordId FROM outbox ORDER BY sequence DESC LIMIT ?
     )`,
    [rows.length]
  );
  await cancelUnsentCareLogs(transaction, revisions);
  reportOutboxChange(transaction, rows);
}

/** Returns the oldest `limit` pending entries, durably marked as sent. */
export function claimPendingEntries(
  database: GardenDatabase,
  limit: number
): Promise<OutboxEntry[]> {
  const clauses = "WHERE NOT isRejected ORDER BY sequence LIMIT ?";
  return database.runTransaction("sync", async (transaction) => {
    await transaction.runStatement(
      `UPDATE outbox SET wasSent = 1
       WHERE sequence IN (SELECT sequence FROM outbox ${clauses})`,
      [limit]
    );
    return queryEntries(transaction, clauses, [limit]);
  });
}

export async function removeEntries(
  transaction: Transaction,
  sequences: number[]
): Promise<void> {
  await updateQueue(
    transaction,
    `DELETE FROM outbox WHERE sequence IN ${JSON_LIST}`,
    [JSON.stringify(sequences)]
  );
  await releasePhotos(transaction);
}

export function acknowledgeEntries(
  database: GardenDatabase,
  sequences: number[]
): Promise<void> {
  return database.runTransaction("sync", (transaction) =>
    removeEntries(transaction, sequences)
  );
}

export async function loadLastSequence(reader: SqlReader): Promise<number> {
  const [row] = await reader.queryRows<{ sequence: number | null }>(
    "SELECT max(sequence) AS sequence FROM outbox"
  );
  return row?.sequence ?? 0;
}

/**
 * Rejects every entry of the record, also those beyond the sent batch. A record
 * that was edited after `lastSequence` stays pending as a whole.
 */
export function rejectRecord(
  database: GardenDatabase,
  { collection, id }: DocumentKey,
  lastSequence: number
): Promise<void> {
  const isRecordEntry = "collection = ? AND recordId = ?";
  return database.runTransaction("sync", (transaction) =>
    updateQueue(
      transaction,
      `UPDATE outbox SET isRejected = 1 WHERE ${isRecordEntry}
       AND (SELECT max(sequence) FROM outbox WHERE ${isRecordEntry}) <= ?`,
      [collection, id, collection, id, lastSequence]
    )
  );
}
