import type { SqlValue, Unsubscribe } from "@/services/types";
import type {
  CalendarDate,
  CallableErrorDetails,
  CareLog,
  CareType,
  Coordinates,
  DeletionReason,
  DocumentFields,
  GrowthEntry,
  Space,
  UserPlant,
  UserProfile,
  WeatherSnapshot,
} from "@gharsa/domain";

/** The record type of each synced collection under `users/{uid}`. */
export interface GardenRecords {
  spaces: Space;
  plants: UserPlant;
  careLogs: CareLog;
  growthEntries: GrowthEntry;
}

export type GardenCollection = keyof GardenRecords;

type CreateMutation = {
  [Collection in GardenCollection]: {
    kind: "create";
    collection: Collection;
    record: GardenRecords[Collection];
  };
}[GardenCollection];

/** A care log is immutable: an edit deletes it and creates another. */
type EditableCollection = Exclude<GardenCollection, "careLogs">;

type UpdateMutation = {
  [Collection in EditableCollection]: {
    kind: "update";
    collection: Collection;
    id: string;
    /** A field that equals the stored value is not sent. */
    fields: Partial<Omit<GardenRecords[Collection], "id">>;
  };
}[EditableCollection];

/** Also deletes the record's descendants. */
interface DeleteMutation {
  kind: "delete";
  collection: GardenCollection;
  id: string;
  reason: Exclude<DeletionReason, "parentDeleted">;
}

interface ProfileMutation {
  kind: "updateProfile";
  fields: Partial<UserProfile>;
}

export type PhotoTarget =
  { type: "growthEntry"; id: string } | { type: "avatar" };

/** Queues a `PhotoFileStore` file for upload; null removes the photo. */
interface PhotoMutation {
  kind: "setPhoto";
  target: PhotoTarget;
  fileName: string | null;
}

export type GardenMutation =
  | CreateMutation
  | UpdateMutation
  | DeleteMutation
  | ProfileMutation
  | PhotoMutation;

export type RowSyncState = "synced" | "pending" | "rejected";

/** A photo is local until its upload and its row have both synced. */
export type StoredPhoto =
  | { source: "remote"; url: string }
  | { source: "local"; fileName: string; syncState: "pending" | "rejected" };

export interface StoredSpace extends Space {
  syncState: RowSyncState;
}

/** A plant, and what lists need from its history. */
export interface PlantSummary extends UserPlant {
  /** From the water log with the greatest `at`. */
  lastWatering: { at: number; date: CalendarDate } | null;
  latestPhoto: StoredPhoto | null;
  /** The worst state among the plant, its care logs and its growth entries. */
  syncState: RowSyncState;
}

export interface StoredCareLog extends CareLog {
  syncState: RowSyncState;
}

export interface StoredGrowthEntry extends GrowthEntry {
  photo: StoredPhoto | null;
  syncState: RowSyncState;
}

/** A field is absent until it has been set on some phone. */
export interface StoredProfile extends Partial<UserProfile> {
  avatar: StoredPhoto | null;
}

export interface HarvestTotals {
  grams: number;
  pieces: number;
}

/** What one committed transaction changed, whether a local write or a sync. */
export interface GardenChange {
  hasProfileChanged: boolean;
  hasSpaceChanged: boolean;
  hasCareLogChanged: boolean;
  hasOutboxChanged: boolean;
  /** Plants that were written or deleted, or whose history or sync state was. */
  plantIds: string[];
}

/** Counts of unsynced records and photos. */
export interface OutboxCounts {
  pendingCount: number;
  rejectedCount: number;
}

/** The profile is synced as a collection of one document. */
export type SyncedCollection = GardenCollection | "profile";

export type CatalogCollection = "catalogPlants" | "dailyTips";

export interface DocumentKey {
  collection: SyncedCollection;
  id: string;
}

/** A document as the server returned it, not yet validated. */
export interface PulledDocument {
  id: string;
  fields: DocumentFields;
}

export interface DocumentWrite extends DocumentKey {
  kind: "create" | "update" | "delete";
  /** By `kind`: every field, the changed fields, or the tombstone. */
  fields: DocumentFields;
}

export type PhotoRefusalCode = Extract<
  CallableErrorDetails["code"],
  `media${string}`
>;

interface OutboxItemBase {
  /** Unique among the items. */
  key: string;
  state: "pending" | "rejected";
  /** The plant may have been deleted since. */
  plantId: string | null;
}

interface OutboxRecordItem extends OutboxItemBase {
  collection: SyncedCollection;
  kind: DocumentWrite["kind"];
  spaceName: string | null;
  careType: CareType | null;
}

interface OutboxPhotoItem extends OutboxItemBase {
  collection: "photo";
  kind: "upload";
  target: PhotoTarget;
  fileName: string;
  refusalCode: PhotoRefusalCode | null;
}

export type OutboxItem = OutboxRecordItem | OutboxPhotoItem;

export interface StoredWeather extends Coordinates {
  requestedAt: number;
  snapshots: WeatherSnapshot[];
}

/** A `local` transaction queues work for the sync; a `sync` one records it. */
type TransactionOrigin = "local" | "sync";

export type GardenChangeListener = (
  change: GardenChange,
  origin: TransactionOrigin
) => void;

export interface SqlReader {
  queryRows<Row>(source: string, params?: SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends SqlReader {
  runStatement(source: string, params?: SqlValue[]): Promise<void>;
  /** Adds to the change that subscribers receive after the commit. */
  reportChange(change: Partial<GardenChange>): void;
}

export interface GardenDatabase extends SqlReader {
  /** `task` holds the mutex, so it must query through its `transaction`. */
  runTransaction<Result>(
    origin: TransactionOrigin,
    task: (transaction: Transaction) => Promise<Result>
  ): Promise<Result>;
  /** Calls `listener` after each commit that changed the garden. */
  subscribe(listener: GardenChangeListener): Unsubscribe;
  /** Waits for the queued queries, then closes the connection. */
  close(): Promise<void>;
}
