import type { Coordinates, WeatherSnapshot } from "@gharsa/domain";

export interface WeatherProvider {
  /**
   * Returns the current weather, stamped with `fetchedAt`, or null if the
   * provider has none for `coordinates`.
   */
  fetchSnapshot(
    coordinates: Coordinates,
    fetchedAt: number
  ): Promise<WeatherSnapshot | null>;
}
