import type { UserPlant } from "../garden/schemas";
import {
  buildSnapshot,
  FRIDAY,
  getCairoInstant,
  MONDAY,
  SUNDAY,
  WEDNESDAY,
} from "../test-utils/weather";

import { getWateringInput, type LastWatering } from "./getWateringInput";
import { computeWateringInterval } from "./interval";

function buildInput(
  overrides: Partial<UserPlant>,
  lastWatering: LastWatering | null = null
) {
  return getWateringInput({
    plant: {
      id: "plant",
      spaceId: "space",
      catalogPlantId: "basil",
      nickname: null,
      plantedAt: "2027-03-01",
      container: "large",
      archived: false,
      addedAt: getCairoInstant(MONDAY, 9),
      addedDate: MONDAY,
      initialWateredDate: null,
      baseWaterDaysOverride: null,
      postponement: null,
      ...overrides,
    },
    space: { outdoor: true, hasRainCover: false },
    catalogBaseWaterDays: 7,
    lastWatering,
  });
}

function buildWatering(date: string, hour = 9): LastWatering {
  return { date, at: getCairoInstant(date, hour) };
}

describe("getWateringInput", () => {
  const postponement = {
    at: getCairoInstant(WEDNESDAY, 10),
    untilDate: FRIDAY,
  };

  it("combines the plant, its space and the catalogue's base days", () => {
    expect(buildInput({})).toEqual({
      baseWaterDays: 7,
      container: "large",
      outdoor: true,
      hasRainCover: false,
      addedDate: MONDAY,
      lastWateredDate: null,
      postponedUntilDate: null,
    });
  });

  it.each([
    [2, 2],
    [12, 9],
  ])(
    "applies heat to an override of %i days, giving %i",
    (baseWaterDaysOverride, expected) => {
      const { intervalDays } = computeWateringInterval(
        buildInput({ baseWaterDaysOverride }),
        buildSnapshot({ maxTempC: 35 })
      );
      expect(intervalDays).toBe(expected);
    }
  );

  it.each([
    [MONDAY, null],
    [null, MONDAY],
    [MONDAY, SUNDAY],
    [SUNDAY, MONDAY],
  ])(
    "takes the later of the initial date %s and the log %s",
    (initialWateredDate, logDate) => {
      const input = buildInput(
        { initialWateredDate },
        logDate ? buildWatering(logDate) : null
      );
      expect(input.lastWateredDate).toBe(MONDAY);
    }
  );

  it("keeps a postponement of a plant without water logs", () => {
    expect(buildInput({ postponement }).postponedUntilDate).toBe(FRIDAY);
  });

  it("keeps a postponement made after the last watering", () => {
    const input = buildInput({ postponement }, buildWatering(WEDNESDAY, 9));
    expect(input.postponedUntilDate).toBe(FRIDAY);
  });

  it("clears a postponement at the next watering", () => {
    const input = buildInput({ postponement }, buildWatering(WEDNESDAY, 11));
    expect(input.postponedUntilDate).toBeNull();
  });
});
