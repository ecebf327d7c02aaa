import { applyWrite, loadDocuments, saveRevisions } from "./documents";
import { appendToOutbox, type LocalRevision } from "./outbox";
import { releasePhotos, replaceQueuedPhoto } from "./photos";
import { type DocumentCache, getMutationKey, planWrites } from "./planWrites";
import type {
  GardenDatabase,
  GardenMutation,
  SyncedCollection,
  Transaction,
} from "./types";

async function loadAffectedDocuments(
  transaction: Transaction,
  mutations: GardenMutation[]
): Promise<DocumentCache> {
  const keys = mutations.map(getMutationKey);
  const getIds = (collection: SyncedCollection): string[] =>
    keys.filter((key) => key.collection === collection).map(({ id }) => id);
  const loadByIds = (
    collection: SyncedCollection
  ): Promise<DocumentCache[SyncedCollection]> =>
    loadDocuments(transaction, collection, "id", getIds(collection));

  return {
    profile: await loadByIds("profile"),
    spaces: await loadByIds("spaces"),
    plants: new Map([
      ...(await loadByIds("plants")),
      ...(await loadDocuments(
        transaction,
        "plants",
        "spaceId",
        getIds("spaces")
      )),
    ]),
    careLogs: await loadByIds("careLogs"),
    growthEntries: await loadByIds("growthEntries"),
  };
}

/** Applies `mutations` in memory, in order, and stores the result in bulk. */
export async function applyMutations(
  transaction: Transaction,
  mutations: GardenMutation[]
): Promise<void> {
  const cache = await loadAffectedDocuments(transaction, mutations);
  const revisions: LocalRevision[] = [];
  for (const mutation of mutations) {
    for (const write of planWrites(mutation, cache)) {
      const before = cache[write.collection].get(write.id);
      const after = applyWrite(before, write);
      cache[write.collection].set(write.id, after);
      revisions.push({ ...write, before, after });
    }
  }
  await saveRevisions(transaction, revisions);
  await appendToOutbox(transaction, revisions);

  for (const mutation of mutations) {
    if (mutation.kind === "setPhoto") {
      await replaceQueuedPhoto(
        transaction,
        getMutationKey(mutation),
        mutation.fileName
      );
    }
  }
  await releasePhotos(transaction);
}

/** Commits every row with its outbox entry, or rejects and commits nothing. */
export function commitMutations(
  database: GardenDatabase,
  mutations: GardenMutation[]
): Promise<void> {
  return database.runTransaction("local", (transaction) =>
    applyMutations(transaction, mutations)
  );
}
