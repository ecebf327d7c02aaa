import {
  addDays,
  DAYS_PER_WEEK,
  getUtcDate,
  getWeekdayIndex,
} from "../calendar/dates";
import type { CalendarDate } from "../calendar/schemas";

export const POINTS_PER_CARE_LOG = 2;
export const MAX_DAILY_CARE_POINTS = 20;
export const POINTS_PER_POST = 5;
export const LEADERBOARD_SIZE = 50;

/** Keyed by `getWeekStart`. One local date can fall in two UTC weeks. */
export type PointsByWeek = Record<CalendarDate, number>;

/** The date of the Monday that starts the UTC week of `instant`. */
export function getWeekStart(instant: number): CalendarDate {
  const date = getUtcDate(instant);
  const daysSinceMonday =
    (getWeekdayIndex(date) + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return addDays(date, -daysSinceMonday);
}

/** The instant at which the weekly leaderboard next resets. */
export function getWeekEnd(instant: number): number {
  return Date.parse(addDays(getWeekStart(instant), DAYS_PER_WEEK));
}

/** `scores` must be the top of a leaderboard. Equal scores share a rank. */
export function rankScores<Score extends { points: number }>(
  scores: readonly Score[]
): (Score & { rank: number })[] {
  return scores.map((score) => ({
    ...score,
    rank: 1 + scores.filter(({ points }) => points > score.points).length,
  }));
}
