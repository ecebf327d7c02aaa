import { buildCatalogPlant } from "../test-utils/catalog";

import { getSeason, getSowingMonths, suggestClimate } from "./climate";

describe("suggestClimate", () => {
  it.each([
    ["Cairo", "hotArid", 30.1, 31.2],
    ["Riyadh", "hotArid", 24.7, 46.7],
    ["Baghdad", "hotArid", 33.3, 44.4],
    ["Dubai", "hotArid", 25.1, 55.3],
    ["Biskra", "hotArid", 34.9, 5.7],
    ["Phoenix", "hotArid", 33.4, -112.1],
    ["Amman", "mediterranean", 32, 35.9],
    ["Beirut", "mediterranean", 33.9, 35.5],
    ["Tunis", "mediterranean", 36.8, 10.2],
    ["Casablanca", "mediterranean", 33.6, -7.6],
    ["Alexandria", "mediterranean", 31.2, 29.9],
    ["Rome", "mediterranean", 41.9, 12.5],
    ["Los Angeles", "mediterranean", 34.1, -118.2],
    ["Cape Town", "mediterranean", -33.9, 18.4],
    ["London", "temperate", 51.5, -0.1],
    ["New York", "temperate", 40.7, -74],
    ["Wellington", "temperate", -41.3, 174.8],
  ])("classifies %s as %s", (_city, expected, lat, lon) => {
    expect(suggestClimate({ lat, lon })).toBe(expected);
  });

  it("is hot and arid without a location", () => {
    expect(suggestClimate(null)).toBe("hotArid");
  });
});

describe("getSowingMonths", () => {
  const plant = buildCatalogPlant({
    sowingMonths: { hotArid: [10], mediterranean: [3, 6, 7], temperate: [5] },
  });

  it("returns the months of the given climate", () => {
    expect(getSowingMonths(plant, "mediterranean", false)).toEqual([3, 6, 7]);
  });

  it("shifts by six months in the southern hemisphere", () => {
    expect(getSowingMonths(plant, "mediterranean", true)).toEqual([1, 9, 12]);
  });
});

describe("getSeason", () => {
  it.each([
    ["2027-02-28", "winter", "summer"],
    ["2027-03-01", "spring", "autumn"],
    ["2027-06-01", "summer", "winter"],
    ["2027-09-01", "autumn", "spring"],
    ["2027-12-01", "winter", "summer"],
  ])("on %s is %s in the north and %s in the south", (date, ...expected) => {
    expect([getSeason(date, false), getSeason(date, true)]).toEqual(expected);
  });
});
