import { createSelector } from "@reduxjs/toolkit";

import { selectToday } from "../device/deviceSlice";
import { selectHasRestored } from "../sync/syncSlice";
import type { AppThunk, RootState } from "../types";
import { selectWeatherDays } from "../weather/weatherSelectors";

import { selectActivePlants } from "./gardenSelectors";
import { setSortDates } from "./gardenSlice";

/** Changes whenever the list should be sorted again, but not at a watering. */
export const selectSortInputs = createSelector(
  [
    selectToday,
    selectWeatherDays,
    selectHasRestored,
    (state: RootState) => selectActivePlants(state).length,
  ],
  (...inputs) => inputs
);

/** Orders each space's plants by their present due dates. */
export function sortPlantsByDueDate(): AppThunk<void> {
  return (dispatch, getState) => {
    const plants = selectActivePlants(getState());
    dispatch(
      setSortDates(
        Object.fromEntries(
          plants.map(({ id, schedule }) => [id, schedule.dueDate])
        )
      )
    );
  };
}
