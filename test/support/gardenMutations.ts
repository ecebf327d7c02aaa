import { randomUUID } from "node:crypto";

import type { GardenCollection, GardenMutation } from "@/helpers/database";
import type { CareLog, GrowthEntry, Space, UserPlant } from "@gharsa/domain";

const DATE = "2027-03-10";
const INSTANT = Date.parse(`${DATE}T10:00Z`);

/** A create mutation that also identifies its record for later mutations. */
export type Creation = GardenMutation & { kind: "create"; id: string };

export function buildSpaceCreation(fields: Partial<Space> = {}): Creation {
  const record: Space = {
    id: randomUUID(),
    name: "Balcony",
    type: "balcony",
    outdoor: true,
    hasRainCover: false,
    addedAt: INSTANT,
    ...fields,
  };
  return { kind: "create", collection: "spaces", id: record.id, record };
}

export function buildPlantCreation(
  spaceId: string,
  fields: Partial<UserPlant> = {}
): Creation {
  const record: UserPlant = {
    id: randomUUID(),
    spaceId,
    catalogPlantId: "basil",
    nickname: null,
    plantedAt: DATE,
    container: "medium",
    archived: false,
    addedAt: INSTANT,
    addedDate: DATE,
    initialWateredDate: null,
    baseWaterDaysOverride: null,
    postponement: null,
    ...fields,
  };
  return { kind: "create", collection: "plants", id: record.id, record };
}

/** `localDate` defaults to the UTC date of `at`. */
export function buildCareLogCreation(
  userPlantId: string,
  { at = INSTANT, ...fields }: Partial<CareLog> = {}
): Creation {
  const record: CareLog = {
    id: randomUUID(),
    userPlantId,
    type: "water",
    at,
    localDate: new Date(at).toISOString().slice(0, DATE.length),
    earliestDueDate: null,
    quantity: null,
    unit: null,
    note: null,
    ...fields,
  };
  return { kind: "create", collection: "careLogs", id: record.id, record };
}

export function buildGrowthEntryCreation(
  userPlantId: string,
  fields: Partial<GrowthEntry> = {}
): Creation {
  const record: GrowthEntry = {
    id: randomUUID(),
    userPlantId,
    at: DATE,
    addedAt: INSTANT,
    heightCm: 12.5,
    photoUrl: null,
    note: null,
    ...fields,
  };
  return { kind: "create", collection: "growthEntries", id: record.id, record };
}

export function buildPlantUpdate(
  id: string,
  fields: Partial<UserPlant>
): GardenMutation {
  return { kind: "update", collection: "plants", id, fields };
}

export function buildSpaceUpdate(
  id: string,
  fields: Partial<Space>
): GardenMutation {
  return { kind: "update", collection: "spaces", id, fields };
}

export function buildDeletion(
  { collection, id }: { collection: GardenCollection; id: string },
  reason: "user" | "replaced" = "user"
): GardenMutation {
  return { kind: "delete", collection, id, reason };
}

export function buildEntryPhotoMutation(
  id: string,
  fileName: string | null
): GardenMutation {
  return { kind: "setPhoto", target: { type: "growthEntry", id }, fileName };
}

export function getIds(records: { id: string }[]): string[] {
  return records.map(({ id }) => id);
}
