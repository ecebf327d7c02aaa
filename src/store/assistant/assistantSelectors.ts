import { createSelector } from "@reduxjs/toolkit";

import {
  type GardenSummary,
  getDayDifference,
  MAX_SUMMARY_PLANT_COUNT,
} from "@gharsa/domain";

import { selectToday } from "../device/deviceSlice";
import { selectActivePlants, selectDuePlants } from "../garden/gardenSelectors";
import {
  selectClimate,
  selectIsSouthernHemisphere,
} from "../profile/profileSlice";

export const selectGardenSummary = createSelector(
  [
    selectActivePlants,
    selectDuePlants,
    selectToday,
    selectClimate,
    selectIsSouthernHemisphere,
  ],
  (plants, duePlants, today, climate, isSouthernHemisphere): GardenSummary => ({
    today,
    climate,
    isSouthernHemisphere,
    plantCount: plants.length,
    dueCount: duePlants.length,
    plants: plants
      .map(({ catalogPlantId, nickname, space, schedule }) => ({
        catalogPlantId,
        nickname,
        spaceName: space.name,
        dueDate: schedule.dueDate,
        intervalDays: schedule.intervalDays,
      }))
      .sort((first, second) => getDayDifference(second.dueDate, first.dueDate))
      .slice(0, MAX_SUMMARY_PLANT_COUNT),
  })
);

/** The catalogue plants that the garden has, once each. */
export const selectGrownCatalogPlants = createSelector(
  [selectActivePlants],
  (plants) => [...new Set(plants.map(({ catalogPlant }) => catalogPlant))]
);
