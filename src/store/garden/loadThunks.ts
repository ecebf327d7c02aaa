import isEqual from "fast-deep-equal";

import {
  loadCareDays,
  loadOutboxCounts,
  loadPlantSummaries,
  loadProfile,
  loadSpaces,
} from "@/helpers/database";
import type { GardenChange } from "@/helpers/database/types";

import { setProfile } from "../profile/profileSlice";
import { setOutboxCounts } from "../sync/syncSlice";
import type { AppThunk } from "../types";

import {
  applyPlantChanges,
  selectPlantSummary,
  setCareDays,
  setSpaces,
} from "./gardenSlice";
import { getInvalidatedTags, historyApi } from "./historyApi";

/** Copies what the screens need from SQLite into the store. */
export function loadGarden(): AppThunk {
  return async (dispatch, _getState, { database }) => {
    dispatch(setProfile(await loadProfile(database)));
    dispatch(setSpaces(await loadSpaces(database)));
    dispatch(
      applyPlantChanges({
        changedPlants: await loadPlantSummaries(database),
        deletedIds: [],
      })
    );
    dispatch(setCareDays(await loadCareDays(database)));
    dispatch(setOutboxCounts(await loadOutboxCounts(database)));
  };
}

function reloadPlants(plantIds: string[]): AppThunk {
  return async (dispatch, getState, { database }) => {
    const plants = await loadPlantSummaries(database, plantIds);
    const existingIds = new Set(plants.map(({ id }) => id));
    const state = getState();

    dispatch(
      applyPlantChanges({
        changedPlants: plants.filter(
          (plant) => !isEqual(plant, selectPlantSummary(state, plant.id))
        ),
        deletedIds: plantIds.filter((id) => !existingIds.has(id)),
      })
    );
  };
}

/** Reloads only what a committed transaction changed. */
export function applyGardenChange(change: GardenChange): AppThunk {
  return async (dispatch, _getState, { database }) => {
    if (change.hasProfileChanged)
      dispatch(setProfile(await loadProfile(database)));
    if (change.hasSpaceChanged) dispatch(setSpaces(await loadSpaces(database)));
    if (change.plantIds.length > 0)
      await dispatch(reloadPlants(change.plantIds));
    if (change.hasCareLogChanged)
      dispatch(setCareDays(await loadCareDays(database)));
    if (change.hasOutboxChanged)
      dispatch(setOutboxCounts(await loadOutboxCounts(database)));
    dispatch(historyApi.util.invalidateTags(getInvalidatedTags(change)));
  };
}
