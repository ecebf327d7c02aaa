import { getDailyHeights, getHeightChange } from "./growthHistory";

const TODAY = "2027-05-16";

function buildMeasurements(heightsByDate: Record<string, number>) {
  return Object.entries(heightsByDate).map(([date, heightCm]) => ({
    date,
    heightCm,
  }));
}

describe("getDailyHeights", () => {
  it("keeps the last height of a day", () => {
    expect(
      getDailyHeights([
        { at: TODAY, heightCm: 12 },
        { at: TODAY, heightCm: 10 },
      ])
    ).toEqual([{ date: TODAY, heightCm: 10 }]);
  });

  it("skips a missing height but not a height of 0", () => {
    expect(
      getDailyHeights([
        { at: TODAY, heightCm: 0 },
        { at: TODAY, heightCm: null },
      ])
    ).toEqual([{ date: TODAY, heightCm: 0 }]);
  });
});

describe("getHeightChange", () => {
  it("is null for a single measurement", () => {
    expect(
      getHeightChange(buildMeasurements({ [TODAY]: 5 }), TODAY)
    ).toBeNull();
  });

  it("counts from the first measurement of the past week", () => {
    const measurements = buildMeasurements({
      "2027-05-08": 40,
      "2027-05-09": 49,
      "2027-05-14": 55,
      [TODAY]: 58,
    });

    expect(getHeightChange(measurements, TODAY)).toEqual({
      differenceCm: 9,
      baselineDate: "2027-05-09",
      isWithinWeek: true,
    });
  });

  it("counts from the previous measurement if that is older than a week", () => {
    const measurements = buildMeasurements({
      "2027-03-01": 10,
      "2027-05-08": 40,
      [TODAY]: 30,
    });

    expect(getHeightChange(measurements, TODAY)).toEqual({
      differenceCm: -10,
      baselineDate: "2027-05-08",
      isWithinWeek: false,
    });
  });
});
