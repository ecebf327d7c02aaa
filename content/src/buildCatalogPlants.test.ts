import { buildCatalogPlants } from "./buildCatalogPlants";
import { plantFiles } from "./contentFiles";
import type { PlantPair } from "./schemas";

const REASON = { reasonAr: "سبب", reasonEn: "Reason" };
const PLANT_FILES = ["first", "second"].map((id) => ({
  ...plantFiles[0]!,
  id,
}));

function buildWithPair(
  relation: PlantPair["relation"],
  plantIds = ["first", "second"]
) {
  return buildCatalogPlants(PLANT_FILES, [{ plantIds, relation, ...REASON }]);
}

describe("buildCatalogPlants", () => {
  it("lists a companion pair on both plants", () => {
    expect(buildWithPair("companion")).toMatchObject([
      { id: "first", companions: ["second"], antagonists: [] },
      { id: "second", companions: ["first"], antagonists: [] },
    ]);
  });

  it("lists an antagonist pair on both plants", () => {
    expect(buildWithPair("antagonist")).toMatchObject([
      { id: "first", companions: [], antagonists: ["second"] },
      { id: "second", companions: [], antagonists: ["first"] },
    ]);
  });

  it("stores the reason under the other plant's id", () => {
    const reasons = buildWithPair("companion").map(
      (plant) => plant.pairReasons
    );

    expect(reasons).toEqual([{ second: REASON }, { first: REASON }]);
  });

  it("skips a pair with an unknown id", () => {
    const plants = buildWithPair("companion", ["first", "unknown"]);

    expect(plants.flatMap((plant) => plant.companions)).toEqual([]);
  });

  it("publishes every plant", () => {
    const plants = buildCatalogPlants(PLANT_FILES, []);

    expect(plants.map((plant) => plant.published)).toEqual([true, true]);
  });
});
