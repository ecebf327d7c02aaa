import type { CalendarDate } from "../calendar/schemas";
import { computeWateringSchedule } from "../watering/schedule";
import type { WateringInput, WateringSchedule } from "../watering/types";
import { buildWeatherDays } from "../watering/weatherDays";
import type { WeatherSnapshot } from "../weather/schemas";

import { CAIRO_TIME_ZONE, getCairoInstant, MONDAY, SUNDAY } from "./weather";

interface ScheduleScenario extends Partial<WateringInput> {
  snapshots?: WeatherSnapshot[];
  today?: CalendarDate;
  hour?: number;
}

/**
 * By default: Monday at 09:00 in Cairo, and an uncovered outdoor plant with a
 * 3-day interval that was watered on Sunday.
 */
export function computeScenarioSchedule({
  snapshots = [],
  today = MONDAY,
  hour = 9,
  ...overrides
}: ScheduleScenario): WateringSchedule {
  const now = getCairoInstant(today, hour);
  return computeWateringSchedule({
    baseWaterDays: 3,
    container: "large",
    outdoor: true,
    hasRainCover: false,
    addedDate: SUNDAY,
    lastWateredDate: SUNDAY,
    postponedUntilDate: null,
    ...overrides,
    weatherDays: buildWeatherDays({
      snapshots,
      timeZone: CAIRO_TIME_ZONE,
      now,
    }),
    today,
  });
}
