import { i18n } from "@/i18n";

import {
  findUpcomingMonth,
  formatSowingMonths,
  MONTH_NUMBERS,
} from "./formatSowing";

describe("formatSowingMonths", () => {
  it.each([
    { months: [4], expected: "April" },
    { months: [3, 4, 5], expected: "March to May" },
    { months: [2, 3, 9], expected: "February to March, September" },
    { months: [11, 12], expected: "November to December" },
    { months: [1, 2, 6, 11, 12], expected: "June, November to February" },
    { months: MONTH_NUMBERS, expected: "All year round" },
    { months: [], expected: "Not usually grown in this climate" },
  ])("formats $months as $expected", ({ months, expected }) => {
    expect(formatSowingMonths(i18n.getFixedT("en"), months)).toBe(expected);
  });

  it("joins Arabic ranges with an Arabic comma and a conjunction", () => {
    expect(formatSowingMonths(i18n.getFixedT("ar"), [2, 3, 9])).toBe(
      "من فبراير إلى مارس، وسبتمبر"
    );
  });
});

describe("findUpcomingMonth", () => {
  it.each([
    { startMonth: 3, expected: 3 },
    { startMonth: 4, expected: 9 },
    { startMonth: 10, expected: 2 },
  ])("returns $expected from month $startMonth", ({ startMonth, expected }) => {
    expect(findUpcomingMonth([2, 3, 9], startMonth)).toBe(expected);
  });
});
