import * as z from "@gharsa/libraries/zod";

import type { ValidationMessage } from "../text/validationMessages";

/** A calendar date as `YYYY-MM-DD`. String order is chronological order. */
export const calendarDateSchema = z.iso.date();
export type CalendarDate = z.infer<typeof calendarDateSchema>;

/** An instant in epoch milliseconds. */
export const instantSchema = z.int().nonnegative();

/** A form's date that is `today` or earlier. */
export function createPastDateSchema(
  today: CalendarDate
): typeof calendarDateSchema {
  return calendarDateSchema.refine(
    (date) => date <= today,
    "dateInFuture" satisfies ValidationMessage
  );
}
