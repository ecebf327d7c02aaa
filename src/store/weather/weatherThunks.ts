import { saveWeather } from "@/helpers/database";
import { ignoreClosedDatabase } from "@/helpers/errors/DatabaseClosedError";
import { ignoreBackendError } from "@/helpers/errors/ignoreBackendError";
import { WEATHER_REFRESH_INTERVAL_MS } from "@gharsa/domain";

import { selectLocation } from "../profile/profileSlice";
import { selectCanReachBackend } from "../sync/syncSelectors";
import type { AppThunk } from "../types";

import { selectIsGardenLocation, selectLocalWeather } from "./weatherSelectors";
import {
  finishWeatherRequest,
  setWeather,
  startWeatherRequest,
} from "./weatherSlice";

export function fetchWeather(): AppThunk {
  return async (dispatch, getState, { database, services }) => {
    const location = selectLocation(getState());
    if (!location || !selectCanReachBackend(getState())) return;

    const coordinates = { lat: location.lat, lon: location.lon };
    dispatch(startWeatherRequest());
    const response = await services.backend
      .callFunction("getWeather", coordinates)
      .catch(ignoreBackendError);
    dispatch(finishWeatherRequest());
    // The gardener can choose another city while the request is in flight.
    if (!response || !selectIsGardenLocation(getState(), coordinates)) return;

    const weather = {
      ...coordinates,
      requestedAt: services.clock.getNow(),
      snapshots: response.snapshots,
    };
    dispatch(setWeather(weather));
    await saveWeather(database, weather).catch(ignoreClosedDatabase);
  };
}

/** Fetches the weather, unless it was fetched in the last three hours. */
export function refreshWeather(): AppThunk {
  return async (dispatch, getState, { services }) => {
    const weather = selectLocalWeather(getState());
    // The absolute value covers a clock that has since been set back.
    const isFresh =
      weather !== null &&
      Math.abs(services.clock.getNow() - weather.requestedAt) <
        WEATHER_REFRESH_INTERVAL_MS;
    if (!isFresh) await dispatch(fetchWeather());
  };
}
