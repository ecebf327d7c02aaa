import { compareDates, getDayDifference } from "../calendar/dates";
import type { CalendarDate } from "../calendar/schemas";
import type { CareDay } from "../garden/schemas";

/** Whether a plant was due on a day strictly between the two dates. */
function hasMissedDueDay(
  previousDate: CalendarDate,
  { date, earliestDueDate }: CareDay
): boolean {
  return (
    earliestDueDate !== null &&
    earliestDueDate < date &&
    getDayDifference(previousDate, date) > 1
  );
}

/** Care days with no missed due day between them. */
export interface StreakRun {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
  dayCount: number;
}

/** Oldest first. Of two `careDays` entries for one date, the first counts. */
export function listStreakRuns(careDays: readonly CareDay[]): StreakRun[] {
  const sortedDays = [...careDays].sort((first, second) =>
    compareDates(first.date, second.date)
  );

  const runs: StreakRun[] = [];
  for (const careDay of sortedDays) {
    const { date } = careDay;
    const run = runs.at(-1);
    if (!run || hasMissedDueDay(run.lastDate, careDay)) {
      runs.push({ firstDate: date, lastDate: date, dayCount: 1 });
    } else if (date !== run.lastDate) {
      run.lastDate = date;
      run.dayCount += 1;
    }
  }
  return runs;
}

export function computeLongestStreak(careDays: readonly CareDay[]): number {
  return Math.max(0, ...listStreakRuns(careDays).map((run) => run.dayCount));
}

/** The number of care days since a day was last missed with a plant due. */
export function computeStreak({
  careDays,
  today,
  earliestDueDate,
}: {
  /** In any order. Of two entries for one date, the first counts. */
  careDays: readonly CareDay[];
  today: CalendarDate;
  /** In the current schedule; null for a garden without active plants. */
  earliestDueDate: CalendarDate | null;
}): number {
  const lastRun = listStreakRuns(
    careDays.filter(({ date }) => date <= today)
  ).at(-1);
  if (!lastRun) return 0;

  const hasEnded = hasMissedDueDay(lastRun.lastDate, {
    date: today,
    earliestDueDate,
  });
  return hasEnded ? 0 : lastRun.dayCount;
}
