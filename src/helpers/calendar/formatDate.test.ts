import { i18n } from "@/i18n";

import { formatDate, formatLongDate, formatTime } from "./formatDate";

const TODAY = "2027-05-16";
const t = i18n.getFixedT("en");

it("writes an Arabic date in the Gregorian calendar with the digits 0-9", () => {
  expect(formatLongDate(i18n.getFixedT("ar"), TODAY, TODAY)).toBe(
    "الأحد 16 مايو"
  );
});

it("adds the year to a date of another year", () => {
  expect(formatDate(t, "2026-12-31", TODAY)).toBe("31 December 2026");
});

it.each([
  ["2027-05-15T21:05:00Z", "12:05 am"],
  ["2027-05-16T09:00:00Z", "12:00 pm"],
  ["2027-05-16T17:30:00Z", "8:30 pm"],
])("writes %s as %s in Cairo", (isoInstant, expectedTime) => {
  expect(formatTime(t, Date.parse(isoInstant), "Africa/Cairo")).toBe(
    expectedTime
  );
});
