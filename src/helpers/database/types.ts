import type {
  CalendarDate,
  CareLog,
  DeletionReason,
  GrowthEntry,
  Space,
  UserPlant,
  UserProfile,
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
