import { type DocumentFields, isTombstone } from "@gharsa/domain";

import { describeChange, type RecordScope } from "./changes";
import { JSON_LIST } from "./sql";
import type {
  DocumentKey,
  DocumentWrite,
  SqlReader,
  SyncedCollection,
  Transaction,
} from "./types";

export const PROFILE_KEY: DocumentKey = {
  collection: "profile",
  id: "profile",
};

export interface DocumentRevision extends DocumentKey {
  before: DocumentFields | undefined;
  after: DocumentFields;
}

export function isLiveDocument(
  fields: DocumentFields | undefined
): fields is DocumentFields {
  return fields !== undefined && !isTombstone(fields);
}

export function applyWrite(
  fields: DocumentFields | undefined,
  write: DocumentWrite
): DocumentFields {
  return write.kind === "update"
    ? { ...fields, ...write.fields }
    : write.fields;
}

/** Reads a string field from whichever side of `revision` is not a tombstone. */
export function getRevisionText(
  revision: DocumentRevision,
  fieldName: string
): string | null {
  const value = revision.after[fieldName] ?? revision.before?.[fieldName];
  return typeof value === "string" ? value : null;
}

export function getRevisionScope(revision: DocumentRevision): RecordScope {
  const { collection, id } = revision;
  return {
    collection,
    plantId:
      collection === "plants" ? id : getRevisionText(revision, "userPlantId"),
  };
}

/** Maps id to fields for the documents whose `column` is one of `values`. */
export async function loadDocuments(
  reader: SqlReader,
  collection: SyncedCollection,
  column: "id" | "spaceId",
  values: string[]
): Promise<Map<string, DocumentFields>> {
  if (values.length === 0) {
    return new Map();
  }
  const rows = await reader.queryRows<{ id: string; fields: string }>(
    `SELECT id, fields FROM ${collection} WHERE ${column} IN ${JSON_LIST}`,
    [JSON.stringify(values)]
  );
  return new Map(rows.map((row) => [row.id, JSON.parse(row.fields)]));
}

/** A parent that appears or is deleted shows or hides its descendants. */
async function reportDescendantChanges(
  transaction: Transaction,
  revisions: DocumentRevision[]
): Promise<void> {
  const spaceIds = revisions
    .filter(({ collection }) => collection === "spaces")
    .filter(
      ({ before, after }) => isLiveDocument(before) !== isLiveDocument(after)
    )
    .map(({ id }) => id);
  const plants = await loadDocuments(
    transaction,
    "plants",
    "spaceId",
    spaceIds
  );
  const hasDeletedPlant = revisions.some(
    ({ collection, after }) => collection === "plants" && isTombstone(after)
  );
  transaction.reportChange({
    plantIds: [...plants.keys()],
    hasCareLogChanged: hasDeletedPlant || plants.size > 0,
  });
}

/** Stores `revisions` in order, with one statement per collection. */
export async function saveRevisions(
  transaction: Transaction,
  revisions: DocumentRevision[]
): Promise<void> {
  const collections = new Set(revisions.map(({ collection }) => collection));
  for (const collection of collections) {
    const rows = revisions
      .filter((revision) => revision.collection === collection)
      .map(({ id, after }) => ({ id, fields: after }));
    await transaction.runStatement(
      `INSERT OR REPLACE INTO ${collection} (id, fields)
       SELECT value ->> 'id', value -> 'fields' FROM json_each(?) ORDER BY key`,
      [JSON.stringify(rows)]
    );
  }
  transaction.reportChange(describeChange(revisions.map(getRevisionScope)));
  await reportDescendantChanges(transaction, revisions);
}

/** The number of rows in `collections`, tombstones included. */
export async function countStoredDocuments(
  reader: SqlReader,
  collections: readonly SyncedCollection[]
): Promise<number> {
  const counts = collections.map((table) => `(SELECT count(*) FROM ${table})`);
  const [row] = await reader.queryRows<{ rowCount: number }>(
    `SELECT ${counts.join(" + ")} AS rowCount`
  );
  return row?.rowCount ?? 0;
}
