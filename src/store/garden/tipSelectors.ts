import { createSelector } from "@reduxjs/toolkit";

import {
  chooseDailyTip,
  type DailyTip,
  getSeason,
  getWeatherConditions,
} from "@gharsa/domain";

import { selectDailyTips } from "../catalog/catalogSlice";
import { selectToday } from "../device/deviceSlice";
import {
  selectIsSouthernHemisphere,
  selectSettings,
} from "../profile/profileSlice";
import type { RootState } from "../types";
import { selectCurrentWeather } from "../weather/weatherSelectors";

import { selectActivePlants } from "./gardenSelectors";

const selectBestTip = createSelector(
  [
    selectDailyTips,
    selectToday,
    selectIsSouthernHemisphere,
    selectCurrentWeather,
    selectActivePlants,
  ],
  (tips, today, isSouthernHemisphere, weather, plants) =>
    chooseDailyTip({
      tips,
      today,
      season: getSeason(today, isSouthernHemisphere),
      weatherConditions: getWeatherConditions(weather),
      plants: plants.map((plant) => plant.catalogPlant),
    })
);

/** A tip dated today overrides the pinned one, even if it syncs at noon. */
const selectFixedTip = createSelector(
  [selectDailyTips, selectToday, selectSettings],
  (tips, today, { pinnedTip }) =>
    tips.find((tip) => tip.date === today) ??
    tips.find((tip) => pinnedTip?.date === today && tip.id === pinnedTip.tipId)
);

export function selectTodaysTip(state: RootState): DailyTip | null {
  return selectFixedTip(state) ?? selectBestTip(state);
}
