import isEqual from "fast-deep-equal";

import { type DocumentFields, isTombstone } from "@gharsa/domain";

import { applyWrite, loadDocuments, saveRevisions } from "./documents";
import { getDocumentSchema } from "./documentSchemas";
import { loadRecordEntries, type OutboxEntry, removeEntries } from "./outbox";
import type { PulledDocument, SyncedCollection, Transaction } from "./types";

/** Leaves out a document that fails its schema, so the cursor can pass it. */
function parseDocuments(
  collection: SyncedCollection,
  documents: PulledDocument[]
): Map<string, DocumentFields> {
  const fieldsById = new Map<string, DocumentFields>();
  for (const { id, fields } of documents) {
    const result = getDocumentSchema(collection, fields).safeParse(fields);
    if (result.success) {
      fieldsById.set(id, result.data);
    }
  }
  return fieldsById;
}

function isEntrySuperseded(
  entry: OutboxEntry,
  serverFields: DocumentFields | undefined
): boolean {
  if (isTombstone(serverFields)) {
    return true;
  }
  if (entry.collection === "careLogs" && entry.kind !== "delete") {
    // Of two care logs with one id, the greater `at` wins.
    return Number(entry.fields.at) <= Number(serverFields?.at);
  }
  return entry.kind === "create";
}

/**
 * Stores `documents` with the pending local edits on top, and drops the outbox
 * entries that they supersede.
 */
export async function mergePulledDocuments(
  transaction: Transaction,
  collection: SyncedCollection,
  documents: PulledDocument[]
): Promise<void> {
  const pulled = parseDocuments(collection, documents);
  const ids = [...pulled.keys()];
  const merged = new Map(pulled);
  const supersededSequences: number[] = [];

  for (const entry of await loadRecordEntries(transaction, collection, ids)) {
    if (isEntrySuperseded(entry, pulled.get(entry.id))) {
      supersededSequences.push(entry.sequence);
      continue;
    }
    merged.set(entry.id, applyWrite(merged.get(entry.id), entry));
    if (entry.kind === "create") {
      // The rules deny a create of a document that exists.
      await transaction.runStatement(
        "UPDATE outbox SET kind = 'update' WHERE sequence = ?",
        [entry.sequence]
      );
    }
  }

  const stored = await loadDocuments(transaction, collection, "id", ids);
  const revisions = [...merged]
    .map(([id, after]) => ({ collection, id, before: stored.get(id), after }))
    .filter(({ before, after }) => !isEqual(before, after));
  await saveRevisions(transaction, revisions);
  await removeEntries(transaction, supersededSequences);
}
