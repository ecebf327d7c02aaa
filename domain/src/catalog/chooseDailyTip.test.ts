import { addDays } from "../calendar/dates";
import { buildCatalogPlant, buildDailyTip } from "../test-utils/catalog";

import { chooseDailyTip } from "./chooseDailyTip";
import type { DailyTip, WeatherCondition } from "./schemas";

const TODAY = "2027-05-16";
const PLANTS = [buildCatalogPlant({ id: "basil", category: "herb" })];

function buildTips(
  prefix: string,
  tipCount: number,
  overrides: Partial<DailyTip> = {}
) {
  return Array.from({ length: tipCount }, (_, index) =>
    buildDailyTip({ id: `${prefix}-${index}`, ...overrides })
  );
}

function chooseTipId(
  tips: DailyTip[],
  dayOffset = 0,
  weather: WeatherCondition = "hot"
) {
  return chooseDailyTip({
    tips,
    today: addDays(TODAY, dayOffset),
    season: "spring",
    weatherConditions: [weather],
    plants: PLANTS,
  })?.id;
}

function chooseTipIds(tips: DailyTip[], dayCount: number) {
  return Array.from({ length: dayCount }, (_, day) => chooseTipId(tips, day));
}

describe("chooseDailyTip", () => {
  const mixedTips = [
    ...buildTips("general", 21),
    ...buildTips("hot", 21, { weatherConditions: ["hot"] }),
  ];

  it("prefers a tip dated today", () => {
    const datedTip = buildDailyTip({ id: "dated", date: TODAY });
    expect(chooseTipId([...mixedTips, datedTip])).toBe("dated");
  });

  it("never shows a tip dated another day", () => {
    expect(chooseTipId([buildDailyTip({ date: TODAY })], 1)).toBeUndefined();
  });

  it.each<Partial<DailyTip>>([
    { seasons: ["winter"] },
    { weatherConditions: ["rainy"] },
    { categories: ["succulent"] },
    { plantIds: ["tomato"] },
  ])("skips a tip whose condition %j is not met", (condition) => {
    const tips = [
      buildDailyTip({ id: "other", ...condition }),
      buildDailyTip({
        id: "fitting",
        seasons: ["spring", "summer"],
        weatherConditions: ["hot"],
        categories: ["herb"],
        plantIds: ["basil"],
      }),
    ];
    expect(chooseTipIds(tips, 2)).toEqual(["fitting", "fitting"]);
  });

  it("returns an undated tip even if none fits", () => {
    const tips = buildTips("winter", 1, { seasons: ["winter"] });
    expect(chooseTipId(tips)).toBe("winter-0");
  });

  it("does not depend on the order of the tips", () => {
    expect(chooseTipIds([...mixedTips].reverse(), 14)).toEqual(
      chooseTipIds(mixedTips, 14)
    );
  });

  it("shows specific tips more than twice as often as general ones", () => {
    const ids = chooseTipIds(mixedTips, 300);
    const specificIds = ids.filter((id) => id?.startsWith("hot"));
    expect(specificIds.length).toBeGreaterThan(200);
  });

  it.each([2, 6, 7, 30])(
    "does not repeat on consecutive days with %i tips",
    (tipCount) => {
      const ids = chooseTipIds(buildTips("general", tipCount), 60);
      expect(ids.filter((id, index) => id === ids[index - 1])).toEqual([]);
    }
  );

  it("does not repeat within a week of changing weather", () => {
    const ids = Array.from({ length: 7 }, (_, day) =>
      chooseTipId(mixedTips, day, day % 2 === 0 ? "hot" : "rainy")
    );
    expect(new Set(ids).size).toBe(7);
  });
});
