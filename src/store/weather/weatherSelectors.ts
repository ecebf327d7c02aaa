import type { StoredWeather } from "@/helpers/database";
import {
  buildWeatherDays,
  type Coordinates,
  type WeatherSnapshot,
} from "@gharsa/domain";

import { createDeepEqualSelector } from "../createDeepEqualSelector";
import { selectNow, selectTimeZone } from "../device/deviceSlice";
import { selectLocation } from "../profile/profileSlice";
import type { RootState } from "../types";

import { selectStoredWeather } from "./weatherSlice";

export function selectIsGardenLocation(
  state: RootState,
  { lat, lon }: Coordinates
): boolean {
  const location = selectLocation(state);
  return location?.lat === lat && location.lon === lon;
}

export function selectLocalWeather(state: RootState): StoredWeather | null {
  const weather = selectStoredWeather(state);
  return weather && selectIsGardenLocation(state, weather) ? weather : null;
}

export const selectWeatherDays = createDeepEqualSelector(
  [selectLocalWeather, selectTimeZone, selectNow],
  (weather, timeZone, now) =>
    buildWeatherDays({ snapshots: weather?.snapshots ?? [], timeZone, now })
);

export function selectCurrentWeather(state: RootState): WeatherSnapshot | null {
  return selectWeatherDays(state).currentSnapshot;
}
