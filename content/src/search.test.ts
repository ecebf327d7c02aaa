import { createCatalogIndex, searchCatalog } from "@gharsa/domain";

import { catalogPlants } from "./index";

const catalogIndex = createCatalogIndex(catalogPlants);

function searchPlantIds(query: string) {
  return searchCatalog(catalogIndex, query).map((plant) => plant.id);
}

describe("search of the bundled catalogue", () => {
  it.each([
    ["اكليل", "rosemary"],
    ["ملوخيه", "molokhia"],
    ["الطماطم", "tomato"],
    ["بندورة", "tomato"],
    ["tomatos", "tomato"],
    ["aubergine", "eggplant"],
  ])("answers %s with %s first", (query, expectedId) => {
    expect(searchPlantIds(query)[0]).toBe(expectedId);
  });

  it("finds both plants that are called حبق", () => {
    expect(searchPlantIds("حبق")).toEqual(
      expect.arrayContaining(["basil", "habak-mint"])
    );
  });

  it.each(["nameAr", "nameEn"] as const)(
    "ranks every plant first for its own %s",
    (field) => {
      const mismatches = catalogPlants
        .map((plant) => ({
          expectedId: plant.id,
          actualId: searchPlantIds(plant[field])[0],
        }))
        .filter(({ expectedId, actualId }) => actualId !== expectedId);

      expect(mismatches).toEqual([]);
    }
  );
});
