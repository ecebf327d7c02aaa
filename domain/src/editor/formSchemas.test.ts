import { buildCatalogPlant } from "../test-utils/catalog";
import { getFieldErrors } from "../test-utils/getFieldErrors";

import { getCatalogPlantFormInput } from "./formInputs";
import { catalogPlantFormSchema } from "./formSchemas";

const INPUT = getCatalogPlantFormInput(buildCatalogPlant({ minTempC: 20 }));

describe("the catalogue plant form", () => {
  it.each([
    ["baseWaterDays", " ١٢ ", 12],
    ["minTempC", "-5", -5],
    ["minTempC", "\u200F−٥", -5],
    ["minTempC", "-0", 0],
    ["minPotLitres", "2,5", 2.5],
    ["daysToHarvest", " ", null],
    ["synonymsAr", "حبق، مشموم,حبق؛\n", ["حبق", "مشموم"]],
  ])("reads %s %j as %j", (field, text, expectedValue) => {
    const plant = catalogPlantFormSchema.parse({ ...INPUT, [field]: text });

    expect(plant[field]).toEqual(expectedValue);
  });

  it.each([
    ["nameAr", "contentRequired", " \u200F"],
    ["nameEn", "contentTooLong", "a".repeat(81)],
    ["synonymsEn", "synonymsTooLong", "a".repeat(81)],
    ["baseWaterDays", "waterDaysOutOfRange", ""],
    ["baseWaterDays", "waterDaysOutOfRange", "2.5"],
    ["minTempC", "minTempOutOfRange", "-11"],
    ["maxTempC", "temperatureRangeReversed", "18"],
    ["spacingCm", "numberAmbiguous", "1,200"],
    ["daysToHarvest", "harvestDaysOutOfRange", "soon"],
  ])("reports %s as %s (case %#)", (field, expectedMessage, text) => {
    expect(
      getFieldErrors(catalogPlantFormSchema, { ...INPUT, [field]: text })
    ).toEqual({ [field]: expectedMessage });
  });
});
