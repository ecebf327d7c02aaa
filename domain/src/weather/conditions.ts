import { WEATHER_CONDITIONS, type WeatherCondition } from "../catalog/schemas";

import type { WeatherSnapshot } from "./schemas";

export const MIN_HOT_TEMP_C = 32;
export const MIN_HUMID_PERCENT = 80;
/** Less rain than this does not replace a watering. */
export const MIN_RAIN_MM = 5;
const MIN_EXTREME_HEAT_TEMP_C = 38;
const MAX_COLD_TEMP_C = 8;

export type WeatherAdvice = "extremeHeat" | "cold";

/** `rainy` covers both the last and the next 24 hours. */
export function getWeatherConditions(
  snapshot: WeatherSnapshot | null
): WeatherCondition[] {
  if (snapshot === null) {
    return [];
  }
  const { maxTempC, meanHumidity, rainLast24mm, rainNext24mm } = snapshot;
  const isActive: Record<WeatherCondition, boolean> = {
    hot: maxTempC >= MIN_HOT_TEMP_C,
    cold: maxTempC <= MAX_COLD_TEMP_C,
    humid: meanHumidity >= MIN_HUMID_PERCENT,
    rainy: Math.max(rainLast24mm, rainNext24mm) >= MIN_RAIN_MM,
  };
  return WEATHER_CONDITIONS.filter((condition) => isActive[condition]);
}

/** Advice is shown beside the schedule and never changes it. */
export function getWeatherAdvice(
  snapshot: WeatherSnapshot | null
): WeatherAdvice | null {
  if (snapshot === null) {
    return null;
  }
  if (snapshot.maxTempC >= MIN_EXTREME_HEAT_TEMP_C) {
    return "extremeHeat";
  }
  return snapshot.maxTempC <= MAX_COLD_TEMP_C ? "cold" : null;
}
