import { DateTime, type DateTimeMaybeValid } from "luxon";

import { getDateParts, getUtcDate, MINUTE_MS, UTC_DAY_MS } from "./dates";
import type { CalendarDate } from "./schemas";

export interface LocalTime {
  hour: number;
  minute: number;
}

function requireValid(dateTime: DateTimeMaybeValid): DateTime<true> {
  if (!dateTime.isValid) {
    throw new RangeError(
      `Invalid date, time or timeZone: ${dateTime.invalidExplanation ?? dateTime.invalidReason}`
    );
  }
  return dateTime;
}

function getDateTime(instant: number, timeZone: string): DateTime<true> {
  return requireValid(DateTime.fromMillis(instant, { zone: timeZone }));
}

/** For a zone that a client stored: UTC if this runtime does not know it. */
export function resolveTimeZone(timeZone = "UTC"): string {
  return DateTime.fromMillis(0, { zone: timeZone }).isValid ? timeZone : "UTC";
}

export function getLocalDate(instant: number, timeZone: string): CalendarDate {
  return getDateTime(instant, timeZone).toISODate();
}

export function getLocalTime(instant: number, timeZone: string): LocalTime {
  const { hour, minute } = getDateTime(instant, timeZone);
  return { hour, minute };
}

/** A time that a clock change skips moves forward by the skipped duration. */
export function getInstant({
  date,
  hour,
  minute,
  timeZone,
}: LocalTime & { date: CalendarDate; timeZone: string }): number {
  const dateTime = DateTime.fromObject(
    { ...getDateParts(date), hour, minute },
    { zone: timeZone }
  );
  return requireValid(dateTime).toMillis();
}

export function getStartOfDay(date: CalendarDate, timeZone: string): number {
  return getInstant({ date, hour: 0, minute: 0, timeZone });
}

/**
 * Returns `getLocalDate` for many instants in one zone. A zone lookup calls
 * `Intl`, which is slow, so the offset is read once per UTC day, and per
 * instant only on the day of a clock change.
 */
export function createLocalDateConverter(
  timeZone: string
): (instant: number) => CalendarDate {
  const offsetsByEpochDay = new Map<number, number>();

  function getOffsetMinutes(epochDay: number): number {
    const offsetMinutes =
      offsetsByEpochDay.get(epochDay) ??
      getDateTime(epochDay * UTC_DAY_MS, timeZone).offset;
    offsetsByEpochDay.set(epochDay, offsetMinutes);
    return offsetMinutes;
  }

  return (instant) => {
    const epochDay = Math.floor(instant / UTC_DAY_MS);
    const offsetMinutes = getOffsetMinutes(epochDay);
    return offsetMinutes === getOffsetMinutes(epochDay + 1)
      ? getUtcDate(instant + offsetMinutes * MINUTE_MS)
      : getLocalDate(instant, timeZone);
  };
}
