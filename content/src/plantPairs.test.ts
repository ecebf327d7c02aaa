import { plantFiles, plantPairs } from "./contentFiles";
import { findDuplicates } from "./test-utils/findDuplicates";

const TRADITION_AR = /تقليد|جرت العادة/;
const TRADITION_EN = /tradition/i;

describe("pairs", () => {
  it("refer only to catalogue plants", () => {
    const knownIds = new Set(plantFiles.map((plant) => plant.id));
    const referencedIds = plantPairs.flatMap((pair) => pair.plantIds);

    expect(referencedIds.filter((id) => !knownIds.has(id))).toEqual([]);
  });

  it("join two different plants", () => {
    expect(plantPairs.flatMap((pair) => findDuplicates(pair.plantIds))).toEqual(
      []
    );
  });

  it("appear once, in either order", () => {
    const keys = plantPairs.map((pair) =>
      [...pair.plantIds].sort().join(" + ")
    );

    expect(findDuplicates(keys)).toEqual([]);
  });

  it.each(["reasonAr", "reasonEn"] as const)("have a unique %s", (field) => {
    expect(findDuplicates(plantPairs.map((pair) => pair[field]))).toEqual([]);
  });

  it("mark traditional advice in both languages or in neither", () => {
    const mismatchedPairs = plantPairs.filter(
      ({ reasonAr, reasonEn }) =>
        TRADITION_AR.test(reasonAr) !== TRADITION_EN.test(reasonEn)
    );

    expect(mismatchedPairs).toEqual([]);
  });

  it.each([
    ["tomato", "basil", "companion"],
    ["tomato", "african-marigold", "companion"],
    ["tomato", "potato", "antagonist"],
    ["tomato", "fennel", "antagonist"],
    ["basil", "spearmint", "antagonist"],
  ])("relate %s to %s as %s", (firstId, secondId, expectedRelation) => {
    const pair = plantPairs.find(
      ({ plantIds }) =>
        plantIds.includes(firstId) && plantIds.includes(secondId)
    );

    expect(pair?.relation).toBe(expectedRelation);
  });
});
