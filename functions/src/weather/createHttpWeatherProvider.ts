import { weatherSnapshotSchema } from "@gharsa/domain";

import type { WeatherProvider } from "./types";

const WEATHER_TIMEOUT_MS = 5000;

interface HttpWeatherSettings {
  /** Without it, `fetchSnapshot` always returns null. */
  url: string | undefined;
  timeoutMs?: number;
}

/** Requests `GET url?lat=&lon=`, which answers a `WeatherSnapshot` as JSON. */
export function createHttpWeatherProvider({
  url,
  timeoutMs = WEATHER_TIMEOUT_MS,
}: HttpWeatherSettings): WeatherProvider {
  return {
    async fetchSnapshot(coordinates, fetchedAt) {
      if (url === undefined) {
        return null;
      }
      const requestUrl = new URL(url);
      requestUrl.searchParams.set("lat", String(coordinates.lat));
      requestUrl.searchParams.set("lon", String(coordinates.lon));

      const response = await fetch(requestUrl, {
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) {
        throw new Error(`The weather server answered ${response.status}.`);
      }
      // The refresh interval relies on our cell and clock, not the server's.
      return weatherSnapshotSchema.parse({
        ...(await response.json()),
        ...coordinates,
        fetchedAt,
      });
    },
  };
}
