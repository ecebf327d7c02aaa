import { createSelector } from "@reduxjs/toolkit";

import {
  type CatalogPlant,
  createCatalogIndex,
  searchCatalog,
} from "@gharsa/domain";

import type { RootState } from "../types";

import { selectPublishedPlants } from "./catalogSlice";

const selectCatalogIndex = createSelector(
  [selectPublishedPlants],
  createCatalogIndex
);

const selectMatchingPlants = createSelector(
  [selectCatalogIndex, (_state: RootState, query: string) => query],
  searchCatalog
);

/** The index is built by the first query that is not empty. */
export function selectCatalogSearchResults(
  state: RootState,
  query: string
): CatalogPlant[] {
  return query === ""
    ? selectPublishedPlants(state)
    : selectMatchingPlants(state, query);
}
