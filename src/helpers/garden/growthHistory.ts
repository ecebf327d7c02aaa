import {
  type CalendarDate,
  DAYS_PER_WEEK,
  getDayDifference,
  type GrowthEntry,
} from "@gharsa/domain";

import type { StoredGrowthEntry, StoredPhoto } from "../database/types";

export interface HeightMeasurement {
  date: CalendarDate;
  heightCm: number;
}

export interface HeightChange {
  differenceCm: number;
  baselineDate: CalendarDate;
  isWithinWeek: boolean;
}

export interface GrowthPhotoEntry extends StoredGrowthEntry {
  photo: StoredPhoto;
}

export function hasPhoto(entry: StoredGrowthEntry): entry is GrowthPhotoEntry {
  return entry.photo !== null;
}

/** The last height of each day. `entries` and the result are oldest first. */
export function getDailyHeights(
  entries: Pick<GrowthEntry, "at" | "heightCm">[]
): HeightMeasurement[] {
  const heightsByDate = new Map<CalendarDate, number>();
  for (const { at, heightCm } of entries) {
    if (heightCm !== null) heightsByDate.set(at, heightCm);
  }
  return [...heightsByDate].map(([date, heightCm]) => ({ date, heightCm }));
}

/**
 * Compares the latest height with the first of the past week, or else with the
 * previous one. Null for fewer than two `measurements`.
 */
export function getHeightChange(
  measurements: HeightMeasurement[],
  today: CalendarDate
): HeightChange | null {
  const latest = measurements.at(-1);
  const firstOfWeek = measurements
    .slice(0, -1)
    .find(({ date }) => getDayDifference(date, today) <= DAYS_PER_WEEK);
  const baseline = firstOfWeek ?? measurements.at(-2);
  if (!latest || !baseline) return null;

  return {
    differenceCm: latest.heightCm - baseline.heightCm,
    baselineDate: baseline.date,
    isWithinWeek: firstOfWeek !== undefined,
  };
}
