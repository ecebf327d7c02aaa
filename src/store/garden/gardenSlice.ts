import {
  createEntityAdapter,
  createSlice,
  type EntityState,
  type PayloadAction,
} from "@reduxjs/toolkit";

import type { PlantSummary, StoredSpace } from "@/helpers/database/types";
import type { CalendarDate, CareDay } from "@gharsa/domain";

interface GardenState {
  spaces: StoredSpace[];
  plants: EntityState<PlantSummary, string>;
  careDays: CareDay[];
  /** The due dates that order the list. A watering does not move its row. */
  sortDates: Record<string, CalendarDate>;
}

const plantsAdapter = createEntityAdapter<PlantSummary>();
const plantSelectors = plantsAdapter.getSelectors();

const initialState: GardenState = {
  spaces: [],
  plants: plantsAdapter.getInitialState(),
  careDays: [],
  sortDates: {},
};

export const gardenSlice = createSlice({
  name: "garden",
  initialState,
  reducers: {
    setSpaces(state, { payload }: PayloadAction<StoredSpace[]>) {
      state.spaces = payload;
    },
    applyPlantChanges(
      state,
      {
        payload,
      }: PayloadAction<{ changedPlants: PlantSummary[]; deletedIds: string[] }>
    ) {
      plantsAdapter.setMany(state.plants, payload.changedPlants);
      plantsAdapter.removeMany(state.plants, payload.deletedIds);
    },
    setCareDays(state, { payload }: PayloadAction<CareDay[]>) {
      state.careDays = payload;
    },
    setSortDates(state, { payload }: PayloadAction<GardenState["sortDates"]>) {
      state.sortDates = payload;
    },
  },
  selectors: {
    selectSpaces: (state) => state.spaces,
    selectSpace: (state, spaceId: string | undefined) =>
      state.spaces.find(({ id }) => id === spaceId),
    selectPlantSummaries: (state) => plantSelectors.selectAll(state.plants),
    selectPlantSummary: (state, plantId: string) =>
      state.plants.entities[plantId],
    selectCareDays: (state) => state.careDays,
    selectSortDates: (state) => state.sortDates,
  },
});

export const { setSpaces, applyPlantChanges, setCareDays, setSortDates } =
  gardenSlice.actions;

export const {
  selectSpaces,
  selectSpace,
  selectPlantSummaries,
  selectPlantSummary,
  selectCareDays,
  selectSortDates,
} = gardenSlice.selectors;
