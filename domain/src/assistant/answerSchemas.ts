import * as z from "@gharsa/libraries/zod";

import { calendarDateSchema } from "../calendar/schemas";
import { catalogIdSchema, CLIMATES } from "../catalog/schemas";
import { spaceSchema, userPlantSchema } from "../garden/schemas";

export const MAX_SUMMARY_PLANT_COUNT = 100;

const summaryPlantSchema = z.object({
  catalogPlantId: catalogIdSchema,
  nickname: userPlantSchema.shape.nickname,
  spaceName: spaceSchema.shape.name,
  dueDate: calendarDateSchema,
  intervalDays: z.int().positive(),
});

/** What the app tells the assistant about the garden with each question. */
export const gardenSummarySchema = z.object({
  today: calendarDateSchema,
  climate: z.enum(CLIMATES),
  isSouthernHemisphere: z.boolean(),
  /** Both counts cover the whole garden, also when `plants` is truncated. */
  plantCount: z.int().nonnegative(),
  /** The plants that are due `today` or overdue. */
  dueCount: z.int().nonnegative(),
  /** Soonest due first. */
  plants: z.array(summaryPlantSchema).max(MAX_SUMMARY_PLANT_COUNT),
});
export type GardenSummary = z.infer<typeof gardenSummarySchema>;

/** What an answer was about, so that a follow-up question can omit it. */
export const answerSubjectSchema = z.object({
  plantIds: z.array(catalogIdSchema),
  intent: z.string().nullable(),
  problemId: catalogIdSchema.nullable(),
});
export type AnswerSubject = z.infer<typeof answerSubjectSchema>;

export const answerLinkSchema = z.object({
  type: z.literal("catalogPlant"),
  catalogPlantId: catalogIdSchema,
});
export type AnswerLink = z.infer<typeof answerLinkSchema>;
