import { buildOrder } from "../test-utils/shop";

import { getLocalDayRange, summarizeDeliveries } from "./daySummary";

describe("getLocalDayRange", () => {
  it.each([
    ["2027-01-10", "Asia/Riyadh", "2027-01-09T21:00Z", "2027-01-10T21:00Z"],
    // The dates of the clock changes have 23 and 25 hours.
    ["2027-04-30", "Africa/Cairo", "2027-04-29T22:00Z", "2027-04-30T21:00Z"],
    ["2027-10-28", "Africa/Cairo", "2027-10-27T21:00Z", "2027-10-28T22:00Z"],
  ])("spans %s in %s", (date, timeZone, start, end) => {
    expect(getLocalDayRange(date, timeZone)).toEqual({
      start: Date.parse(start),
      end: Date.parse(end),
    });
  });
});

describe("summarizeDeliveries", () => {
  const summary = summarizeDeliveries([
    buildOrder(["delivered"], { totalMinor: 5000, cashCollectedMinor: 5000 }),
    buildOrder(["delivered"], { totalMinor: 3050, cashCollectedMinor: 3000 }),
    buildOrder(["delivered"], {
      currency: "JOD",
      totalMinor: 2500,
      cashCollectedMinor: 2500,
    }),
    buildOrder(["refused"]),
  ]);

  it("counts delivered and refused orders", () => {
    expect(summary).toMatchObject({ deliveredCount: 3, refusedCount: 1 });
  });

  it("totals the cash of delivered orders per currency", () => {
    expect(summary.cashTotals).toEqual([
      { currency: "EGP", collectedMinor: 8000, expectedMinor: 8050 },
      { currency: "JOD", collectedMinor: 2500, expectedMinor: 2500 },
    ]);
  });
});
