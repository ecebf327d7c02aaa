import { addDays, compareDates, getLaterDate } from "../calendar/dates";
import type { CalendarDate } from "../calendar/schemas";
import { getInstant, getLocalDate } from "../calendar/timeZones";
import type { WateringDay } from "../watering/types";

export const REMINDER_HOUR = 8;

/** Android keeps at most 50 pending notifications, and iOS 64. */
const REMINDER_COUNT = 30;

export function getReminderInstant(
  date: CalendarDate,
  timeZone: string
): number {
  return getInstant({ date, hour: REMINDER_HOUR, minute: 0, timeZone });
}

/**
 * The next 30 mornings on which any plant is due, assuming that none is
 * watered meanwhile. Each lists the most overdue plant first.
 */
export function planReminders({
  plants,
  now,
  timeZone,
}: {
  plants: readonly { id: string; dueDate: CalendarDate }[];
  now: number;
  timeZone: string;
}): WateringDay[] {
  const sortedPlants = [...plants].sort((first, second) =>
    compareDates(first.dueDate, second.dueDate)
  );
  const earliestDueDate = sortedPlants[0]?.dueDate;
  if (earliestDueDate === undefined) {
    return [];
  }

  const today = getLocalDate(now, timeZone);
  const nextMorningDate =
    now < getReminderInstant(today, timeZone) ? today : addDays(today, 1);
  const firstDate = getLaterDate(earliestDueDate, nextMorningDate);

  return Array.from({ length: REMINDER_COUNT }, (_, dayIndex) => {
    const date = addDays(firstDate, dayIndex);
    const duePlants = sortedPlants.filter(({ dueDate }) => dueDate <= date);
    return { date, plantIds: duePlants.map(({ id }) => id) };
  });
}
