import {
  type CalendarDate,
  compareDates,
  type RainEvent,
} from "@gharsa/domain";

import type { StoredCareLog } from "../database/types";

export interface CareLogDay {
  date: CalendarDate;
  logs: StoredCareLog[];
  rain: RainEvent | undefined;
}

/** The days that have a log or rain, newest first. */
export function groupCareLogs(
  logs: StoredCareLog[],
  rainEvents: RainEvent[]
): CareLogDay[] {
  const dates = new Set([
    ...logs.map((log) => log.localDate),
    ...rainEvents.map((rain) => rain.date),
  ]);

  return [...dates]
    .sort(compareDates)
    .reverse()
    .map((date) => ({
      date,
      logs: logs.filter((log) => log.localDate === date),
      rain: rainEvents.find((rain) => rain.date === date),
    }));
}
