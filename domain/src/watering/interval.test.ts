import { buildSnapshot } from "../test-utils/weather";

import { computeWateringInterval } from "./interval";

const SNAPSHOTS = {
  mild: buildSnapshot({ maxTempC: 31.9, meanHumidity: 79.9 }),
  hot: buildSnapshot({ maxTempC: 32 }),
  humid: buildSnapshot({ meanHumidity: 80 }),
  hotAndHumid: buildSnapshot({ maxTempC: 34, meanHumidity: 85 }),
};

describe("computeWateringInterval", () => {
  it.each([
    [4, "medium", "mild", 3],
    [10, "medium", "mild", 9],
    [5, "small", "mild", 4],
    [20, "small", "hot", 11],
    [15, "ground", "hot", 14],
    [3, "medium", "hot", 2],
    [1, "small", "hot", 1],
    [10, "large", "humid", 12],
    [5, "large", "hotAndHumid", 5],
  ] as const)(
    "rounds base %i, %s, %s once, half up, to %i",
    (baseWaterDays, container, weather, expected) => {
      const input = { baseWaterDays, container, outdoor: true };
      expect(
        computeWateringInterval(input, SNAPSHOTS[weather]).intervalDays
      ).toBe(expected);
    }
  );

  it("names each factor with the value behind it", () => {
    const { factors } = computeWateringInterval(
      { baseWaterDays: 3, container: "medium", outdoor: true },
      SNAPSHOTS.hotAndHumid
    );
    expect(factors).toEqual([
      { code: "container", changePercent: -15, container: "medium" },
      { code: "heat", changePercent: -25, maxTempC: 34 },
      { code: "humidity", changePercent: 20, meanHumidity: 85 },
    ]);
  });

  it("applies only the container indoors", () => {
    const interval = computeWateringInterval(
      { baseWaterDays: 10, container: "small", outdoor: false },
      SNAPSHOTS.hotAndHumid
    );
    expect(interval).toMatchObject({
      intervalDays: 7,
      factors: [{ code: "container" }],
    });
  });
});
