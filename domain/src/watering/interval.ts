import type { Container } from "../garden/schemas";
import { MIN_HOT_TEMP_C, MIN_HUMID_PERCENT } from "../weather/conditions";
import type { WeatherSnapshot } from "../weather/schemas";

const CONTAINER_CHANGE_PERCENT: Record<Container, number> = {
  small: -30,
  medium: -15,
  large: 0,
  ground: 20,
};
const HEAT_CHANGE_PERCENT = -25;
const HUMIDITY_CHANGE_PERCENT = 20;

/** A `changePercent` of -15 multiplies the interval by 0.85. */
export type WateringFactor =
  | { code: "container"; changePercent: number; container: Container }
  | { code: "heat"; changePercent: number; maxTempC: number }
  | { code: "humidity"; changePercent: number; meanHumidity: number };

export interface WateringIntervalInput {
  baseWaterDays: number;
  container: Container;
  outdoor: boolean;
}

export interface WateringInterval {
  /** The container (0% for a large pot), then heat and humidity if applied. */
  factors: WateringFactor[];
  /** The base days after `factors`. */
  intervalDays: number;
}

function applyFactors(
  baseWaterDays: number,
  factors: { changePercent: number }[]
): number {
  // Integers keep a half exact. Binary fractions could round it down.
  const scaledDays = factors.reduce(
    (product, { changePercent }) => product * (100 + changePercent),
    baseWaterDays
  );
  return Math.max(1, Math.round(scaledDays / 100 ** factors.length));
}

/** The interval in the weather of `snapshot`; null applies the container only. */
export function computeWateringInterval(
  { baseWaterDays, container, outdoor }: WateringIntervalInput,
  snapshot: WeatherSnapshot | null
): WateringInterval {
  const factors: WateringFactor[] = [
    {
      code: "container",
      changePercent: CONTAINER_CHANGE_PERCENT[container],
      container,
    },
  ];
  if (outdoor && snapshot !== null) {
    const { maxTempC, meanHumidity } = snapshot;
    if (maxTempC >= MIN_HOT_TEMP_C) {
      factors.push({
        code: "heat",
        changePercent: HEAT_CHANGE_PERCENT,
        maxTempC,
      });
    }
    if (meanHumidity >= MIN_HUMID_PERCENT) {
      factors.push({
        code: "humidity",
        changePercent: HUMIDITY_CHANGE_PERCENT,
        meanHumidity,
      });
    }
  }
  return { factors, intervalDays: applyFactors(baseWaterDays, factors) };
}

/** A lower bound on the interval in any weather. */
export function getMinIntervalDays({
  baseWaterDays,
  container,
  outdoor,
}: WateringIntervalInput): number {
  return applyFactors(baseWaterDays, [
    { changePercent: CONTAINER_CHANGE_PERCENT[container] },
    { changePercent: outdoor ? HEAT_CHANGE_PERCENT : 0 },
  ]);
}
