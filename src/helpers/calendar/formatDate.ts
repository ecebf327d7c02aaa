import type { TFunction } from "i18next";

import {
  type CalendarDate,
  getDateParts,
  getDayDifference,
  getLocalTime,
  getWeekdayIndex,
} from "@gharsa/domain";

// Dates are built from translated names, because Intl selects the Hijri
// calendar and Arabic-Indic digits in some Arabic locales.

const WEEKDAYS = [
  "sunday",
  "monday",
  "tuesday",
  "wednesday",
  "thursday",
  "friday",
  "saturday",
] as const;

const MONTHS = [
  "january",
  "february",
  "march",
  "april",
  "may",
  "june",
  "july",
  "august",
  "september",
  "october",
  "november",
  "december",
] as const;

type AdjacentDay = "yesterday" | "today" | "tomorrow";

const ADJACENT_DAYS = new Map<number, AdjacentDay>([
  [-1, "yesterday"],
  [0, "today"],
  [1, "tomorrow"],
]);

function getWeekday(date: CalendarDate): (typeof WEEKDAYS)[number] {
  return WEEKDAYS[getWeekdayIndex(date)] as (typeof WEEKDAYS)[number];
}

function getAdjacentDay(
  date: CalendarDate,
  today: CalendarDate
): AdjacentDay | undefined {
  return ADJACENT_DAYS.get(getDayDifference(today, date));
}

/** `month` is 1-12. */
export function formatMonth(t: TFunction, month: number): string {
  return t(`calendar.months.${MONTHS[month - 1] as (typeof MONTHS)[number]}`);
}

export function formatShortWeekday(t: TFunction, date: CalendarDate): string {
  return t(`calendar.shortWeekdays.${getWeekday(date)}`);
}

/** "16 May", with the year if it is not the current one. */
export function formatDate(
  t: TFunction,
  date: CalendarDate,
  today: CalendarDate
): string {
  const { year, month, day } = getDateParts(date);
  const dayAndMonth = `${day} ${formatMonth(t, month)}`;
  return year === getDateParts(today).year
    ? dayAndMonth
    : `${dayAndMonth} ${year}`;
}

/** "Sunday 16 May". */
export function formatLongDate(
  t: TFunction,
  date: CalendarDate,
  today: CalendarDate
): string {
  return `${t(`calendar.weekdays.${getWeekday(date)}`)} ${formatDate(t, date, today)}`;
}

/** "Yesterday", "Today", "Tomorrow", a weekday of the coming week, or a date. */
export function formatRelativeDate(
  t: TFunction,
  date: CalendarDate,
  today: CalendarDate
): string {
  const adjacentDay = getAdjacentDay(date, today);
  if (adjacentDay) return t(`calendar.${adjacentDay}`);

  const daysAhead = getDayDifference(today, date);
  return daysAhead > 0 && daysAhead < WEEKDAYS.length
    ? t(`calendar.weekdays.${getWeekday(date)}`)
    : formatDate(t, date, today);
}

/** The adverbial form: "tomorrow", "on Thursday" or "on 16 May". */
export function formatDatePhrase(
  t: TFunction,
  date: CalendarDate,
  today: CalendarDate
): string {
  const adjacentDay = getAdjacentDay(date, today);
  return adjacentDay
    ? t(`calendar.inSentence.${adjacentDay}`)
    : t("calendar.inSentence.onDate", {
        date: formatRelativeDate(t, date, today),
      });
}

/** The form after a preposition: "tomorrow", "Thursday" or "16 May". */
export function formatDateNoun(
  t: TFunction,
  date: CalendarDate,
  today: CalendarDate
): string {
  const adjacentDay = getAdjacentDay(date, today);
  return adjacentDay
    ? t(`calendar.asNoun.${adjacentDay}`)
    : formatRelativeDate(t, date, today);
}

/** "Yesterday", "Today", "Tomorrow" or "Sunday 16 May". */
export function formatDayHeading(
  t: TFunction,
  date: CalendarDate,
  today: CalendarDate
): string {
  const adjacentDay = getAdjacentDay(date, today);
  return adjacentDay
    ? t(`calendar.${adjacentDay}`)
    : formatLongDate(t, date, today);
}

/** "8:04 am". */
export function formatTime(
  t: TFunction,
  instant: number,
  timeZone: string
): string {
  const { hour, minute } = getLocalTime(instant, timeZone);
  const period = t(hour < 12 ? "calendar.am" : "calendar.pm");
  return `${hour % 12 || 12}:${String(minute).padStart(2, "0")} ${period}`;
}
