import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";

import type { PlantSummary, StoredSpace } from "@/helpers/database/types";
import {
  computePlantSchedule,
  type GardenPlant,
} from "@/helpers/garden/gardenPlant";
import {
  type CalendarDate,
  type CatalogPlant,
  computeStreak,
  findEarliestDueDate,
  type WeatherDays,
} from "@gharsa/domain";

import { selectCatalogPlantsById } from "../catalog/catalogSlice";
import { createDeepEqualSelector } from "../createDeepEqualSelector";
import { selectToday } from "../device/deviceSlice";
import type { RootState } from "../types";
import { selectWeatherDays } from "../weather/weatherSelectors";

import {
  selectCareDays,
  selectPlantSummaries,
  selectPlantSummary,
  selectSpaces,
} from "./gardenSlice";

type PlantResolver = (plant: PlantSummary) => GardenPlant | undefined;

/**
 * The resolver is memoized per plant, so a watering computes one schedule and
 * every other plant keeps its identity.
 */
function createPlantResolver(
  spaces: StoredSpace[],
  catalogPlantsById: Map<string, CatalogPlant>,
  weatherDays: WeatherDays,
  today: CalendarDate
): PlantResolver {
  const spacesById = new Map(spaces.map((space) => [space.id, space]));

  return weakMapMemoize((plant: PlantSummary) => {
    const space = spacesById.get(plant.spaceId);
    const catalogPlant = catalogPlantsById.get(plant.catalogPlantId);
    // During a sync a plant can arrive before its space or catalogue entry.
    if (!space || !catalogPlant) return undefined;

    const joinedPlant = { ...plant, space, catalogPlant };
    return {
      ...joinedPlant,
      schedule: computePlantSchedule(joinedPlant, weatherDays, today),
    };
  });
}

const selectPlantResolver = createSelector(
  [selectSpaces, selectCatalogPlantsById, selectWeatherDays, selectToday],
  createPlantResolver
);

export function selectGardenPlant(
  state: RootState,
  plantId: string
): GardenPlant | undefined {
  const plant = selectPlantSummary(state, plantId);
  return plant && selectPlantResolver(state)(plant);
}

const selectGardenPlants = createSelector(
  [selectPlantSummaries, selectPlantResolver],
  (plants, resolvePlant) =>
    plants
      .map((plant) => resolvePlant(plant))
      .filter((plant) => plant !== undefined)
);

export const selectActivePlants = createSelector(
  [selectGardenPlants],
  (plants) => plants.filter((plant) => !plant.archived)
);

export const selectArchivedPlants = createSelector(
  [selectGardenPlants],
  (plants) => plants.filter((plant) => plant.archived)
);

/** Due today, or overdue. */
export const selectDuePlants = createSelector(
  [selectActivePlants, selectToday],
  (plants, today) => plants.filter((plant) => plant.schedule.dueDate <= today)
);

/** The active plants, in the shape that the domain's planners take. */
export const selectPlantRecurrences = createDeepEqualSelector(
  [selectActivePlants],
  (plants) =>
    plants.map(({ id, schedule }) => ({
      id,
      dueDate: schedule.dueDate,
      intervalDays: schedule.intervalDays,
    }))
);

export const selectEarliestDueDate = createSelector(
  [selectPlantRecurrences],
  findEarliestDueDate
);

export const selectStreakDays = createSelector(
  [selectCareDays, selectToday, selectEarliestDueDate],
  (careDays, today, earliestDueDate) =>
    computeStreak({ careDays, today, earliestDueDate })
);
