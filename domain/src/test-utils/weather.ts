import type { CalendarDate } from "../calendar/schemas";
import { getInstant } from "../calendar/timeZones";
import type { WeatherSnapshot } from "../weather/schemas";

export const CAIRO_TIME_ZONE = "Africa/Cairo";

export const SUNDAY = "2027-05-16";
export const MONDAY = "2027-05-17";
export const TUESDAY = "2027-05-18";
export const WEDNESDAY = "2027-05-19";
export const THURSDAY = "2027-05-20";
export const FRIDAY = "2027-05-21";
export const SATURDAY = "2027-05-22";

export function getCairoInstant(
  date: CalendarDate,
  hour: number,
  minute = 0
): number {
  return getInstant({ date, hour, minute, timeZone: CAIRO_TIME_ZONE });
}

/** Mild, dry weather in Cairo. */
export function buildSnapshot(
  overrides: Partial<WeatherSnapshot> = {}
): WeatherSnapshot {
  return {
    lat: 30.1,
    lon: 31.2,
    fetchedAt: Date.parse(MONDAY),
    maxTempC: 24,
    rainLast24mm: 0,
    rainNext24mm: 0,
    meanHumidity: 50,
    ...overrides,
  };
}

/** A snapshot fetched on `date` at `hour`, Cairo time. */
export function buildSnapshotAt(
  date: CalendarDate,
  hour: number,
  overrides: Partial<WeatherSnapshot> = {}
): WeatherSnapshot {
  return buildSnapshot({
    ...overrides,
    fetchedAt: getCairoInstant(date, hour),
  });
}
