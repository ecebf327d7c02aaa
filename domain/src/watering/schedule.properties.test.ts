import fc from "fast-check";

import { addDays, getDayDifference, HOUR_MS } from "../calendar/dates";
import { CONTAINERS } from "../garden/schemas";
import { buildSnapshot } from "../test-utils/weather";
import type { WeatherSnapshot } from "../weather/schemas";

import { computeWateringInterval } from "./interval";
import { computeWateringSchedule } from "./schedule";
import type { WateringInput } from "./types";
import { buildWeatherDays } from "./weatherDays";

const TODAY = "2027-05-16";
const TOMORROW = "2027-05-17";

function createDateArbitrary(minOffset: number, maxOffset: number) {
  return fc
    .integer({ min: minOffset, max: maxOffset })
    .map((dayCount) => addDays(TODAY, dayCount));
}

const plantArbitrary: fc.Arbitrary<WateringInput> = fc.record({
  baseWaterDays: fc.integer({ min: 1, max: 30 }),
  container: fc.constantFrom(...CONTAINERS),
  outdoor: fc.boolean(),
  hasRainCover: fc.boolean(),
  addedDate: createDateArbitrary(-30, 0),
  lastWateredDate: fc.option(createDateArbitrary(-30, 0)),
  postponedUntilDate: fc.option(createDateArbitrary(-3, 3), { freq: 2 }),
});

/** One snapshot a day at 06:00 UTC, from tomorrow backwards. */
const snapshotsArbitrary = fc
  .array(
    fc.record({
      maxTempC: fc.constantFrom(24, 35),
      meanHumidity: fc.constantFrom(50, 85),
      rainLast24mm: fc.nat(5),
      rainNext24mm: fc.constantFrom(0, 8),
    }),
    { minLength: 2, maxLength: 30, size: "max" }
  )
  .map((days) =>
    days.map((weather, dayIndex) =>
      buildSnapshot({
        ...weather,
        fetchedAt: Date.parse(addDays(TOMORROW, -dayIndex)) + 6 * HOUR_MS,
      })
    )
  );

function computeSchedule(
  plant: WateringInput,
  snapshots: WeatherSnapshot[],
  today = TODAY,
  clockDate = today
) {
  const now = Date.parse(clockDate) + 9 * HOUR_MS;
  const weatherDays = buildWeatherDays({ snapshots, timeZone: "UTC", now });
  return computeWateringSchedule({ ...plant, weatherDays, today });
}

function checkProperty(
  predicate: (plant: WateringInput, snapshots: WeatherSnapshot[]) => void
) {
  fc.assert(fc.property(plantArbitrary, snapshotsArbitrary, predicate), {
    numRuns: 300,
  });
}

describe("for any plant and weather", () => {
  it("a plant watered today is not due today", () => {
    checkProperty((plant, snapshots) => {
      const { dueDate } = computeSchedule(
        { ...plant, lastWateredDate: TODAY },
        snapshots
      );
      expect(getDayDifference(TODAY, dueDate)).toBeGreaterThan(0);
    });
  });

  it("an indoor schedule ignores the weather", () => {
    checkProperty((plant, snapshots) => {
      const indoorPlant = { ...plant, outdoor: false };
      expect(computeSchedule(indoorPlant, snapshots)).toEqual(
        computeSchedule(indoorPlant, [])
      );
    });
  });

  it("the order and repetition of snapshots change nothing", () => {
    checkProperty((plant, snapshots) => {
      const reorderedSnapshots = [...snapshots, ...snapshots].reverse();
      expect(computeSchedule(plant, reorderedSnapshots)).toEqual(
        computeSchedule(plant, snapshots)
      );
    });
  });

  it("an overdue plant keeps its date until it gets water", () => {
    checkProperty((plant, snapshots) => {
      const before = computeSchedule(plant, snapshots);
      const after = computeSchedule(plant, snapshots, TOMORROW);
      fc.pre(
        before.dueDate < TODAY && before.cycleStartDate === after.cycleStartDate
      );
      expect(after.dueDate).toBe(before.dueDate);
    });
  });

  it("a plant not yet due is not overdue the next day", () => {
    checkProperty((plant, snapshots) => {
      fc.pre(computeSchedule(plant, snapshots).dueDate > TODAY);
      const { dueDate } = computeSchedule(plant, snapshots, TOMORROW);
      expect(getDayDifference(TOMORROW, dueDate)).toBeGreaterThanOrEqual(0);
    });
  });

  it("the schedule as of a past date ignores later heat and forecasts", () => {
    checkProperty((plant, snapshots) => {
      const drySnapshots = snapshots.map((snapshot) => ({
        ...snapshot,
        rainLast24mm: 0,
      }));
      expect(computeSchedule(plant, drySnapshots, TODAY, TOMORROW)).toEqual(
        computeSchedule(plant, drySnapshots)
      );
    });
  });

  it("the reason accounts for every day of the cycle", () => {
    checkProperty((plant, snapshots) => {
      const { dueDate, cycleStartDate, reason } = computeSchedule(
        plant,
        snapshots
      );
      fc.pre(cycleStartDate !== null && !reason.isStillWet);
      expect(getDayDifference(cycleStartDate, dueDate)).toBe(
        computeWateringInterval(plant, null).intervalDays +
          reason.weatherShiftDays +
          (reason.forecast ? 1 : 0)
      );
    });
  });
});
