import * as z from "@gharsa/libraries/zod";

import { addDays } from "../calendar/dates";
import { calendarDateSchema } from "../calendar/schemas";
import { getLocalDate, getStartOfDay } from "../calendar/timeZones";
import { cleanMultilineText, cleanText } from "../text/cleanText";
import { parseDecimal } from "../text/parseDecimal";
import { limitTextLength } from "../text/textSchemas";
import type { ValidationMessage } from "../text/validationMessages";

import { type Challenge, CHALLENGE_COVERS } from "./schemas";

export const MAX_CHALLENGE_TITLE_LENGTH = 60;
export const MAX_CHALLENGE_DESCRIPTION_LENGTH = 500;
export const MAX_CHALLENGE_POINTS = 500;

export const CHALLENGE_PHASES = ["active", "upcoming", "finished"] as const;
export type ChallengePhase = (typeof CHALLENGE_PHASES)[number];

type ChallengePeriod = Pick<Challenge, "startsAt" | "endsAt">;

export function getChallengePhase(
  { startsAt, endsAt }: ChallengePeriod,
  instant: number
): ChallengePhase {
  if (instant < startsAt) return "upcoming";
  return instant < endsAt ? "active" : "finished";
}

const titleSchema = z
  .string()
  .overwrite(cleanText)
  .min(1, "challengeTitleRequired" satisfies ValidationMessage)
  .check(limitTextLength(MAX_CHALLENGE_TITLE_LENGTH, "challengeTitleTooLong"));

const descriptionSchema = z
  .string()
  .overwrite(cleanMultilineText)
  .min(1, "challengeDescriptionRequired" satisfies ValidationMessage)
  .check(
    limitTextLength(
      MAX_CHALLENGE_DESCRIPTION_LENGTH,
      "challengeDescriptionTooLong"
    )
  );

const pointsSchema = z
  .int("challengePointsOutOfRange" satisfies ValidationMessage)
  .min(1)
  .max(MAX_CHALLENGE_POINTS);

/** The fields that the editor and `saveChallenge` share. */
export const challengeContentSchema = z.object({
  titleAr: titleSchema,
  titleEn: titleSchema,
  descriptionAr: descriptionSchema,
  descriptionEn: descriptionSchema,
  points: pointsSchema,
  cover: z.enum(CHALLENGE_COVERS),
});

export const challengeFormSchema = challengeContentSchema
  .extend({
    points: z.string().transform(parseDecimal).pipe(pointsSchema),
    firstDate: calendarDateSchema,
    lastDate: calendarDateSchema,
  })
  .refine(({ firstDate, lastDate }) => firstDate <= lastDate, {
    path: ["lastDate"],
    error: "dateRangeReversed" satisfies ValidationMessage,
  });
export type ChallengeFormInput = z.input<typeof challengeFormSchema>;
export type ChallengeFormValues = z.output<typeof challengeFormSchema>;

type ChallengeDates = Pick<ChallengeFormValues, "firstDate" | "lastDate">;

export function getChallengeDates(
  { startsAt, endsAt }: ChallengePeriod,
  timeZone: string
): ChallengeDates {
  return {
    firstDate: getLocalDate(startsAt, timeZone),
    lastDate: getLocalDate(endsAt - 1, timeZone),
  };
}

/**
 * From the start of `firstDate` to the end of `lastDate`. An unchanged date
 * keeps its instant in `storedPeriod`, which another time zone may have set.
 */
export function getChallengePeriod(
  { firstDate, lastDate }: ChallengeDates,
  timeZone: string,
  storedPeriod?: ChallengePeriod
): ChallengePeriod {
  const stored = storedPeriod && {
    ...storedPeriod,
    ...getChallengeDates(storedPeriod, timeZone),
  };

  return {
    startsAt:
      stored?.firstDate === firstDate
        ? stored.startsAt
        : getStartOfDay(firstDate, timeZone),
    endsAt:
      stored?.lastDate === lastDate
        ? stored.endsAt
        : getStartOfDay(addDays(lastDate, 1), timeZone),
  };
}
