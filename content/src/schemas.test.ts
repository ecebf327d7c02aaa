import {
  catalogPlantSchema,
  dailyTipSchema,
  gardeningTopicSchema,
  plantProblemSchema,
} from "@gharsa/domain";
import * as z from "@gharsa/libraries/zod";

import { gardeningTopics, plantProblems } from "./assistantFiles";
import { dailyTips, plantFiles, plantPairs } from "./contentFiles";
import { plantFileSchema, type PlantPair, plantPairSchema } from "./schemas";

import { catalogPlants } from "./index";

function listSchemaErrors(
  schema: z.ZodType,
  entries: ({ id: string } | PlantPair)[]
) {
  return entries.flatMap((entry) => {
    const { error } = schema.safeParse(entry);
    const label = "id" in entry ? entry.id : entry.plantIds.join(" + ");
    return error ? [`${label}: ${z.prettifyError(error)}`] : [];
  });
}

describe("content schemas", () => {
  it("accept every plant file", () => {
    expect(listSchemaErrors(plantFileSchema, plantFiles)).toEqual([]);
  });

  it("accept every pair", () => {
    expect(listSchemaErrors(plantPairSchema, plantPairs)).toEqual([]);
  });

  it("accept every plant joined with its pairs", () => {
    expect(listSchemaErrors(catalogPlantSchema, catalogPlants)).toEqual([]);
  });

  it("accept every tip", () => {
    expect(listSchemaErrors(dailyTipSchema, dailyTips)).toEqual([]);
  });

  it("accept every problem", () => {
    expect(listSchemaErrors(plantProblemSchema, plantProblems)).toEqual([]);
  });

  it("accept every topic", () => {
    expect(listSchemaErrors(gardeningTopicSchema, gardeningTopics)).toEqual([]);
  });
});
