import type { CalendarDate } from "./schemas";

// `Date` parses `YYYY-MM-DD` as UTC midnight, and every UTC day has the same
// length, so nothing in this module depends on a time zone.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const UTC_DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_WEEK = 7;

export interface DateParts {
  year: number;
  /** 1 is January. */
  month: number;
  day: number;
}

export function getUtcDate(instant: number): CalendarDate {
  return new Date(instant).toISOString().slice(0, "YYYY-MM-DD".length);
}

/** The number of days from 1970-01-01 to `date`. */
export function getEpochDay(date: CalendarDate): number {
  return Date.parse(date) / UTC_DAY_MS;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getUtcDate(Date.parse(date) + dayCount * UTC_DAY_MS);
}

/** Positive when `toDate` is later than `fromDate`. */
export function getDayDifference(
  fromDate: CalendarDate,
  toDate: CalendarDate
): number {
  return getEpochDay(toDate) - getEpochDay(fromDate);
}

export function getLaterDate(
  firstDate: CalendarDate,
  secondDate: CalendarDate
): CalendarDate {
  return firstDate > secondDate ? firstDate : secondDate;
}

/** A sort comparator for chronological order. */
export function compareDates(
  firstDate: CalendarDate,
  secondDate: CalendarDate
): number {
  if (firstDate === secondDate) {
    return 0;
  }
  return firstDate < secondDate ? -1 : 1;
}

/** 0 is Sunday. */
export function getWeekdayIndex(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

export function getDateParts(date: CalendarDate): DateParts {
  const utcMidnight = new Date(date);
  return {
    year: utcMidnight.getUTCFullYear(),
    month: utcMidnight.getUTCMonth() + 1,
    day: utcMidnight.getUTCDate(),
  };
}
