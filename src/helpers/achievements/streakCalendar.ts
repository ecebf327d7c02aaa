import {
  addDays,
  type CalendarDate,
  type CareDay,
  DAYS_PER_WEEK,
  getWeekdayIndex,
  type Language,
  listStreakRuns,
} from "@gharsa/domain";

const LONGEST_MONTH_DAYS = 31;
/** Saturday and Monday. */
const FIRST_WEEKDAY_INDEX: Record<Language, number> = { ar: 6, en: 1 };

export interface CalendarDay {
  date: CalendarDate;
  isInMonth: boolean;
  hasCare: boolean;
  /** Also true for a day without care that did not break the streak. */
  isInStreak: boolean;
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, "YYYY-MM".length)}-01`;
}

export function getPreviousMonthStart(monthStart: CalendarDate): CalendarDate {
  return getMonthStart(addDays(monthStart, -1));
}

export function getNextMonthStart(monthStart: CalendarDate): CalendarDate {
  return getMonthStart(addDays(monthStart, LONGEST_MONTH_DAYS));
}

/** The month in whole weeks. */
export function buildCalendarWeeks({
  monthStart,
  careDays,
  today,
  hasCurrentStreak,
  language,
}: {
  monthStart: CalendarDate;
  careDays: readonly CareDay[];
  today: CalendarDate;
  hasCurrentStreak: boolean;
  language: Language;
}): CalendarDay[][] {
  const careDates = new Set(careDays.map(({ date }) => date));
  const runs = listStreakRuns(careDays.filter(({ date }) => date <= today));
  const lastRun = runs.at(-1);
  if (lastRun && hasCurrentStreak) lastRun.lastDate = today;

  function buildDay(date: CalendarDate): CalendarDay {
    const isInMonth = getMonthStart(date) === monthStart;
    return {
      date,
      isInMonth,
      hasCare: careDates.has(date),
      isInStreak:
        isInMonth &&
        runs.some((run) => run.firstDate <= date && date <= run.lastDate),
    };
  }

  const leadingDayCount =
    (getWeekdayIndex(monthStart) -
      FIRST_WEEKDAY_INDEX[language] +
      DAYS_PER_WEEK) %
    DAYS_PER_WEEK;
  const weeks: CalendarDay[][] = [];
  for (
    let weekStart = addDays(monthStart, -leadingDayCount);
    weekStart < getNextMonthStart(monthStart);
    weekStart = addDays(weekStart, DAYS_PER_WEEK)
  ) {
    weeks.push(
      Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
        buildDay(addDays(weekStart, dayIndex))
      )
    );
  }
  return weeks;
}
