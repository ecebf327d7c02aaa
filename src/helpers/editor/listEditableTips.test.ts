import { buildDailyTip } from "../../../domain/src/test-utils/catalog";

import { listEditableTips } from "./listEditableTips";

const TODAY = "2027-05-16";

describe("listEditableTips", () => {
  it("orders upcoming dates, the rotation, then past dates", () => {
    const tips = ["2027-01-01", null, "2027-06-01", TODAY].map((date) =>
      buildDailyTip({ date })
    );

    expect(listEditableTips(tips, "", TODAY).map(({ date }) => date)).toEqual([
      TODAY,
      "2027-06-01",
      null,
      "2027-01-01",
    ]);
  });

  it("matches Arabic text without its hamza", () => {
    const tip = buildDailyTip({ textAr: "امسح الأوراق" });

    expect(listEditableTips([buildDailyTip(), tip], "الاوراق", TODAY)).toEqual([
      tip,
    ]);
  });
});
