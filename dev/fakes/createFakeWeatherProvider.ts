import type { DocumentReference, Firestore } from "firebase-admin/firestore";

import type { Coordinates } from "@gharsa/domain";

import type { WeatherProvider } from "../../functions/src/weather/types";
import { getWeatherCellId } from "../../functions/src/weather/weatherCells";
import type { DevWeather } from "../functions/contracts";

import { WEATHER_PRESETS } from "./weatherPresets";

export const MILD_WEATHER = WEATHER_PRESETS.mild.weather;

export interface FakeWeatherProvider extends WeatherProvider {
  /** Null makes the cell's weather unavailable. */
  setWeather(
    coordinates: Coordinates,
    weather: DevWeather | null
  ): Promise<void>;
}

/** Keeps presets in Firestore: each emulated function is its own process. */
export function createFakeWeatherProvider(
  firestore: Firestore
): FakeWeatherProvider {
  function getPresetRef(coordinates: Coordinates): DocumentReference {
    return firestore.doc(`devWeatherPresets/${getWeatherCellId(coordinates)}`);
  }

  return {
    async fetchSnapshot(coordinates, fetchedAt) {
      const preset = await getPresetRef(coordinates).get();
      const weather: DevWeather | null = preset.exists
        ? preset.get("weather")
        : MILD_WEATHER;
      return weather && { ...weather, ...coordinates, fetchedAt };
    },

    async setWeather(coordinates, weather) {
      await getPresetRef(coordinates).set({ weather });
    },
  };
}
