import isEqual from "fast-deep-equal";

import { applyWrite } from "@/helpers/database/documents";
import {
  acknowledgeEntries,
  claimPendingEntries,
  loadLastSequence,
  type OutboxEntry,
  rejectRecord,
} from "@/helpers/database/outbox";
import type { DocumentWrite, GardenDatabase } from "@/helpers/database/types";
import { hasErrorCode } from "@/helpers/errors/hasErrorCode";

import type { GardenRemote } from "./types";

/** Small enough for a slow connection to send within the request timeout. */
const PUSH_BATCH_SIZE = 200;

/** The one write that stands for a record's entries in a batch. */
interface MergedWrite {
  write: DocumentWrite;
  sequences: number[];
}

function mergeEntries(entries: OutboxEntry[]): MergedWrite[] {
  const writesByPath = new Map<string, MergedWrite>();
  for (const { sequence, ...write } of entries) {
    const path = `${write.collection}/${write.id}`;
    const earlier = writesByPath.get(path);
    const sequences = [...(earlier?.sequences ?? []), sequence];
    if (earlier && write.kind === "update") {
      const fields = applyWrite(earlier.write.fields, write);
      writesByPath.set(path, {
        write: { ...earlier.write, fields },
        sequences,
      });
    } else {
      // A tombstone keeps its own position in the order. Sent any earlier, its
      // cascade would delete the plants that were moved out before it.
      writesByPath.delete(path);
      writesByPath.set(path, { write, sequences });
    }
  }
  return [...writesByPath.values()];
}

/** Returns false if the server denied `batch`. Throws a transient error. */
async function sendBatch(
  database: GardenDatabase,
  remote: GardenRemote,
  batch: MergedWrite[]
): Promise<boolean> {
  try {
    await remote.commitWrites(batch.map(({ write }) => write));
  } catch (error) {
    if (hasErrorCode(error, "forbidden")) {
      return false;
    }
    throw error;
  }
  await acknowledgeEntries(
    database,
    batch.flatMap(({ sequences }) => sequences)
  );
  return true;
}

async function sendSingly(
  database: GardenDatabase,
  remote: GardenRemote,
  batch: MergedWrite[]
): Promise<void> {
  const lastSequence = await loadLastSequence(database);
  for (const mergedWrite of batch) {
    if (!(await sendBatch(database, remote, [mergedWrite]))) {
      await rejectRecord(database, mergedWrite.write, lastSequence);
    }
  }
}

/**
 * Sends the pending entries in order. A denial does not name its write, so
 * `pullChanges` first drops the entries that the server has superseded; if the
 * batch is still the same, its writes are sent singly.
 */
export async function pushOutbox(
  database: GardenDatabase,
  remote: GardenRemote,
  pullChanges: () => Promise<void>
): Promise<void> {
  let deniedEntries: OutboxEntry[] = [];
  let entries = await claimPendingEntries(database, PUSH_BATCH_SIZE);
  while (entries.length > 0) {
    const batch = mergeEntries(entries);
    if (isEqual(entries, deniedEntries)) {
      await sendSingly(database, remote, batch);
    } else if (!(await sendBatch(database, remote, batch))) {
      deniedEntries = entries;
      await pullChanges();
    }
    entries = await claimPendingEntries(database, PUSH_BATCH_SIZE);
  }
}
