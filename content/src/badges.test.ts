import { BADGE_RULES } from "@gharsa/domain";

import { badges } from "./badges";
import { findDuplicates } from "./test-utils/findDuplicates";

describe("the badges", () => {
  it("number at least 18", () => {
    expect(badges.length).toBeGreaterThanOrEqual(18);
  });

  it("cover every rule", () => {
    expect(new Set(badges.map(({ rule }) => rule))).toEqual(
      new Set(BADGE_RULES)
    );
  });

  it("include a 3-day streak", () => {
    expect(badges).toContainEqual(
      expect.objectContaining({ rule: "streak", threshold: 3 })
    );
  });

  it.each(["id", "artwork", "titleAr", "titleEn"])(
    "each have their own %s",
    (field) => {
      expect(findDuplicates(badges.map((badge) => badge[field]))).toEqual([]);
    }
  );
});
