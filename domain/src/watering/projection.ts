import {
  addDays,
  compareDates,
  getDayDifference,
  getLaterDate,
} from "../calendar/dates";
import type { CalendarDate } from "../calendar/schemas";

import type { WateringDay, WateringSchedule } from "./types";

type Recurrence = Pick<WateringSchedule, "dueDate" | "intervalDays">;

/** Both `fromDate` and `toDate` are included. */
interface ProjectionRange {
  today: CalendarDate;
  fromDate: CalendarDate;
  toDate: CalendarDate;
}

/**
 * The dates on which a plant needs water if each watering is on time and the
 * interval holds. An overdue plant counts as watered today.
 */
export function projectWateringDates({
  dueDate,
  intervalDays,
  today,
  fromDate,
  toDate,
}: Recurrence & ProjectionRange): CalendarDate[] {
  const nextDate = getLaterDate(dueDate, today);
  const firstCycle = Math.max(
    0,
    Math.ceil(getDayDifference(nextDate, fromDate) / intervalDays)
  );
  const lastCycle = Math.floor(
    getDayDifference(nextDate, toDate) / intervalDays
  );

  const dates: CalendarDate[] = [];
  for (let cycle = firstCycle; cycle <= lastCycle; cycle += 1) {
    dates.push(addDays(nextDate, cycle * intervalDays));
  }
  return dates;
}

/** The dates in the range on which any plant needs water, in order. */
export function planAbsence({
  plants,
  ...range
}: {
  plants: readonly (Recurrence & { id: string })[];
} & ProjectionRange): WateringDay[] {
  const daysByDate = new Map<CalendarDate, WateringDay>();
  // Date arithmetic dominates the cost, and many plants share a recurrence.
  const datesByRecurrence = new Map<string, CalendarDate[]>();
  for (const { id, dueDate, intervalDays } of plants) {
    const recurrenceKey = `${dueDate}/${intervalDays}`;
    const dates =
      datesByRecurrence.get(recurrenceKey) ??
      projectWateringDates({ dueDate, intervalDays, ...range });
    datesByRecurrence.set(recurrenceKey, dates);
    for (const date of dates) {
      const day = daysByDate.get(date) ?? { date, plantIds: [] };
      day.plantIds.push(id);
      daysByDate.set(date, day);
    }
  }
  return [...daysByDate.values()].sort((first, second) =>
    compareDates(first.date, second.date)
  );
}
