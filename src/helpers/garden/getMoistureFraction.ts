import {
  type CalendarDate,
  getDayDifference,
  type WateringSchedule,
} from "@gharsa/domain";

/** The bar's level on the due date. It is empty only once overdue. */
const DUE_FRACTION = 0.12;

/** The level of a plant's water bar, from 1 on the day of a watering. */
export function getMoistureFraction(
  {
    dueDate,
    cycleStartDate,
  }: Pick<WateringSchedule, "dueDate" | "cycleStartDate">,
  today: CalendarDate
): number {
  const daysLeft = getDayDifference(today, dueDate);
  if (daysLeft < 0) return 0;
  if (daysLeft === 0) return DUE_FRACTION;

  const cycleDays = getDayDifference(cycleStartDate ?? today, dueDate);
  return DUE_FRACTION + (1 - DUE_FRACTION) * Math.min(1, daysLeft / cycleDays);
}
