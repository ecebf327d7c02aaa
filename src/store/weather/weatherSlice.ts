import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { StoredWeather } from "@/helpers/database";

interface WeatherState {
  /** May be for a previous location. */
  stored: StoredWeather | null;
  pendingRequestCount: number;
}

const initialState: WeatherState = { stored: null, pendingRequestCount: 0 };

export const weatherSlice = createSlice({
  name: "weather",
  initialState,
  reducers: {
    setWeather(state, { payload }: PayloadAction<StoredWeather | null>) {
      state.stored = payload;
    },
    startWeatherRequest(state) {
      state.pendingRequestCount += 1;
    },
    finishWeatherRequest(state) {
      state.pendingRequestCount -= 1;
    },
  },
  selectors: {
    selectStoredWeather: (state) => state.stored,
    selectIsWeatherLoading: (state) => state.pendingRequestCount > 0,
  },
});

export const { setWeather, startWeatherRequest, finishWeatherRequest } =
  weatherSlice.actions;

export const { selectStoredWeather, selectIsWeatherLoading } =
  weatherSlice.selectors;
