import { createSelector, weakMapMemoize } from "@reduxjs/toolkit";

import type { GardenPlant } from "@/helpers/garden/gardenPlant";
import {
  addDays,
  compareDates,
  normalizeSearchText,
  planAbsence,
} from "@gharsa/domain";

import { selectCatalogSearchResults } from "../catalog/searchSelectors";
import { createDeepEqualSelector } from "../createDeepEqualSelector";
import { selectToday } from "../device/deviceSlice";
import type { RootState } from "../types";

import {
  selectActivePlants,
  selectDuePlants,
  selectPlantRecurrences,
} from "./gardenSelectors";
import { selectSortDates, selectSpaces } from "./gardenSlice";

const OUTLOOK_DAY_COUNT = 7;

export interface GardenFilter {
  query: string;
  isDueOnly: boolean;
}

/** Ids only: each row selects its own data, so one change renders one row. */
export interface GardenListItem {
  type: "space" | "emptySpace" | "plant" | "footer";
  id: string;
}

/** An item, unlike a list's footer, is rendered only near the viewport. */
const FOOTER_ITEM: GardenListItem = { type: "footer", id: "footer" };

const getSearchableNickname = weakMapMemoize((plant: GardenPlant) =>
  normalizeSearchText(plant.nickname ?? "")
);

const selectFilteredPlants = createSelector(
  [
    (state: RootState, { isDueOnly }: GardenFilter) =>
      isDueOnly ? selectDuePlants(state) : selectActivePlants(state),
    (state: RootState, { query }: GardenFilter) =>
      selectCatalogSearchResults(state, query),
    (_state: RootState, { query }: GardenFilter) => normalizeSearchText(query),
  ],
  (plants, catalogMatches, searchText) => {
    if (searchText === "") return plants;

    const matchingSpecies = new Set(catalogMatches);
    return plants.filter(
      (plant) =>
        matchingSpecies.has(plant.catalogPlant) ||
        getSearchableNickname(plant).includes(searchText)
    );
  }
);

export const selectGardenListItems = createDeepEqualSelector(
  [
    selectSpaces,
    selectFilteredPlants,
    selectSortDates,
    (_state: RootState, { query, isDueOnly }: GardenFilter) =>
      query !== "" || isDueOnly,
  ],
  (spaces, plants, sortDates, isFiltered) => {
    function comparePlants(first: GardenPlant, second: GardenPlant): number {
      return (
        compareDates(
          sortDates[first.id] ?? first.addedDate,
          sortDates[second.id] ?? second.addedDate
        ) || first.addedAt - second.addedAt
      );
    }

    const items = spaces.flatMap(({ id }): GardenListItem[] => {
      const plantItems = plants
        .filter((plant) => plant.spaceId === id)
        .sort(comparePlants)
        .map((plant): GardenListItem => ({ type: "plant", id: plant.id }));

      if (plantItems.length > 0) return [{ type: "space", id }, ...plantItems];
      return isFiltered
        ? []
        : [
            { type: "space", id },
            { type: "emptySpace", id },
          ];
    });
    return isFiltered ? items : [...items, FOOTER_ITEM];
  }
);

export const selectSpacePlants = createSelector(
  [selectActivePlants, (_state: RootState, spaceId: string) => spaceId],
  (plants, spaceId) => plants.filter((plant) => plant.spaceId === spaceId)
);

/** The number of plants to water on each of the next seven days. */
export const selectWeekOutlook = createSelector(
  [selectPlantRecurrences, selectToday],
  (plants, today) => {
    const wateringDays = planAbsence({
      plants,
      today,
      fromDate: today,
      toDate: addDays(today, OUTLOOK_DAY_COUNT - 1),
    });

    return Array.from({ length: OUTLOOK_DAY_COUNT }, (_, dayIndex) => {
      const date = addDays(today, dayIndex);
      const plantCount =
        wateringDays.find((day) => day.date === date)?.plantIds.length ?? 0;
      return { date, plantCount };
    });
  }
);
