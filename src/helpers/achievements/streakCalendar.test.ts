import { buildCalendarWeeks, getNextMonthStart } from "./streakCalendar";

function buildWeeks(options = {}) {
  return buildCalendarWeeks({
    monthStart: "2027-05-01",
    careDays: [],
    today: "2027-05-06",
    hasCurrentStreak: false,
    language: "en",
    ...options,
  });
}

describe("the streak calendar", () => {
  it.each([
    ["en", "2027-04-26", "2027-06-06"],
    ["ar", "2027-05-01", "2027-06-04"],
  ])("in %s runs from %s to %s", (language, firstDate, lastDate) => {
    const days = buildWeeks({ language }).flat();

    expect([days[0].date, days.at(-1).date]).toEqual([firstDate, lastDate]);
  });

  it.each([
    [false, [1, 4]],
    [true, [1, 4, 5, 6]],
  ])(
    "with hasCurrentStreak %s, joins only the days %j",
    (hasCurrentStreak, expectedDays) => {
      const careDays = [
        { date: "2027-05-01", earliestDueDate: null },
        { date: "2027-05-04", earliestDueDate: "2027-05-03" },
      ];

      const streakDates = buildWeeks({ careDays, hasCurrentStreak })
        .flat()
        .filter((day) => day.isInStreak)
        .map((day) => day.date);

      expect(streakDates).toEqual(expectedDays.map((day) => `2027-05-0${day}`));
    }
  );

  it.each([
    ["2027-02-01", "2027-03-01"],
    ["2027-12-01", "2028-01-01"],
  ])("follows %s with %s", (monthStart, expectedDate) => {
    expect(getNextMonthStart(monthStart)).toBe(expectedDate);
  });
});
