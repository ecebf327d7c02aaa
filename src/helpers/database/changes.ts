import type { SqlValue } from "@/services/types";

import type { GardenChange, SyncedCollection, Transaction } from "./types";

/** Identifies the reads that a record appears in. */
export interface RecordScope {
  collection: SyncedCollection;
  plantId: string | null;
}

export function describeChange(scopes: RecordScope[]): Partial<GardenChange> {
  const collections = new Set(scopes.map((scope) => scope.collection));
  return {
    hasProfileChanged: collections.has("profile"),
    hasSpaceChanged: collections.has("spaces"),
    hasCareLogChanged: collections.has("careLogs"),
    plantIds: scopes.flatMap((scope) => scope.plantId ?? []),
  };
}

/** Reports that the sync state of the records in `scopes` has changed. */
export function reportOutboxChange(
  transaction: Transaction,
  scopes: RecordScope[]
): void {
  transaction.reportChange({
    ...describeChange(scopes),
    hasOutboxChanged: scopes.length > 0,
  });
}

/** Runs `statement` on `outbox` or `photos` and reports the rows it affects. */
export async function updateQueue(
  transaction: Transaction,
  statement: string,
  params?: SqlValue[]
): Promise<void> {
  const scopes = await transaction.queryRows<RecordScope>(
    `${statement} RETURNING collection, plantId`,
    params
  );
  reportOutboxChange(transaction, scopes);
}

/** Returns null if no element of `changes` reports anything. */
export function mergeChanges(
  changes: Partial<GardenChange>[]
): GardenChange | null {
  const flags = {
    hasProfileChanged: changes.some((change) => change.hasProfileChanged),
    hasSpaceChanged: changes.some((change) => change.hasSpaceChanged),
    hasCareLogChanged: changes.some((change) => change.hasCareLogChanged),
    hasOutboxChanged: changes.some((change) => change.hasOutboxChanged),
  };
  const plantIds = new Set(changes.flatMap((change) => change.plantIds ?? []));
  const hasChanged = plantIds.size > 0 || Object.values(flags).includes(true);
  return hasChanged ? { ...flags, plantIds: [...plantIds] } : null;
}
