import { addDays } from "../calendar/dates";
import { getFieldErrors } from "../test-utils/getFieldErrors";
import { MONDAY, TUESDAY } from "../test-utils/weather";

import {
  absenceFormSchema,
  createPlantFormSchema,
  spaceFormSchema,
} from "./formSchemas";

describe("spaceFormSchema", () => {
  const input = { type: "balcony", outdoor: true, hasRainCover: false };

  it("measures the name after cleaning it", () => {
    const name = "n".repeat(40);
    expect(spaceFormSchema.parse({ ...input, name: ` ${name}\u200F` })).toEqual(
      { ...input, name }
    );
  });

  it.each([
    ["spaces and direction marks only", " \u200F ", "spaceNameRequired"],
    ["41 letters", "n".repeat(41), "spaceNameTooLong"],
    ["42 UTF-16 units of emoji", "🌱".repeat(21), "spaceNameTooLong"],
  ])("refuses a name of %s", (_description, name, expected) => {
    expect(getFieldErrors(spaceFormSchema, { ...input, name })).toEqual({
      name: expected,
    });
  });
});

describe("createPlantFormSchema", () => {
  const schema = createPlantFormSchema(MONDAY);
  const input = {
    nickname: "Pesto",
    spaceId: "7b0f6f0e-3c1d-4a52-9d55-0c6f1b8e2a11",
    plantedAt: MONDAY,
    container: "medium",
    baseWaterDaysOverride: null,
    initialWateredDate: null,
  };

  it("accepts a plant that was planted today and never watered", () => {
    expect(schema.parse(input)).toEqual(input);
  });

  it("stores a blank nickname as null", () => {
    expect(schema.parse({ ...input, nickname: "  " }).nickname).toBeNull();
  });

  it.each([
    ["nickname", "nicknameTooLong", "🌱".repeat(21)],
    ["plantedAt", "dateInFuture", TUESDAY],
    ["initialWateredDate", "dateInFuture", TUESDAY],
  ])("reports %s as %s", (field, expected, value) => {
    expect(getFieldErrors(schema, { ...input, [field]: value })).toEqual({
      [field]: expected,
    });
  });

  it.each([0, 31, 2.5])(
    "refuses an override of %d days",
    (baseWaterDaysOverride) => {
      expect(
        getFieldErrors(schema, { ...input, baseWaterDaysOverride })
      ).toHaveProperty("baseWaterDaysOverride");
    }
  );
});

describe("absenceFormSchema", () => {
  it.each([
    ["accepts a single day", 0, {}],
    ["accepts 60 days", 59, {}],
    ["refuses 61 days", 60, { toDate: "dateRangeTooLong" }],
    ["refuses a reversed range", -1, { toDate: "dateRangeReversed" }],
  ])("%s", (_description, dayOffset, expected) => {
    const input = { fromDate: MONDAY, toDate: addDays(MONDAY, dayOffset) };
    expect(getFieldErrors(absenceFormSchema, input)).toEqual(expected);
  });
});
