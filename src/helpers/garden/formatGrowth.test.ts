import { i18n } from "@/i18n";

import { formatHeightChange } from "./formatGrowth";

describe("formatHeightChange", () => {
  it.each([
    [9, true, "\u2066+9\u2069 this week"],
    [0.3 - 0.1, true, "\u2066+0.2\u2069 this week"],
    [-4.5, false, "\u2066−4.5\u2069 since 7 May"],
    [0, false, "No change since 7 May"],
  ])("formats a difference of %d", (differenceCm, isWithinWeek, expected) => {
    const change = { differenceCm, isWithinWeek, baselineDate: "2027-05-07" };

    expect(formatHeightChange(i18n.getFixedT("en"), change, "2027-05-16")).toBe(
      expected
    );
  });
});
