import { computeScenarioSchedule } from "../test-utils/schedule";
import {
  buildSnapshotAt,
  FRIDAY,
  MONDAY,
  SUNDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from "../test-utils/weather";

const SHELTERED_SPACES = [
  ["indoors", { outdoor: false }],
  ["under a cover", { hasRainCover: true }],
] as const;

describe("rain of 6 mm reported on Tuesday at 07:00", () => {
  const rainSnapshot = buildSnapshotAt(TUESDAY, 7, { rainLast24mm: 6 });
  const scenario = { today: TUESDAY, snapshots: [rainSnapshot] };

  it("counts as a watering on Monday", () => {
    expect(computeScenarioSchedule(scenario)).toMatchObject({
      dueDate: THURSDAY,
      cycleStartDate: MONDAY,
      reason: { rain: { date: MONDAY, mm: 6, hasMovedDate: true } },
    });
  });

  it("still counts after a dry snapshot", () => {
    const { dueDate } = computeScenarioSchedule({
      today: WEDNESDAY,
      snapshots: [rainSnapshot, buildSnapshotAt(WEDNESDAY, 8)],
    });
    expect(dueDate).toBe(THURSDAY);
  });

  it("still counts when the app is next opened on Friday", () => {
    const { dueDate } = computeScenarioSchedule({ ...scenario, today: FRIDAY });
    expect(dueDate).toBe(THURSDAY);
  });

  it.each(SHELTERED_SPACES)("is ignored %s", (_description, space) => {
    expect(computeScenarioSchedule({ ...scenario, ...space })).toMatchObject({
      dueDate: WEDNESDAY,
      reason: { rain: null },
    });
  });

  it("is not the last watering of a plant watered on the same date", () => {
    const { reason } = computeScenarioSchedule({
      ...scenario,
      lastWateredDate: MONDAY,
    });
    expect(reason.rain).toBeNull();
  });

  it("waters a plant that the gardener never watered", () => {
    const schedule = computeScenarioSchedule({
      ...scenario,
      lastWateredDate: null,
    });
    expect(schedule).toMatchObject({
      dueDate: THURSDAY,
      reason: { isNeverWatered: false },
    });
  });

  it("does not water a plant added afterwards as never watered", () => {
    const { dueDate } = computeScenarioSchedule({
      ...scenario,
      lastWateredDate: null,
      addedDate: TUESDAY,
    });
    expect(dueDate).toBe(TUESDAY);
  });

  it("claims no move if Still wet had already set that date", () => {
    const { reason } = computeScenarioSchedule({
      ...scenario,
      postponedUntilDate: THURSDAY,
    });
    expect(reason.rain?.hasMovedDate).toBe(false);
  });
});

describe("a rain forecast, for a plant due on Tuesday", () => {
  const FORECAST = { rainNext24mm: 8 };
  const scenario = {
    baseWaterDays: 2,
    snapshots: [buildSnapshotAt(MONDAY, 6, FORECAST)],
  };
  const dailyForecasts = [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY].map(
    (date) => buildSnapshotAt(date, 6, FORECAST)
  );

  it.each([
    [MONDAY, 6],
    [MONDAY, 22],
    [TUESDAY, 6],
  ])("adds one day when seen on %s at %i:00", (today, hour) => {
    const schedule = computeScenarioSchedule({
      ...scenario,
      today,
      hour,
      snapshots: [buildSnapshotAt(today, hour, FORECAST)],
    });
    expect(schedule).toMatchObject({
      dueDate: WEDNESDAY,
      reason: { forecast: { seenDate: today, mm: 8 } },
    });
  });

  it.each([
    ["two days early", SUNDAY],
    ["once the plant is overdue", WEDNESDAY],
  ])("is ignored when seen %s", (_description, today) => {
    const { dueDate } = computeScenarioSchedule({
      ...scenario,
      today,
      snapshots: [buildSnapshotAt(today, 6, FORECAST)],
    });
    expect(dueDate).toBe(TUESDAY);
  });

  it.each([
    [4.9, TUESDAY],
    [5, WEDNESDAY],
  ])("of %d mm gives %s", (rainNext24mm, expected) => {
    const { dueDate } = computeScenarioSchedule({
      ...scenario,
      snapshots: [buildSnapshotAt(MONDAY, 6, { rainNext24mm })],
    });
    expect(dueDate).toBe(expected);
  });

  it.each([TUESDAY, WEDNESDAY, FRIDAY])(
    "repeated all week has added only one day on %s",
    (today) => {
      const { dueDate } = computeScenarioSchedule({
        ...scenario,
        today,
        snapshots: dailyForecasts,
      });
      expect(dueDate).toBe(WEDNESDAY);
    }
  );

  it("keeps its day after a later snapshot withdraws it", () => {
    const { dueDate } = computeScenarioSchedule({
      ...scenario,
      snapshots: [...scenario.snapshots, buildSnapshotAt(MONDAY, 9)],
    });
    expect(dueDate).toBe(WEDNESDAY);
  });

  it.each(SHELTERED_SPACES)("is ignored %s", (_description, space) => {
    expect(computeScenarioSchedule({ ...scenario, ...space })).toMatchObject({
      dueDate: TUESDAY,
      reason: { forecast: null },
    });
  });

  it("also postpones the date that Still wet set", () => {
    const { dueDate } = computeScenarioSchedule({
      ...scenario,
      today: THURSDAY,
      postponedUntilDate: THURSDAY,
      snapshots: [buildSnapshotAt(THURSDAY, 6, FORECAST)],
    });
    expect(dueDate).toBe(FRIDAY);
  });

  it("adds no second day after Still wet", () => {
    const { dueDate } = computeScenarioSchedule({
      ...scenario,
      today: THURSDAY,
      postponedUntilDate: THURSDAY,
      snapshots: dailyForecasts,
    });
    expect(dueDate).toBe(THURSDAY);
  });
});
