import { Info } from "luxon";

import * as z from "@gharsa/libraries/zod";

import { instantSchema } from "../calendar/schemas";
import { catalogIdSchema } from "../catalog/schemas";
import { userProfileSchema } from "../profile/schemas";
import { languageSchema } from "../text/language";

import { gardenSummarySchema } from "./answerSchemas";
import {
  type AssistantMessage,
  questionFormSchema,
  symptomSelectionSchema,
} from "./messageSchemas";
import type { MessageQuota } from "./quota";

const messageRequestSchema = z.object({
  /** Made by the client, so that a retried message is counted once. */
  messageId: z.uuid(),
  text: questionFormSchema.shape.text.default(""),
  language: languageSchema,
  // Luxon caches each name that it is given, so the length is checked first.
  timeZone: userProfileSchema.shape.timeZone.pipe(
    z
      .string()
      .refine(
        (timeZone) => Info.normalizeZone(timeZone).isValid,
        "expected an IANA time zone"
      )
  ),
  catalogPlantId: catalogIdSchema.nullish(),
  garden: gardenSummarySchema.nullish(),
  /** The message whose subject a follow-up question refers to. */
  previousMessageId: z.uuid().nullish(),
});

export const assistantRequestSchemas = {
  assistantAsk: messageRequestSchema.extend({
    text: questionFormSchema.shape.text.min(1),
  }),
  identifyPlant: messageRequestSchema.extend({
    photoBase64: z.string().min(1),
  }),
  diagnosePlant: messageRequestSchema
    .extend({
      photoBase64: z.string().min(1).nullish(),
      symptoms: symptomSelectionSchema.nullish(),
    })
    .refine(
      ({ text, photoBase64, symptoms }) => text || photoBase64 || symptoms,
      { path: ["text"], error: "expected text, photoBase64 or symptoms" }
    ),
  getAssistantStatus: z.object({}),
  setAssistantConsent: z.object({ isGranted: z.boolean() }),
  copyAssistantPhoto: z.object({ messageId: z.uuid() }),
};

export type AssistantRequest<Name extends keyof AssistantResponses> = z.output<
  (typeof assistantRequestSchemas)[Name]
>;

/** The user's consent to the model server, or that none is configured. */
export type ModelStatus = "unavailable" | "undetermined" | "granted" | "denied";

export interface AssistantStatus {
  modelStatus: ModelStatus;
  quota: MessageQuota;
}

export type MessageResponse = AssistantMessage & { quota: MessageQuota };

export interface AssistantResponses {
  assistantAsk: MessageResponse;
  identifyPlant: MessageResponse;
  diagnosePlant: MessageResponse;
  getAssistantStatus: AssistantStatus;
  setAssistantConsent: null;
  /** The URL of a copy that no document references yet. */
  copyAssistantPhoto: { url: string };
}

/** The error code with which a photo is refused in each `ModelStatus`. */
export const PHOTO_REFUSAL_CODES = {
  unavailable: "photoRecognitionUnavailable",
  undetermined: "assistantConsentRequired",
  denied: "assistantConsentRequired",
} as const;

/** Each `code` has a text in src/i18n/<language>/assistantErrors.ts. */
export const assistantErrorSchemas = [
  z.object({ code: z.literal("assistantDailyLimit"), resetAt: instantSchema }),
  z.object({
    code: z.enum([
      "assistantConsentRequired",
      "assistantPhotoMissing",
      "photoRecognitionFailed",
      "photoRecognitionUnavailable",
    ]),
  }),
] as const satisfies z.ZodObject[];
