import { z } from "zod";

/** A calendar date as `YYYY-MM-DD`. String order is chronological order. */
export const calendarDateSchema = z.iso.date();
export type CalendarDate = z.infer<typeof calendarDateSchema>;

/** An instant in epoch milliseconds. */
export const instantSchema = z.int().nonnegative();
