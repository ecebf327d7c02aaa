import { createSelector } from "@reduxjs/toolkit";

import { sortForBrowsing } from "@/helpers/catalog/sortForBrowsing";
import {
  type CatalogPlant,
  createCatalogIndex,
  type Language,
  searchCatalog,
} from "@gharsa/domain";

import { selectCatalogPlants } from "../catalog/catalogSlice";
import type { RootState } from "../types";

const selectFullIndex = createSelector([selectCatalogPlants], (plants) =>
  createCatalogIndex(plants, { includesUnpublished: true })
);

const selectMatchingPlants = createSelector(
  [selectFullIndex, (_state: RootState, query: string) => query],
  searchCatalog
);

const selectSortedPlants = createSelector(
  [selectCatalogPlants, (_state: RootState, language: Language) => language],
  sortForBrowsing
);

/** Like a gardener's search, but with unpublished plants. */
export function selectEditablePlants(
  state: RootState,
  query: string,
  language: Language
): CatalogPlant[] {
  return query === ""
    ? selectSortedPlants(state, language)
    : selectMatchingPlants(state, query);
}
