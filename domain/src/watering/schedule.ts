import { addDays, getDayDifference } from "../calendar/dates";
import type { CalendarDate } from "../calendar/schemas";
import { MIN_RAIN_MM } from "../weather/conditions";

import {
  computeWateringInterval,
  getMinIntervalDays,
  type WateringInterval,
} from "./interval";
import type {
  WateringInput,
  WateringReason,
  WateringSchedule,
  WateringScheduleInput,
} from "./types";
import type { RainEvent } from "./weatherDays";

interface PostponedDueDate extends Pick<
  WateringReason,
  "forecast" | "isStillWet"
> {
  dueDate: CalendarDate;
}

export function isExposedToRain({
  outdoor,
  hasRainCover,
}: Pick<WateringInput, "outdoor" | "hasRainCover">): boolean {
  return outdoor && !hasRainCover;
}

/** The latest rain, if it reached the plant after its last watering. */
function findLastRain(input: WateringScheduleInput): RainEvent | null {
  const { addedDate, lastWateredDate, weatherDays, today } = input;
  const rain = weatherDays.rainEvents.findLast(({ date }) => date <= today);
  if (rain === undefined || !isExposedToRain(input)) {
    return null;
  }
  const isLastWatering =
    lastWateredDate === null
      ? rain.date >= addedDate
      : rain.date > lastWateredDate;
  return isLastWatering ? rain : null;
}

function getIntervalOnDate(
  input: WateringScheduleInput,
  date: CalendarDate
): WateringInterval {
  const snapshot = input.weatherDays.snapshotsByDate[date] ?? null;
  return computeWateringInterval(input, snapshot);
}

/**
 * The first date on which the interval had elapsed in that date's weather, so
 * that later weather can neither clear an overdue plant nor make one overdue
 * retroactively. Future dates assume today's weather.
 */
function findCycleEndDate(
  input: WateringScheduleInput,
  startDate: CalendarDate | null
): CalendarDate {
  if (startDate === null) {
    return input.addedDate;
  }
  const elapsedDays = getDayDifference(startDate, input.today);
  for (let day = getMinIntervalDays(input); day < elapsedDays; day += 1) {
    const date = addDays(startDate, day);
    if (day >= getIntervalOnDate(input, date).intervalDays) {
      return date;
    }
  }
  const { intervalDays } = getIntervalOnDate(input, input.today);
  return addDays(startDate, Math.max(intervalDays, elapsedDays));
}

function getRainForecast(
  { weatherDays, today }: WateringScheduleInput,
  seenDate: CalendarDate
): WateringReason["forecast"] {
  const mm = weatherDays.forecastMmByDate[seenDate] ?? 0;
  return seenDate <= today && mm >= MIN_RAIN_MM ? { seenDate, mm } : null;
}

/** Adds one day if rain was forecast on `dueDate` or on the day before. */
function applyForecast(
  input: WateringScheduleInput,
  dueDate: CalendarDate
): Omit<PostponedDueDate, "isStillWet"> {
  const forecast = isExposedToRain(input)
    ? (getRainForecast(input, dueDate) ??
      getRainForecast(input, addDays(dueDate, -1)))
    : null;
  return { dueDate: forecast ? addDays(dueDate, 1) : dueDate, forecast };
}

function applyPostponements(
  input: WateringScheduleInput,
  cycleEndDate: CalendarDate
): PostponedDueDate {
  const { dueDate, forecast } = applyForecast(input, cycleEndDate);
  const { postponedUntilDate } = input;
  if (postponedUntilDate === null || postponedUntilDate <= dueDate) {
    return { dueDate, forecast, isStillWet: false };
  }
  // A forecast postpones a cycle only once.
  return forecast
    ? { dueDate: postponedUntilDate, forecast: null, isStillWet: true }
    : { ...applyForecast(input, postponedUntilDate), isStillWet: true };
}

/** The next watering of one plant. docs/watering.md has the rules. */
export function computeWateringSchedule(
  input: WateringScheduleInput
): WateringSchedule {
  const { baseWaterDays, outdoor, lastWateredDate, weatherDays, today } = input;
  const rain = findLastRain(input);
  const cycleStartDate = rain?.date ?? lastWateredDate;
  const cycleEndDate = findCycleEndDate(input, cycleStartDate);
  const { dueDate, forecast, isStillWet } = applyPostponements(
    input,
    cycleEndDate
  );

  const dueDateWithoutRain = rain
    ? applyPostponements(input, findCycleEndDate(input, lastWateredDate))
        .dueDate
    : dueDate;
  const weatherShiftDays =
    cycleStartDate === null || isStillWet
      ? 0
      : getDayDifference(cycleStartDate, cycleEndDate) -
        computeWateringInterval(input, null).intervalDays;
  const weatherDate = cycleEndDate < today ? cycleEndDate : today;
  const { factors, intervalDays } = getIntervalOnDate(input, weatherDate);

  return {
    dueDate,
    intervalDays: getIntervalOnDate(input, today).intervalDays,
    cycleStartDate,
    reason: {
      baseWaterDays,
      factors,
      intervalDays,
      weatherDate,
      weatherShiftDays,
      rain: rain && { ...rain, hasMovedDate: dueDate > dueDateWithoutRain },
      forecast,
      isStillWet,
      isNeverWatered: cycleStartDate === null,
      isWeatherUnavailable: outdoor && !weatherDays.snapshotsByDate[today],
    },
  };
}

export function findEarliestDueDate(
  schedules: Pick<WateringSchedule, "dueDate">[]
): CalendarDate | null {
  return schedules.reduce<CalendarDate | null>(
    (earliestDate, { dueDate }) =>
      earliestDate !== null && earliestDate <= dueDate ? earliestDate : dueDate,
    null
  );
}
