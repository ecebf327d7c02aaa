import type { PagedRemote, RemoteDocument } from "@/helpers/sync";
import type { DocumentFields } from "@gharsa/domain";

export interface FakeDocumentStore<
  Collection extends string,
> extends PagedRemote<Collection> {
  getDocument(collection: Collection, id: string): DocumentFields | undefined;
  /** Writes as the server does, without rules. */
  setDocument(collection: Collection, id: string, fields: DocumentFields): void;
  /** In the order in which they were last written. */
  listDocuments(collection: Collection): RemoteDocument[];
}

/** In-memory collections whose clock advances one second per write. */
export function createFakeDocumentStore<
  Collection extends string,
>(): FakeDocumentStore<Collection> {
  const collections = new Map<Collection, Map<string, RemoteDocument>>();
  let seconds = 0;

  function listDocuments(collection: Collection): RemoteDocument[] {
    return [...(collections.get(collection)?.values() ?? [])].sort(
      (first, second) => first.updatedAt.seconds - second.updatedAt.seconds
    );
  }

  return {
    listDocuments,
    getDocument: (collection, id) =>
      collections.get(collection)?.get(id)?.fields,
    setDocument(collection, id, fields) {
      seconds += 1;
      const documents = collections.get(collection) ?? new Map();
      documents.set(id, { id, fields, updatedAt: { seconds, nanoseconds: 0 } });
      collections.set(collection, documents);
    },
    async fetchPage(collection, cursor, pageSize) {
      const cursorSeconds = cursor?.updatedAt.seconds ?? 0;
      return listDocuments(collection)
        .filter(({ updatedAt }) => updatedAt.seconds > cursorSeconds)
        .slice(0, pageSize);
    },
  };
}
