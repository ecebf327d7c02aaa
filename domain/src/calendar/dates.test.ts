import fc from "fast-check";

import {
  addDays,
  getDateParts,
  getDayDifference,
  getWeekdayIndex,
} from "./dates";

describe("addDays", () => {
  it.each([
    ["2027-12-31", 1, "2028-01-01"],
    ["2028-02-28", 1, "2028-02-29"],
    ["2027-03-01", -1, "2027-02-28"],
  ])("moves %s by %i to %s", (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });
});

describe("getDayDifference", () => {
  it("is the inverse of addDays", () => {
    fc.assert(
      fc.property(fc.integer({ min: -30_000, max: 30_000 }), (dayCount) => {
        const toDate = addDays("2027-05-16", dayCount);
        expect(getDayDifference("2027-05-16", toDate)).toBe(dayCount);
      })
    );
  });
});

describe("getWeekdayIndex", () => {
  it("counts from Sunday to Saturday", () => {
    expect(["2027-05-16", "2027-05-22"].map(getWeekdayIndex)).toEqual([0, 6]);
  });
});

describe("getDateParts", () => {
  it("numbers months from 1", () => {
    expect(getDateParts("2027-01-31")).toEqual({
      year: 2027,
      month: 1,
      day: 31,
    });
  });
});
