import { readFileSync } from "node:fs";

import { MINUTE_MS } from "@gharsa/domain";

import { type Callable, defineCallable } from "../callables/defineCallable";
import type { FunctionDependencies } from "../dependencies";

import type { CityData, CityRecord } from "./cityData";
import { type CitySearch, createCitySearch } from "./citySearch";
import { findNearestCity } from "./findNearestCity";

const CITY_CALLABLE_SETTINGS = {
  access: "signedIn",
  limit: { maxRequests: 120, windowMs: MINUTE_MS },
  options: { memory: "512MiB" },
} as const;

interface CityFunctions {
  searchCities: Callable<"searchCities">;
  findNearestCity: Callable<"findNearestCity">;
}

export function createCityFunctions(
  dependencies: FunctionDependencies
): CityFunctions {
  // Loaded on first use, because every function's cold start runs this code.
  let searchCities: CitySearch | undefined;
  let records: CityRecord[] | undefined;

  function readCityData(): CityData {
    return JSON.parse(readFileSync(dependencies.cityDataPath, "utf8"));
  }

  return {
    searchCities: defineCallable(dependencies, {
      ...CITY_CALLABLE_SETTINGS,
      name: "searchCities",
      async handleRequest({ query }) {
        searchCities ??= createCitySearch(readCityData());
        return { cities: searchCities(query) };
      },
    }),

    findNearestCity: defineCallable(dependencies, {
      ...CITY_CALLABLE_SETTINGS,
      name: "findNearestCity",
      async handleRequest(position) {
        records ??= readCityData().records;
        return { city: findNearestCity(records, position) };
      },
    }),
  };
}
