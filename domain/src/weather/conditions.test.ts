import { buildSnapshot } from "../test-utils/weather";

import { getWeatherAdvice, getWeatherConditions } from "./conditions";

describe("getWeatherConditions", () => {
  it.each([
    [{ maxTempC: 31.9, meanHumidity: 79.9, rainLast24mm: 4.9 }, []],
    [{ maxTempC: 32, meanHumidity: 80 }, ["hot", "humid"]],
    [{ maxTempC: 8 }, ["cold"]],
    [{ rainLast24mm: 5 }, ["rainy"]],
    [{ rainNext24mm: 5 }, ["rainy"]],
  ])("describes %j as %j", (weather, expected) => {
    expect(getWeatherConditions(buildSnapshot(weather))).toEqual(expected);
  });

  it("finds no condition without weather", () => {
    expect(getWeatherConditions(null)).toEqual([]);
  });
});

describe("getWeatherAdvice", () => {
  it.each([
    [38, "extremeHeat"],
    [37.9, null],
    [8.1, null],
    [8, "cold"],
  ])("at a high of %d °C is %s", (maxTempC, expected) => {
    expect(getWeatherAdvice(buildSnapshot({ maxTempC }))).toBe(expected);
  });

  it("gives no advice without weather", () => {
    expect(getWeatherAdvice(null)).toBeNull();
  });
});
