import { buildCatalogPlant } from "../test-utils/catalog";

import { findNeighbors } from "./findNeighbors";

describe("findNeighbors", () => {
  const tomato = buildCatalogPlant({
    companions: ["basil", "carrot"],
    antagonists: ["fennel", "potato"],
  });

  it("names only the companions and antagonists that are present", () => {
    expect(findNeighbors(tomato, ["fennel", "lemon", "basil"])).toEqual({
      companionIds: ["basil"],
      antagonistIds: ["fennel"],
    });
  });

  it("names a repeated plant once", () => {
    const { companionIds } = findNeighbors(tomato, ["basil", "basil"]);
    expect(companionIds).toEqual(["basil"]);
  });
});
