import { getLocalDate } from "../calendar/timeZones";
import { getReminderInstant } from "../reminders/planReminders";
import { computeScenarioSchedule } from "../test-utils/schedule";
import {
  buildSnapshotAt,
  CAIRO_TIME_ZONE,
  FRIDAY,
  getCairoInstant,
  MONDAY,
  SATURDAY,
  SUNDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from "../test-utils/weather";

const HOT = { maxTempC: 35 };

describe("the due date", () => {
  it("is the last watering plus the interval, container included", () => {
    const schedule = computeScenarioSchedule({
      baseWaterDays: 4,
      container: "medium",
    });
    expect(schedule).toMatchObject({
      cycleStartDate: SUNDAY,
      intervalDays: 3,
      dueDate: WEDNESDAY,
    });
  });

  it("counts calendar days across a clock change", () => {
    const wateredAt = getCairoInstant("2027-04-27", 23, 30);
    const today = getLocalDate(wateredAt, CAIRO_TIME_ZONE);
    const { dueDate } = computeScenarioSchedule({
      lastWateredDate: today,
      today,
    });
    expect(getReminderInstant(dueDate, CAIRO_TIME_ZONE)).toBe(
      Date.parse("2027-04-30T05:00Z")
    );
  });

  it("is the day of adding for a plant never watered", () => {
    const schedule = computeScenarioSchedule({
      lastWateredDate: null,
      addedDate: MONDAY,
      today: FRIDAY,
    });
    expect(schedule).toMatchObject({
      dueDate: MONDAY,
      cycleStartDate: null,
      reason: { isNeverWatered: true },
    });
  });

  it.each([TUESDAY, WEDNESDAY, THURSDAY])(
    "stays the same when midnight starts %s",
    (today) => {
      expect(computeScenarioSchedule({ today, hour: 0 }).dueDate).toBe(
        WEDNESDAY
      );
    }
  );

  it("stays in the past for a plant last watered years ago", () => {
    const { dueDate } = computeScenarioSchedule({
      lastWateredDate: "2021-01-01",
    });
    expect(dueDate).toBe("2021-01-04");
  });
});

describe("heat and humidity", () => {
  it("shorten the interval in today's heat", () => {
    const schedule = computeScenarioSchedule({
      baseWaterDays: 8,
      snapshots: [buildSnapshotAt(MONDAY, 6, HOT)],
    });
    expect(schedule).toMatchObject({
      dueDate: SATURDAY,
      intervalDays: 6,
      reason: { weatherShiftDays: -2, isWeatherUnavailable: false },
    });
  });

  it("lengthen the interval in today's humidity", () => {
    const schedule = computeScenarioSchedule({
      snapshots: [buildSnapshotAt(MONDAY, 6, { meanHumidity: 85 })],
    });
    expect(schedule).toMatchObject({
      dueDate: THURSDAY,
      reason: { weatherShiftDays: 1 },
    });
  });

  it("are unavailable when the snapshot is 25 hours old", () => {
    const schedule = computeScenarioSchedule({
      baseWaterDays: 8,
      snapshots: [buildSnapshotAt(SUNDAY, 8, HOT)],
    });
    expect(schedule).toMatchObject({
      intervalDays: 8,
      reason: { isWeatherUnavailable: true },
    });
  });

  it("are not reported as unavailable for an indoor plant", () => {
    const { reason } = computeScenarioSchedule({ outdoor: false });
    expect(reason.isWeatherUnavailable).toBe(false);
  });

  it("apply under a rain cover", () => {
    const { dueDate } = computeScenarioSchedule({
      hasRainCover: true,
      snapshots: [buildSnapshotAt(MONDAY, 6, HOT)],
    });
    expect(dueDate).toBe(TUESDAY);
  });

  it("are named without a move when rounding absorbs them", () => {
    const { reason } = computeScenarioSchedule({
      baseWaterDays: 4,
      container: "medium",
      snapshots: [buildSnapshotAt(MONDAY, 6, { maxTempC: 42 })],
    });
    expect(reason).toMatchObject({
      baseWaterDays: 4,
      factors: [{ code: "container" }, { code: "heat", maxTempC: 42 }],
      intervalDays: 3,
      weatherShiftDays: 0,
    });
  });

  it("make a plant due today, not overdue, when heat arrives late", () => {
    const schedule = computeScenarioSchedule({
      baseWaterDays: 8,
      lastWateredDate: "2027-05-10",
      snapshots: [buildSnapshotAt(MONDAY, 6, HOT)],
    });
    expect(schedule).toMatchObject({
      dueDate: MONDAY,
      reason: { weatherShiftDays: -1 },
    });
  });
});

describe("a plant that became due on a hot Wednesday", () => {
  const scenario = {
    baseWaterDays: 6,
    container: "small" as const,
    today: THURSDAY,
    snapshots: [
      buildSnapshotAt(WEDNESDAY, 6, HOT),
      buildSnapshotAt(THURSDAY, 6),
    ],
  };

  it("is overdue on a cool Thursday", () => {
    expect(computeScenarioSchedule(scenario).dueDate).toBe(WEDNESDAY);
  });

  it("explains its date with Wednesday's weather", () => {
    expect(computeScenarioSchedule(scenario).reason).toMatchObject({
      weatherDate: WEDNESDAY,
      intervalDays: 3,
      weatherShiftDays: -1,
    });
  });

  it("takes its next interval from Thursday's weather", () => {
    expect(computeScenarioSchedule(scenario).intervalDays).toBe(4);
  });

  it("stays due if the phone has been offline since Tuesday evening", () => {
    const { dueDate } = computeScenarioSchedule({
      ...scenario,
      snapshots: [buildSnapshotAt(TUESDAY, 20, HOT)],
    });
    expect(dueDate).toBe(WEDNESDAY);
  });
});

describe("Still wet", () => {
  it("moves a plant due today to the chosen date", () => {
    const schedule = computeScenarioSchedule({
      today: WEDNESDAY,
      postponedUntilDate: FRIDAY,
    });
    expect(schedule).toMatchObject({
      dueDate: FRIDAY,
      cycleStartDate: SUNDAY,
      reason: { isStillWet: true },
    });
  });

  it("never brings a watering forward", () => {
    const schedule = computeScenarioSchedule({ postponedUntilDate: TUESDAY });
    expect(schedule).toMatchObject({
      dueDate: WEDNESDAY,
      reason: { isStillWet: false },
    });
  });

  it("leaves no move for heat to claim", () => {
    const { reason } = computeScenarioSchedule({
      postponedUntilDate: FRIDAY,
      snapshots: [buildSnapshotAt(MONDAY, 6, HOT)],
    });
    expect(reason.weatherShiftDays).toBe(0);
  });
});
