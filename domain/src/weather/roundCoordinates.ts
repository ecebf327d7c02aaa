import type { Coordinates } from "./schemas";

function roundDegrees(degrees: number): number {
  // Adding 0 turns -0 into 0.
  return Math.round(degrees * 10) / 10 + 0;
}

/** Rounds to 0.1° (about 11 km), the only precision that leaves the phone. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: roundDegrees(lat), lon: roundDegrees(lon) };
}
