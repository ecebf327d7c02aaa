import { HOUR_MS } from "../calendar/dates";
import type { CalendarDate } from "../calendar/schemas";
import { createLocalDateConverter } from "../calendar/timeZones";
import { REMINDER_HOUR } from "../reminders/planReminders";
import { MIN_RAIN_MM } from "../weather/conditions";
import type { WeatherSnapshot } from "../weather/schemas";

const MAX_SNAPSHOT_AGE_MS = 24 * HOUR_MS;
/** The period that `rainLast24mm` covers. */
const RAIN_WINDOW_MS = 24 * HOUR_MS;
/** `fetchedAt` is server time, so it can be ahead of a slow phone clock. */
const MAX_CLOCK_SKEW_MS = 6 * HOUR_MS;

export interface RainEvent {
  date: CalendarDate;
  mm: number;
}

/** Weather by local date. It is plain data, so it can be kept in a store. */
export interface WeatherDays {
  /** The newest snapshot, or null if it is more than 24 hours old. */
  currentSnapshot: WeatherSnapshot | null;
  /** Rain that counts as a watering, oldest first. */
  rainEvents: RainEvent[];
  /** The snapshot that sets each date's heat and humidity. */
  snapshotsByDate: Record<CalendarDate, WeatherSnapshot | null>;
  /** The highest `rainNext24mm` fetched on each date. */
  forecastMmByDate: Record<CalendarDate, number>;
}

function findRainEvents(
  sortedSnapshots: WeatherSnapshot[],
  convertToDate: (instant: number) => CalendarDate
): RainEvent[] {
  const detections: { fetchedAt: number; event: RainEvent }[] = [];
  for (const { fetchedAt, rainLast24mm: mm } of sortedSnapshots) {
    if (mm < MIN_RAIN_MM) {
      continue;
    }
    // The middle of the window is the best estimate of when the rain fell.
    const date = convertToDate(fetchedAt - RAIN_WINDOW_MS / 2);
    const previous = detections.at(-1);
    const isSameRain =
      previous !== undefined &&
      (fetchedAt - previous.fetchedAt < RAIN_WINDOW_MS ||
        date === previous.event.date);
    if (isSameRain) {
      previous.event.mm = Math.max(previous.event.mm, mm);
    } else {
      detections.push({ fetchedAt, event: { date, mm } });
    }
  }
  return detections.map(({ event }) => event);
}

/** Converts `snapshots`, in any order, to local dates once for all plants. */
export function buildWeatherDays({
  snapshots,
  timeZone,
  now,
}: {
  snapshots: readonly WeatherSnapshot[];
  timeZone: string;
  now: number;
}): WeatherDays {
  const convertToDate = createLocalDateConverter(timeZone);
  const sortedSnapshots = snapshots
    .filter(({ fetchedAt }) => fetchedAt <= now + MAX_CLOCK_SKEW_MS)
    .sort((first, second) => first.fetchedAt - second.fetchedAt);

  const snapshotsByDate: WeatherDays["snapshotsByDate"] = {};
  const forecastMmByDate: WeatherDays["forecastMmByDate"] = {};
  for (const snapshot of sortedSnapshots) {
    const date = convertToDate(snapshot.fetchedAt);
    // A day spent offline keeps the snapshot that was current at its reminder.
    const lastReminderDate = convertToDate(
      snapshot.fetchedAt + MAX_SNAPSHOT_AGE_MS - REMINDER_HOUR * HOUR_MS
    );
    snapshotsByDate[date] = snapshot;
    snapshotsByDate[lastReminderDate] = snapshot;
    forecastMmByDate[date] = Math.max(
      forecastMmByDate[date] ?? 0,
      snapshot.rainNext24mm
    );
  }

  const newestSnapshot = sortedSnapshots.at(-1);
  const currentSnapshot =
    newestSnapshot && now - newestSnapshot.fetchedAt <= MAX_SNAPSHOT_AGE_MS
      ? newestSnapshot
      : null;
  snapshotsByDate[convertToDate(now)] = currentSnapshot;

  return {
    currentSnapshot,
    rainEvents: findRainEvents(sortedSnapshots, convertToDate),
    snapshotsByDate,
    forecastMmByDate,
  };
}
