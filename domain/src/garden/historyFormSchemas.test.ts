import { getFieldErrors } from "../test-utils/getFieldErrors";
import { getCairoInstant, MONDAY, TUESDAY } from "../test-utils/weather";

import {
  createCareLogFormSchema,
  createGrowthEntryFormSchema,
} from "./historyFormSchemas";

describe("createCareLogFormSchema", () => {
  const now = getCairoInstant(MONDAY, 9);
  const schema = createCareLogFormSchema(() => now);
  const input = {
    type: "harvest",
    at: now,
    quantity: "١٫٥",
    unit: "kg",
    note: " ",
  };

  it("converts a typed harvest to stored values", () => {
    expect(schema.parse(input)).toEqual({
      ...input,
      quantity: 1.5,
      note: null,
    });
  });

  it("ignores the hidden harvest fields of a watering", () => {
    expect(
      schema.parse({ ...input, type: "water", quantity: "abc" })
    ).toMatchObject({ quantity: null, unit: null });
  });

  it.each([
    ["", "g", "numberInvalid"],
    ["abc", "g", "numberInvalid"],
    ["1,500", "g", "numberAmbiguous"],
    ["0", "g", "quantityOutOfRange"],
    ["100001", "g", "quantityOutOfRange"],
    ["1.5", "pieces", "piecesNotWhole"],
  ])("reports a harvest of %j %s as %s", (quantity, unit, expected) => {
    expect(getFieldErrors(schema, { ...input, quantity, unit })).toEqual({
      quantity: expected,
    });
  });

  it("reports every invalid field at once", () => {
    const errors = getFieldErrors(schema, {
      ...input,
      at: now + 1,
      quantity: "",
      note: "🌱".repeat(151),
    });
    expect(errors).toEqual({
      at: "dateInFuture",
      quantity: "numberInvalid",
      note: "noteTooLong",
    });
  });

  it("reads the clock at validation, not at creation", () => {
    let currentInstant = now;
    const openFormSchema = createCareLogFormSchema(() => currentInstant);
    currentInstant += 60_000;
    expect(
      getFieldErrors(openFormSchema, { ...input, at: currentInstant })
    ).toEqual({});
  });
});

describe("createGrowthEntryFormSchema", () => {
  const schema = createGrowthEntryFormSchema(MONDAY);
  const input = { at: MONDAY, heightCm: " ", note: "", hasPhoto: false };

  it.each([
    ["a height", { heightCm: "12,5" }, { heightCm: 12.5, note: null }],
    ["a height of 0", { heightCm: "0" }, { heightCm: 0, note: null }],
    ["a note", { note: " A\nB " }, { heightCm: null, note: "A\nB" }],
    ["a photo", { hasPhoto: true }, { heightCm: null, note: null }],
  ])("accepts %s alone", (_description, fields, expected) => {
    expect(schema.parse({ ...input, ...fields })).toEqual({
      at: MONDAY,
      ...expected,
    });
  });

  it.each([
    [" ", "growthEntryEmpty"],
    ["tall", "numberInvalid"],
    ["1,500", "numberAmbiguous"],
    ["1000.5", "heightOutOfRange"],
  ])("reports a height of %j as %s", (heightCm, expected) => {
    expect(getFieldErrors(schema, { ...input, heightCm })).toEqual({
      heightCm: expected,
    });
  });

  it("refuses a future date", () => {
    expect(
      getFieldErrors(schema, { ...input, hasPhoto: true, at: TUESDAY })
    ).toEqual({ at: "dateInFuture" });
  });
});
