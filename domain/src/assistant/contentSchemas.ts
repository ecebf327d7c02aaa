import * as z from "@gharsa/libraries/zod";

import { catalogIdSchema, PLANT_CATEGORIES } from "../catalog/schemas";

import { PLANT_PARTS, SOIL_STATES, SYMPTOMS } from "./symptoms";

const phraseSchema = z.string().min(1).max(120);
const phrasesSchema = z.array(phraseSchema).min(1);
const passageSchema = z.string().min(1).max(700);
const stepsSchema = z.array(passageSchema).min(2).max(5);
const questionsSchema = z.array(phraseSchema).min(4).max(6);

const problemSignSchema = z.strictObject({
  part: z.enum(PLANT_PARTS),
  symptom: z.enum(SYMPTOMS),
  /** 3 for a defining sign, 2 for a usual one, 1 for an occasional one. */
  weight: z.int().min(1).max(3),
});

export const plantProblemSchema = z.strictObject({
  id: catalogIdSchema,
  kind: z.enum(["pest", "disease", "deficiency", "care", "environment"]),
  nameAr: phraseSchema,
  nameEn: phraseSchema,
  synonymsAr: phrasesSchema,
  synonymsEn: phrasesSchema,
  /** How gardeners describe the problem, dialects included. For search only. */
  descriptionsAr: phrasesSchema,
  descriptionsEn: phrasesSchema,
  symptomsAr: passageSchema,
  symptomsEn: passageSchema,
  causesAr: passageSchema,
  causesEn: passageSchema,
  /** In order, with the least toxic remedy first. */
  stepsAr: stepsSchema,
  stepsEn: stepsSchema,
  preventionAr: passageSchema,
  preventionEn: passageSchema,
  signs: z.array(problemSignSchema).min(1),
  /** States that make the problem more likely. Empty when soil is irrelevant. */
  soilStates: z.array(z.enum(SOIL_STATES)),
  prevalence: z.enum(["common", "occasional", "rare"]),
  /** The known hosts are these plants and every plant of `categories`. */
  plantIds: z.array(catalogIdSchema),
  categories: z.array(z.enum(PLANT_CATEGORIES)),
  /** True when no catalogue plant but the known hosts gets the problem. */
  isHostSpecific: z.boolean(),
});
export type PlantProblem = z.infer<typeof plantProblemSchema>;

export const gardeningTopicSchema = z.strictObject({
  id: catalogIdSchema,
  titleAr: phraseSchema,
  titleEn: phraseSchema,
  /** The first is in the standard language and can be shown as a suggestion. */
  questionsAr: questionsSchema,
  questionsEn: questionsSchema,
  keywordsAr: phrasesSchema,
  keywordsEn: phrasesSchema,
  answerAr: passageSchema,
  answerEn: passageSchema,
  /** The plants that the answer lists, for links to their guides. */
  plantIds: z.array(catalogIdSchema),
});
export type GardeningTopic = z.infer<typeof gardeningTopicSchema>;
