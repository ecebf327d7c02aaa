import { addDays, getLaterDate } from "../calendar/dates";
import type { CalendarDate } from "../calendar/schemas";
import { computeStreak } from "../streak/computeStreak";

/** Longer than any watering interval, so it ends only an abandoned streak. */
const MAX_IDLE_DAYS = 60;

/**
 * The streak that others see, and the first date on which it can end without
 * a new log. Unlike its owner's, it also ends in a garden without plants.
 */
export function computePublicStreak({
  careDays,
  today,
  earliestDueDate,
}: Parameters<typeof computeStreak>[0]): {
  streakDays: number;
  streakCheckDate: CalendarDate | null;
} {
  if (careDays.length === 0) return { streakDays: 0, streakCheckDate: null };

  const lastCareDate = careDays.map(({ date }) => date).reduce(getLaterDate);
  const lastIdleDate = addDays(lastCareDate, MAX_IDLE_DAYS);
  const isDueSoon = earliestDueDate !== null && earliestDueDate < lastIdleDate;
  const streakDays = computeStreak({
    careDays,
    // The stored time zone can lag behind a traveller's phone.
    today: getLaterDate(today, lastCareDate),
    earliestDueDate: isDueSoon ? earliestDueDate : lastIdleDate,
  });

  const firstMissableDate = getLaterDate(
    addDays(lastCareDate, 1),
    isDueSoon ? earliestDueDate : addDays(today, -1)
  );
  return {
    streakDays,
    streakCheckDate: streakDays > 0 ? addDays(firstMissableDate, 1) : null,
  };
}
