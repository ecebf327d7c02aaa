import { i18n } from "@/i18n";

import { formatChallengeDates } from "./formatAchievements";

describe("formatChallengeDates", () => {
  it.each([
    ["2027-01-02", "2 January to 15 January"],
    ["2026-12-26", "26 December 2026 to 15 January 2027"],
  ])("writes a range from %s as %s", (firstDate, expected) => {
    const text = formatChallengeDates(
      i18n.getFixedT("en"),
      { firstDate, lastDate: "2027-01-15" },
      "2027-01-09"
    );

    expect(text.replace(/\s/g, " ")).toBe(expected);
  });
});
