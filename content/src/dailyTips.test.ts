import {
  normalizeSearchText,
  PLANT_CATEGORIES,
  SEASONS,
  WEATHER_CONDITIONS,
} from "@gharsa/domain";

import { dailyTips, plantFiles } from "./contentFiles";
import { findDuplicates } from "./test-utils/findDuplicates";

const TIP_COUNT = 120;
/** Enough for a month without a repeat when no condition matches. */
const MIN_UNCONDITIONAL_TIP_COUNT = 31;
/** Shorter than the schema's limit, to keep the Garden card compact. */
const MAX_TEXT_LENGTH = 100;

describe("tips", () => {
  it(`number ${TIP_COUNT}`, () => {
    expect(dailyTips.map((tip) => tip.id)).toHaveLength(TIP_COUNT);
  });

  it.each(["id", "textAr", "textEn"] as const)("have a unique %s", (field) => {
    const values = dailyTips.map((tip) => normalizeSearchText(tip[field]));

    expect(findDuplicates(values)).toEqual([]);
  });

  it.each(["textAr", "textEn"] as const)(
    `keep %s within ${MAX_TEXT_LENGTH} characters`,
    (field) => {
      expect(
        dailyTips.filter((tip) => tip[field].length > MAX_TEXT_LENGTH)
      ).toEqual([]);
    }
  );

  it("have no date", () => {
    expect(dailyTips.filter((tip) => tip.date !== null)).toEqual([]);
  });

  it("refer only to catalogue plants", () => {
    const knownIds = new Set(plantFiles.map((plant) => plant.id));

    expect(
      dailyTips.filter((tip) => tip.plantIds.some((id) => !knownIds.has(id)))
    ).toEqual([]);
  });

  it(`include at least ${MIN_UNCONDITIONAL_TIP_COUNT} without a condition`, () => {
    const unconditionalTips = dailyTips.filter((tip) =>
      [tip.seasons, tip.weatherConditions, tip.categories, tip.plantIds].every(
        (values) => values.length === 0
      )
    );

    expect(unconditionalTips.length).toBeGreaterThanOrEqual(
      MIN_UNCONDITIONAL_TIP_COUNT
    );
  });

  it.each([
    ["seasons", SEASONS],
    ["weatherConditions", WEATHER_CONDITIONS],
    ["categories", PLANT_CATEGORIES],
  ] as const)("cover all %s", (field, expectedValues) => {
    const coveredValues = dailyTips.flatMap<string>((tip) => tip[field]);

    expect(new Set(coveredValues)).toEqual(new Set(expectedValues));
  });
});
