import { getLocalDate } from "../calendar/timeZones";
import type { CareDay } from "../garden/schemas";
import { computeScenarioSchedule } from "../test-utils/schedule";
import {
  FRIDAY,
  MONDAY,
  SUNDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
} from "../test-utils/weather";

import { computeStreak } from "./computeStreak";

/** Care on each of `dates`, with a plant due that same day. */
function buildCareDays(...dates: string[]): CareDay[] {
  return dates.map((date) => ({ date, earliestDueDate: date }));
}

function computeStreakOn(
  today: string,
  careDays: CareDay[],
  earliestDueDate: string | null = today
) {
  return computeStreak({ careDays, today, earliestDueDate });
}

describe("computeStreak", () => {
  const threeCareDays = buildCareDays(SUNDAY, MONDAY, TUESDAY);

  it("is 0 without care", () => {
    expect(computeStreakOn(MONDAY, [])).toBe(0);
  });

  it("counts consecutive dates in any order", () => {
    const careDays = buildCareDays(TUESDAY, SUNDAY, MONDAY);
    expect(computeStreakOn(TUESDAY, careDays)).toBe(3);
  });

  it("counts a date once", () => {
    expect(computeStreakOn(MONDAY, buildCareDays(MONDAY, MONDAY))).toBe(1);
  });

  it("counts consecutive dates while another plant is overdue", () => {
    const careDays = [MONDAY, TUESDAY].map((date) => ({
      date,
      earliestDueDate: SUNDAY,
    }));
    expect(computeStreakOn(TUESDAY, careDays, SUNDAY)).toBe(2);
  });

  it.each([
    ["continues over a gap with nothing due", WEDNESDAY, 2],
    ["continues over a gap with no plants", null, 2],
    ["restarts after a gap with a plant due", TUESDAY, 1],
    ["restarts after a gap with a plant overdue", SUNDAY, 1],
  ])("%s", (_description, earliestDueDate, expected) => {
    const careDays = [
      ...buildCareDays(MONDAY),
      { date: WEDNESDAY, earliestDueDate },
    ];
    expect(computeStreakOn(WEDNESDAY, careDays)).toBe(expected);
  });

  it("does not count today as missed before it ends", () => {
    expect(computeStreakOn(WEDNESDAY, threeCareDays, TUESDAY)).toBe(3);
  });

  it("holds while nothing has been due since the last care", () => {
    expect(computeStreakOn(FRIDAY, threeCareDays, FRIDAY)).toBe(3);
  });

  it("ends once a due day has passed without care", () => {
    expect(computeStreakOn(THURSDAY, threeCareDays, WEDNESDAY)).toBe(0);
  });

  it("holds while Still wet postpones the only due plant", () => {
    const { dueDate } = computeScenarioSchedule({
      today: FRIDAY,
      postponedUntilDate: FRIDAY,
    });
    expect(computeStreakOn(FRIDAY, threeCareDays, dueDate)).toBe(3);
  });

  it("loses one day when today's only log is undone", () => {
    expect(computeStreakOn(TUESDAY, threeCareDays.slice(0, -1))).toBe(2);
  });

  it("counts logs on both sides of local midnight as two days", () => {
    const dates = ["2027-05-16T20:50Z", "2027-05-16T21:10Z"].map((utcTime) =>
      getLocalDate(Date.parse(utcTime), "Asia/Riyadh")
    );
    expect(computeStreakOn(MONDAY, buildCareDays(...dates))).toBe(2);
  });

  it("ignores dates after today", () => {
    expect(computeStreakOn(MONDAY, threeCareDays)).toBe(2);
  });
});
