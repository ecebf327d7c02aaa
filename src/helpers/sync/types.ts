import type {
  CatalogCollection,
  DocumentWrite,
  GardenCollection,
  PulledDocument,
} from "@/helpers/database/types";
import type { Unsubscribe } from "@/services/types";
import type { DocumentFields } from "@gharsa/domain";

/** A position in a collection ordered by `(updatedAt, id)`. */
export interface PullCursor {
  /** By the server's clock, at its full precision. */
  updatedAt: { seconds: number; nanoseconds: number };
  id: string;
}

export type RemoteDocument = PulledDocument & PullCursor;

export interface PagedRemote<Collection extends string> {
  /** Up to `pageSize` documents after `cursor`, ordered by `(updatedAt, id)`. */
  fetchPage(
    collection: Collection,
    cursor: PullCursor | null,
    pageSize: number
  ): Promise<RemoteDocument[]>;
}

export type CatalogRemote = PagedRemote<CatalogCollection>;

/** One user's documents on the server. Rejects only with a `BackendError`. */
export interface GardenRemote extends PagedRemote<GardenCollection> {
  /** Atomic. Rejects with `forbidden` if the server denies any of `writes`. */
  commitWrites(writes: DocumentWrite[]): Promise<void>;
  fetchProfile(): Promise<DocumentFields | null>;
  /** Tombstones included. */
  countDocuments(collection: GardenCollection): Promise<number>;
}

export interface RestoreProgress {
  /**
   * Whether a full pull has ever finished on this phone. A new worker reports
   * false until it has read the database: take the first value from
   * `loadRestoreState`, and never go back from true.
   */
  hasRestored: boolean;
  restoredRowCount: number;
  /** Null until the server has counted the rows to restore. */
  totalRowCount: number | null;
}

export interface SyncStatus extends RestoreProgress {
  /** Describes the rows, not the photos. Offline is "idle". */
  phase: "idle" | "syncing" | "failed";
}

export interface SyncWorker {
  /**
   * Pushes, then pulls. Resolves when a sync that started after this call has
   * ended, and never rejects. Starts the photo uploads without awaiting them.
   */
  requestSync(): Promise<void>;
  /** The worker starts offline. Going online syncs. */
  setOnline(isOnline: boolean): void;
  /** Calls `listener` with the current status, and then at every change. */
  subscribe(listener: (status: SyncStatus) => void): Unsubscribe;
  /** Abandons requests in flight. Afterwards the database can be closed. */
  stop(): Promise<void>;
}
