import * as z from "@gharsa/libraries/zod";

import { instantSchema } from "../calendar/schemas";
import { catalogIdSchema } from "../catalog/schemas";
import { mediaUrlSchema } from "../media/schemas";
import { cleanMultilineText } from "../text/cleanText";
import { languageSchema } from "../text/language";
import { limitTextLength } from "../text/textSchemas";

import { answerLinkSchema, answerSubjectSchema } from "./answerSchemas";
import { PLANT_PARTS, SOIL_STATES, SYMPTOMS } from "./symptoms";

export const ASSISTANT_MODES = ["ask", "identify", "diagnose"] as const;
export type AssistantMode = (typeof ASSISTANT_MODES)[number];

export const MAX_QUESTION_LENGTH = 1000;

export const questionFormSchema = z.object({
  text: z
    .string()
    .overwrite(cleanMultilineText)
    .check(limitTextLength(MAX_QUESTION_LENGTH, "questionTooLong")),
});

/** What the gardener chose in the symptom picker. */
export const symptomSelectionSchema = z.object({
  signs: z
    .array(z.object({ part: z.enum(PLANT_PARTS), symptom: z.enum(SYMPTOMS) }))
    .min(1)
    .max(PLANT_PARTS.length * SYMPTOMS.length),
  soil: z.enum(SOIL_STATES).nullable(),
});
export type SymptomSelection = z.infer<typeof symptomSelectionSchema>;

export const confidenceSchema = z.number().min(0).max(1);

const plantMatchSchema = z.object({
  plantId: catalogIdSchema,
  confidence: confidenceSchema,
});
export type PlantMatch = z.infer<typeof plantMatchSchema>;

/** Holds the problem's texts, because the app does not bundle the problems. */
const diagnosisSchema = z.object({
  problemId: catalogIdSchema,
  confidence: confidenceSchema,
  name: z.string(),
  symptoms: z.string(),
  steps: z.array(z.string()),
  prevention: z.string(),
});
export type Diagnosis = z.infer<typeof diagnosisSchema>;

const assistantReplySchema = z.object({
  responseType: z.enum(["answer", "unknown", "offTopic", "notSure"]),
  source: z.enum(["builtIn", "model"]),
  language: languageSchema,
  text: z.string(),
  links: z.array(answerLinkSchema),
  relatedQuestions: z.array(z.string()),
  subject: answerSubjectSchema,
  /** Both lists are sorted by descending confidence. */
  matches: z.array(plantMatchSchema),
  diagnoses: z.array(diagnosisSchema),
});
export type AssistantReply = z.infer<typeof assistantReplySchema>;

/** `users/{uid}/assistantMessages/{id}`: a question together with its reply. */
export const assistantMessageSchema = assistantReplySchema.extend({
  id: z.uuid(),
  mode: z.enum(ASSISTANT_MODES),
  questionText: z.string().nullable(),
  photoUrl: mediaUrlSchema.nullable(),
  symptoms: symptomSelectionSchema.nullable(),
  /** The plant that the gardener selected as the question's subject. */
  catalogPlantId: catalogIdSchema.nullable(),
  createdAt: instantSchema,
});
export type AssistantMessage = z.infer<typeof assistantMessageSchema>;
