import * as z from "@gharsa/libraries/zod";

import { instantSchema } from "../calendar/schemas";
import { catalogIdSchema } from "../catalog/schemas";

import { challengeContentSchema } from "./challenges";

const challengeKeySchema = z.object({ challengeId: z.uuid() });

export const achievementsRequestSchemas = {
  joinChallenge: challengeKeySchema,
  leaveChallenge: challengeKeySchema,
  /** The client makes the id, so that a retried request saves one challenge. */
  saveChallenge: challengeContentSchema
    .extend({ id: z.uuid(), startsAt: instantSchema, endsAt: instantSchema })
    .refine(({ startsAt, endsAt }) => startsAt < endsAt, {
      path: ["endsAt"],
      error: "expected an instant after startsAt",
    })
    .refine(({ endsAt }) => new Date(endsAt).getUTCFullYear() < 9999, {
      path: ["endsAt"],
      error: "expected an instant before the year 9999",
    }),
  deleteChallenge: challengeKeySchema,
  markBadgeCelebrated: z.object({ badgeId: catalogIdSchema }),
};

export type AchievementsResponses = Record<
  keyof typeof achievementsRequestSchemas,
  null
>;

/** Each `code` has a text in src/i18n/<language>/achievementsErrors.ts. */
export const achievementsErrorSchemas = [
  z.object({
    code: z.enum([
      "challengeNotFound",
      "challengeFinished",
      "challengeCompleted",
      "challengeHasPosts",
    ]),
  }),
] as const satisfies z.ZodObject[];
