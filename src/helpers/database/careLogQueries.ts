import type { SqlValue } from "@/services/types";
import {
  type CalendarDate,
  type CareDay,
  type CareLog,
  type CareType,
  GRAMS_PER_KILOGRAM,
} from "@gharsa/domain";

import { parseRecordRow, type RecordRow, selectRecordColumns } from "./sql";
import type { GardenDatabase, HarvestTotals, StoredCareLog } from "./types";

/** Removes binary rounding error, as in 1.005 kg = 1004.9999999999999 g. */
const TOTAL_DECIMAL_PLACES = 6;

export interface CareLogQuery {
  plantId: string;
  type?: CareType;
  limit: number;
  /** The last log of the previous page. */
  before?: { at: number; id: string };
}

/** Newest first. */
export async function loadCareLogs(
  database: GardenDatabase,
  { plantId, type, limit, before }: CareLogQuery
): Promise<StoredCareLog[]> {
  const conditions = ["plantId = (SELECT id FROM visiblePlants WHERE id = ?)"];
  const params: SqlValue[] = [plantId];
  if (type) {
    conditions.push("type = ?");
    params.push(type);
  }
  if (before) {
    conditions.push("(at, id) < (?, ?)");
    params.push(before.at, before.id);
  }
  const rows = await database.queryRows<RecordRow>(
    `SELECT ${selectRecordColumns("careLogs")} FROM careLogs
     WHERE ${conditions.join(" AND ")} ORDER BY at DESC, id DESC LIMIT ?`,
    [...params, limit]
  );
  return rows.map(parseRecordRow<CareLog>);
}

/** Oldest first. The logs of a deleted plant still count. */
export function loadCareDays(database: GardenDatabase): Promise<CareDay[]> {
  // GROUP BY would visit every log; the recursion seeks from date to date.
  return database.queryRows<CareDay>(
    `WITH RECURSIVE careDates (date) AS (
       SELECT min(localDate) FROM careLogs WHERE countsForStreak
       UNION ALL
       SELECT (SELECT min(localDate) FROM careLogs WHERE countsForStreak AND localDate > date)
       FROM careDates WHERE date IS NOT NULL
     )
     SELECT date, (
       SELECT fields ->> 'earliestDueDate' FROM careLogs
       WHERE countsForStreak AND localDate = date ORDER BY at, id LIMIT 1
     ) AS earliestDueDate
     FROM careDates WHERE date IS NOT NULL ORDER BY date`
  );
}

/** Maps a plant id to its last watering strictly before `at`, if it has one. */
export async function loadLastWateringsBefore(
  database: GardenDatabase,
  at: number,
  excludedLogId?: string
): Promise<Map<string, { at: number; date: CalendarDate }>> {
  const rows = await database.queryRows<{
    plantId: string;
    at: number;
    date: CalendarDate;
  }>(
    `SELECT log.plantId, log.at, log.localDate AS date
     FROM visiblePlants AS plant JOIN careLogs AS log ON log.id = (
       SELECT id FROM careLogs
       WHERE type = 'water' AND plantId = plant.id AND at < ? AND id IS NOT ?
       ORDER BY at DESC, id DESC LIMIT 1
     )`,
    [at, excludedLogId ?? null]
  );
  return new Map(rows.map(({ plantId, ...watering }) => [plantId, watering]));
}

/** For the plant `plantId`, or for the whole garden. */
export async function loadHarvestTotals(
  database: GardenDatabase,
  plantId?: string
): Promise<HarvestTotals> {
  const [totals] = await database.queryRows<HarvestTotals>(
    `SELECT
       round(total(
         CASE unit WHEN 'g' THEN quantity WHEN 'kg' THEN quantity * ${GRAMS_PER_KILOGRAM} END
       ), ${TOTAL_DECIMAL_PLACES}) AS grams,
       round(total(CASE unit WHEN 'pieces' THEN quantity END), ${TOTAL_DECIMAL_PLACES}) AS pieces
     FROM (
       SELECT fields ->> 'quantity' AS quantity, fields ->> 'unit' AS unit FROM careLogs
       WHERE type = 'harvest'
         AND plantId IN (SELECT id FROM visiblePlants ${plantId ? "WHERE id = ?" : ""})
     )`,
    plantId ? [plantId] : []
  );
  return totals ?? { grams: 0, pieces: 0 };
}
