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
  const sortedDays = careDays
    .filter(({ date }) => date <= today)
    .sort((first, second) => compareDates(first.date, second.date));

  let streakDays = 0;
  let previousDate: CalendarDate | null = null;
  for (const careDay of sortedDays) {
    if (previousDate === null || hasMissedDueDay(previousDate, careDay)) {
      streakDays = 1;
    } else if (careDay.date !== previousDate) {
      streakDays += 1;
    }
    previousDate = careDay.date;
  }

  const hasEnded =
    previousDate !== null &&
    hasMissedDueDay(previousDate, { date: today, earliestDueDate });
  return hasEnded ? 0 : streakDays;
}
