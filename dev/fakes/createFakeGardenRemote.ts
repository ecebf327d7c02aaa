import type { DocumentWrite, SyncedCollection } from "@/helpers/database";
import {
  applyWrite,
  isLiveDocument,
  PROFILE_KEY,
} from "@/helpers/database/documents";
import { BackendError } from "@/helpers/errors/BackendError";
import type { GardenRemote } from "@/helpers/sync";
import { isTombstone } from "@gharsa/domain";

import {
  createFakeDocumentStore,
  type FakeDocumentStore,
} from "./createFakeDocumentStore";

type WritePredicate = (write: DocumentWrite) => boolean;

export type FakeGardenRemote = GardenRemote &
  FakeDocumentStore<SyncedCollection> & {
    /** Denies each batch that has a matching write, until called with null. */
    denyWrites(predicate: WritePredicate | null): void;
  };

/** One user's garden in memory. It validates no field and runs no trigger. */
export function createFakeGardenRemote(): FakeGardenRemote {
  const store = createFakeDocumentStore<SyncedCollection>();
  let isDenied: WritePredicate | null = null;

  function isAllowed({ collection, id, kind }: DocumentWrite): boolean {
    const stored = store.getDocument(collection, id);
    switch (kind) {
      case "create":
        return stored === undefined;
      case "update":
        return collection === "profile" || isLiveDocument(stored);
      case "delete":
        return !isTombstone(stored);
    }
  }

  return {
    ...store,
    denyWrites(predicate) {
      isDenied = predicate;
    },
    async commitWrites(writes) {
      if (writes.some((write) => !isAllowed(write) || isDenied?.(write))) {
        throw new BackendError({ code: "forbidden" });
      }
      for (const write of writes) {
        const stored = store.getDocument(write.collection, write.id);
        store.setDocument(
          write.collection,
          write.id,
          applyWrite(stored, write)
        );
      }
    },
    fetchProfile: async () =>
      store.getDocument("profile", PROFILE_KEY.id) ?? null,
    countDocuments: async (collection) =>
      store.listDocuments(collection).length,
  };
}
