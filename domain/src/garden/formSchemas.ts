import * as z from "@gharsa/libraries/zod";

import { getDayDifference } from "../calendar/dates";
import {
  type CalendarDate,
  calendarDateSchema,
  createPastDateSchema,
} from "../calendar/schemas";
import { cleanText } from "../text/cleanText";
import { convertEmptyToNull, limitTextLength } from "../text/textSchemas";
import type { ValidationMessage } from "../text/validationMessages";

import {
  MAX_NICKNAME_LENGTH,
  MAX_SPACE_NAME_LENGTH,
  spaceSchema,
  type UserPlant,
  userPlantSchema,
} from "./schemas";

/** Counts both the first and the last day. */
export const MAX_ABSENCE_DAYS = 60;

export const spaceFormSchema = spaceSchema
  .pick({ type: true, outdoor: true, hasRainCover: true })
  .extend({
    name: z
      .string()
      .overwrite(cleanText)
      .min(1, "spaceNameRequired" satisfies ValidationMessage)
      .check(limitTextLength(MAX_SPACE_NAME_LENGTH, "spaceNameTooLong")),
  });
export type SpaceFormValues = z.infer<typeof spaceFormSchema>;

export type PlantFormValues = Pick<
  UserPlant,
  | "nickname"
  | "spaceId"
  | "plantedAt"
  | "container"
  | "baseWaterDaysOverride"
  | "initialWateredDate"
>;
export type PlantFormInput = Omit<PlantFormValues, "nickname"> & {
  nickname: string;
};

export function createPlantFormSchema(
  today: CalendarDate
): z.ZodType<PlantFormValues, PlantFormInput> {
  return userPlantSchema
    .pick({ spaceId: true, container: true, baseWaterDaysOverride: true })
    .extend({
      nickname: z
        .string()
        .overwrite(cleanText)
        .check(limitTextLength(MAX_NICKNAME_LENGTH, "nicknameTooLong"))
        .transform(convertEmptyToNull),
      plantedAt: createPastDateSchema(today),
      initialWateredDate: createPastDateSchema(today).nullable(),
    });
}

export const absenceFormSchema = z
  .object({ fromDate: calendarDateSchema, toDate: calendarDateSchema })
  .refine(({ fromDate, toDate }) => fromDate <= toDate, {
    path: ["toDate"],
    error: "dateRangeReversed" satisfies ValidationMessage,
  })
  .refine(
    ({ fromDate, toDate }) =>
      getDayDifference(fromDate, toDate) < MAX_ABSENCE_DAYS,
    { path: ["toDate"], error: "dateRangeTooLong" satisfies ValidationMessage }
  );
export type AbsenceFormValues = z.infer<typeof absenceFormSchema>;
