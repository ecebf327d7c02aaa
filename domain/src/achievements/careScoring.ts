import {
  getDayDifference,
  getUtcDate,
  HOUR_MS,
  UTC_DAY_MS,
} from "../calendar/dates";
import type { CalendarDate } from "../calendar/schemas";
import type { CareDay, CareLog, DeletionReason } from "../garden/schemas";

import {
  getWeekStart,
  MAX_DAILY_CARE_POINTS,
  POINTS_PER_CARE_LOG,
  type PointsByWeek,
} from "./points";

const MAX_LOG_AGE_DAYS = 30;
/** East of UTC, the local date can be ahead of the server's. */
const MAX_LOG_LEAD_DAYS = 1;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;
const MAX_SCORED_LOG_COUNT = MAX_DAILY_CARE_POINTS / POINTS_PER_CARE_LOG;

/** A care log or its tombstone, with the server's own timestamps. */
export interface ReceivedCareLog extends Pick<
  CareLog,
  "id" | "type" | "at" | "localDate" | "earliestDueDate"
> {
  deletionReason: DeletionReason | null;
  receivedAt: number;
  updatedAt: number;
}

export interface CountedCareDay extends CareDay {
  logCount: number;
  harvestCount: number;
}

export function isCountableDate(
  localDate: CalendarDate,
  receivedAt: number
): boolean {
  const ageDays = getDayDifference(localDate, getUtcDate(receivedAt));
  return ageDays >= -MAX_LOG_LEAD_DAYS && ageDays <= MAX_LOG_AGE_DAYS;
}

/** Undone, or superseded by its edit. The logs of a deleted plant are not. */
export function isRetractedLog({ deletionReason }: ReceivedCareLog): boolean {
  return deletionReason === "user" || deletionReason === "replaced";
}

function wasReceivedInTime(log: ReceivedCareLog): boolean {
  return isCountableDate(log.localDate, log.receivedAt);
}

/**
 * An edit is a new log, so the edit of an old log arrives too late to count.
 * Each such edit therefore admits one late log in place of the original.
 */
function selectCountedLogs(
  logs: readonly ReceivedCareLog[]
): ReceivedCareLog[] {
  const lateEditCount = logs.filter(
    (log) =>
      log.deletionReason === "replaced" &&
      wasReceivedInTime(log) &&
      !isCountableDate(log.localDate, log.updatedAt)
  ).length;
  const keptLogs = logs.filter((log) => !isRetractedLog(log));
  const lateLogs = keptLogs.filter((log) => !wasReceivedInTime(log));

  return [
    ...keptLogs.filter(wasReceivedInTime),
    ...lateLogs.slice(0, lateEditCount),
  ].sort(
    (first, second) => first.at - second.at || (first.id < second.id ? -1 : 1)
  );
}

/** The log's `at`, limited to its own date and to the time of its arrival. */
function getScoringInstant({
  at,
  localDate,
  receivedAt,
}: ReceivedCareLog): number {
  const utcMidnight = Date.parse(localDate);
  return Math.min(
    Math.max(at, utcMidnight - MAX_UTC_OFFSET_MS),
    utcMidnight + UTC_DAY_MS + MAX_UTC_OFFSET_MS,
    // A phone whose clock is fast must not score in a week that has not begun.
    receivedAt
  );
}

/** Scores all the logs and tombstones of one local date. */
export function scoreCareDate(
  logs: readonly ReceivedCareLog[],
  accountCreationDate: CalendarDate
): { careDay: CountedCareDay | null; pointsByWeek: PointsByWeek } {
  const countedLogs = selectCountedLogs(logs);
  const scoredLogs = countedLogs
    .filter(({ localDate }) => localDate >= accountCreationDate)
    .slice(0, MAX_SCORED_LOG_COUNT);

  const pointsByWeek: PointsByWeek = {};
  for (const log of scoredLogs) {
    const weekStart = getWeekStart(getScoringInstant(log));
    pointsByWeek[weekStart] =
      (pointsByWeek[weekStart] ?? 0) + POINTS_PER_CARE_LOG;
  }

  const [firstLog] = countedLogs;
  const careDay = firstLog && {
    date: firstLog.localDate,
    earliestDueDate: firstLog.earliestDueDate,
    logCount: countedLogs.length,
    harvestCount: countedLogs.filter(({ type }) => type === "harvest").length,
  };
  return { careDay: careDay ?? null, pointsByWeek };
}
