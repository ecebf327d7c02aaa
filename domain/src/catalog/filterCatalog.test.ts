import { buildCatalogPlant } from "../test-utils/catalog";

import { type CatalogFilters, filterCatalog } from "./filterCatalog";

const PLANTS = [
  buildCatalogPlant({
    id: "basil",
    category: "herb",
    petToxicity: "nonToxic",
    sowingMonths: { hotArid: [3], mediterranean: [], temperate: [] },
  }),
  buildCatalogPlant({
    id: "mint",
    category: "herb",
    sun: "partial",
    baseWaterDays: 6,
    sowingMonths: { hotArid: [9], mediterranean: [3], temperate: [] },
  }),
  buildCatalogPlant({
    id: "aloe",
    category: "succulent",
    baseWaterDays: 7,
    petToxicity: "toxic",
  }),
];

function filterIds(filters: CatalogFilters, isSouthernHemisphere = false) {
  return filterCatalog(PLANTS, filters, {
    climate: "hotArid",
    month: 3,
    isSouthernHemisphere,
  }).map(({ id }) => id);
}

describe("filterCatalog", () => {
  it.each<[CatalogFilters, string[]]>([
    [{ category: null, petSafe: false }, ["basil", "mint", "aloe"]],
    [{ category: "herb" }, ["basil", "mint"]],
    [{ category: "herb", sun: "full" }, ["basil"]],
    [{ sowNow: true }, ["basil"]],
    [{ lowWater: true }, ["aloe"]],
  ])("with %j keeps %j", (filters, expected) => {
    expect(filterIds(filters)).toEqual(expected);
  });

  it("does not treat unknown toxicity as pet-safe", () => {
    expect(filterIds({ petSafe: true })).toEqual(["basil"]);
  });

  it("uses southern sowing months in the southern hemisphere", () => {
    expect(filterIds({ sowNow: true }, true)).toEqual(["mint"]);
  });
});
