import type { CalendarDate } from "../calendar/schemas";

import type { WateringInterval, WateringIntervalInput } from "./interval";
import type { RainEvent, WeatherDays } from "./weatherDays";

/** The arguments of a schedule that depend on the plant and its space. */
export interface WateringInput extends WateringIntervalInput {
  hasRainCover: boolean;
  addedDate: CalendarDate;
  lastWateredDate: CalendarDate | null;
  postponedUntilDate: CalendarDate | null;
}

export interface WateringScheduleInput extends WateringInput {
  weatherDays: WeatherDays;
  /** A past date gives the schedule as of that date: later weather is ignored. */
  today: CalendarDate;
}

/**
 * Why a plant is due on its date. `factors` and `intervalDays` use today's
 * weather, or that of the past day on which the interval elapsed.
 */
export interface WateringReason extends WateringInterval {
  baseWaterDays: number;
  /** The date whose weather `factors` use. */
  weatherDate: CalendarDate;
  /**
   * The days by which heat (negative) or humidity (positive) moved the date;
   * 0 if rounding absorbed them. Humidity on earlier days can make it positive
   * without a humidity factor.
   */
  weatherShiftDays: number;
  /** The rain that counts as the last watering. */
  rain: (RainEvent & { hasMovedDate: boolean }) | null;
  /** The rain forecast that added one day, and the date it was seen on. */
  forecast: { seenDate: CalendarDate; mm: number } | null;
  /** "Still wet" moved the date. */
  isStillWet: boolean;
  /** Neither the gardener nor rain has watered the plant. */
  isNeverWatered: boolean;
  /** The plant is outdoors, and today has no weather. */
  isWeatherUnavailable: boolean;
}

export interface WateringSchedule {
  dueDate: CalendarDate;
  /** The interval in today's weather, which a watering today would start. */
  intervalDays: number;
  /** The last watering or rain; null if there has been neither. */
  cycleStartDate: CalendarDate | null;
  reason: WateringReason;
}

/** The plants to water on one date. */
export interface WateringDay {
  date: CalendarDate;
  plantIds: string[];
}
