import type { City, Coordinates } from "@gharsa/domain";

import type { CityRecord } from "./cityData";

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MAX_DISTANCE_KM = 50;
/** Rounding to 0.1° moves a position this far, so less is not a difference. */
const POSITION_ERROR_KM = 8;
/** A city twice as far away needs 16 times the population to be chosen. */
const DISTANCE_EXPONENT = 4;

/** The haversine distance. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** Prefers a big city to its suburbs. Returns null if no city is near. */
export function findNearestCity(
  records: CityRecord[],
  position: Coordinates
): City | null {
  let bestCity: City | null = null;
  let bestScore = 0;
  for (const { city, center, population } of records) {
    const distanceKm = getDistanceKm(position, center);
    const score =
      population / Math.max(distanceKm, POSITION_ERROR_KM) ** DISTANCE_EXPONENT;
    if (distanceKm <= MAX_DISTANCE_KM && score > bestScore) {
      bestCity = city;
      bestScore = score;
    }
  }
  return bestCity;
}
