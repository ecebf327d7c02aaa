import type { GrowthEntry, Space, UserPlant } from "@gharsa/domain";

import { PROFILE_KEY } from "./documents";
import {
  joinQueuedPhoto,
  parsePhotoColumns,
  type PhotoColumns,
} from "./photos";
import {
  JSON_LIST,
  parseRecordRow,
  type RecordRow,
  selectRecordColumns,
  selectSyncState,
} from "./sql";
import type {
  GardenDatabase,
  PlantSummary,
  StoredGrowthEntry,
  StoredProfile,
  StoredSpace,
} from "./types";

/** Each subquery is an index lookup, so the cost is independent of the logs. */
const SELECT_PLANT_SUMMARIES = `
  SELECT plant.id, plant.fields,
    ${selectSyncState("outbox.plantId = plant.id")} AS syncState,
    (
      SELECT json_object('at', at, 'date', localDate) FROM careLogs
      WHERE type = 'water' AND plantId = plant.id ORDER BY at DESC, id DESC LIMIT 1
    ) AS lastWatering,
    (
      SELECT json_object('url', photoUrl, 'fileName', fileName, 'state', state)
      FROM growthEntries ${joinQueuedPhoto("growthEntries")}
      WHERE growthEntries.plantId = plant.id AND coalesce(photoUrl, fileName) IS NOT NULL
      ORDER BY at DESC, addedAt DESC, id DESC LIMIT 1
    ) AS latestPhoto
  FROM visiblePlants AS plant`;

interface PlantSummaryRow extends RecordRow {
  lastWatering: string | null;
  latestPhoto: string | null;
}

export async function loadProfile(
  database: GardenDatabase
): Promise<StoredProfile> {
  // An avatar can be queued before the profile has a row.
  const [row] = await database.queryRows<
    PhotoColumns & { fields: string | null }
  >(
    `SELECT fields, fields ->> 'avatarUrl' AS url, fileName, state
     FROM (SELECT ? AS id) AS target LEFT JOIN profile USING (id)
     ${joinQueuedPhoto("target")}`,
    [PROFILE_KEY.id]
  );
  return {
    ...JSON.parse(row?.fields ?? "{}"),
    avatar: row ? parsePhotoColumns(row) : null,
  };
}

/** In the order in which they were added. */
export async function loadSpaces(
  database: GardenDatabase
): Promise<StoredSpace[]> {
  const rows = await database.queryRows<RecordRow>(
    `SELECT ${selectRecordColumns("spaces")} FROM spaces
     WHERE NOT isDeleted ORDER BY addedAt, id`
  );
  return rows.map(parseRecordRow<Space>);
}

/**
 * Every plant, or those in `plantIds`, in the order in which they were added.
 * Archived plants are included; deleted ones are not.
 */
export async function loadPlantSummaries(
  database: GardenDatabase,
  plantIds?: string[]
): Promise<PlantSummary[]> {
  const rows = await database.queryRows<PlantSummaryRow>(
    `${SELECT_PLANT_SUMMARIES} ${plantIds ? `WHERE plant.id IN ${JSON_LIST}` : ""}
     ORDER BY plant.addedAt, plant.id`,
    plantIds ? [JSON.stringify(plantIds)] : []
  );
  return rows.map((row) => ({
    ...parseRecordRow<UserPlant>(row),
    lastWatering: row.lastWatering ? JSON.parse(row.lastWatering) : null,
    latestPhoto: row.latestPhoto
      ? parsePhotoColumns(JSON.parse(row.latestPhoto))
      : null,
  }));
}

/** Oldest first. */
export async function loadGrowthEntries(
  database: GardenDatabase,
  plantId: string
): Promise<StoredGrowthEntry[]> {
  const rows = await database.queryRows<RecordRow & PhotoColumns>(
    `SELECT ${selectRecordColumns("growthEntries")}, photoUrl AS url, fileName, state
     FROM growthEntries ${joinQueuedPhoto("growthEntries")}
     WHERE growthEntries.plantId = (SELECT id FROM visiblePlants WHERE id = ?)
     ORDER BY at, addedAt, id`,
    [plantId]
  );
  return rows.map((row) => ({
    ...parseRecordRow<GrowthEntry>(row),
    photo: parsePhotoColumns(row),
  }));
}
