import {
  createSelector,
  createSlice,
  type PayloadAction,
} from "@reduxjs/toolkit";

import type { CatalogPlant, DailyTip } from "@gharsa/domain";

interface CatalogState {
  plants: CatalogPlant[];
  tips: DailyTip[];
}

const initialState: CatalogState = { plants: [], tips: [] };

export const catalogSlice = createSlice({
  name: "catalog",
  initialState,
  reducers: {
    setCatalog: (_state, { payload }: PayloadAction<CatalogState>) => payload,
  },
  selectors: {
    selectCatalogPlants: (state) => state.plants,
    selectDailyTips: (state) => state.tips,
  },
});

export const { setCatalog } = catalogSlice.actions;

export const { selectCatalogPlants, selectDailyTips } = catalogSlice.selectors;

/** Includes unpublished plants, which gardens may still hold. */
export const selectCatalogPlantsById = createSelector(
  [selectCatalogPlants],
  (plants) => new Map(plants.map((plant) => [plant.id, plant]))
);

export const selectPublishedPlants = createSelector(
  [selectCatalogPlants],
  (plants) => plants.filter((plant) => plant.published)
);
