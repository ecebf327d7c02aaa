import * as z from "@gharsa/libraries/zod";

import { calendarDateSchema, instantSchema } from "../calendar/schemas";
import { baseWaterDaysSchema, catalogIdSchema } from "../catalog/schemas";
import { mediaUrlSchema } from "../media/schemas";

export const SPACE_TYPES = [
  "balcony",
  "pots",
  "rooftop",
  "deck",
  "farm",
] as const;
export type SpaceType = (typeof SPACE_TYPES)[number];

export const CONTAINERS = ["small", "medium", "large", "ground"] as const;
export type Container = (typeof CONTAINERS)[number];

export const CARE_TYPES = ["water", "fertilize", "harvest"] as const;
export type CareType = (typeof CARE_TYPES)[number];

export const HARVEST_UNITS = ["g", "kg", "pieces"] as const;
export type HarvestUnit = (typeof HARVEST_UNITS)[number];
export const GRAMS_PER_KILOGRAM = 1000;

/** Only `user` takes back the points and the streak day of a care log. */
export const DELETION_REASONS = ["user", "replaced", "parentDeleted"] as const;
export type DeletionReason = (typeof DELETION_REASONS)[number];

export const MAX_SPACE_NAME_LENGTH = 40;
export const MAX_NICKNAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 300;
export const MAX_HARVEST_QUANTITY = 100_000;
export const MAX_HEIGHT_CM = 1000;

const noteSchema = z.string().min(1).max(MAX_NOTE_LENGTH).nullable();

export const spaceSchema = z.object({
  id: z.uuid(),
  name: z.string().min(1).max(MAX_SPACE_NAME_LENGTH),
  type: z.enum(SPACE_TYPES),
  outdoor: z.boolean(),
  hasRainCover: z.boolean(),
  /** By the phone's clock; orders the spaces. */
  addedAt: instantSchema,
});
export type Space = z.infer<typeof spaceSchema>;

export const userPlantSchema = z.object({
  id: z.uuid(),
  spaceId: z.uuid(),
  catalogPlantId: catalogIdSchema,
  nickname: z.string().min(1).max(MAX_NICKNAME_LENGTH).nullable(),
  plantedAt: calendarDateSchema,
  container: z.enum(CONTAINERS),
  archived: z.boolean(),
  /** By the phone's clock; orders the plants of a space. */
  addedAt: instantSchema,
  addedDate: calendarDateSchema,
  /** The last watering before the plant was added. It is not a care log. */
  initialWateredDate: calendarDateSchema.nullable(),
  baseWaterDaysOverride: baseWaterDaysSchema.nullable(),
  /** "Still wet". A watering later than `at` supersedes it. */
  postponement: z
    .object({ at: instantSchema, untilDate: calendarDateSchema })
    .nullable(),
});
export type UserPlant = z.infer<typeof userPlantSchema>;

export const careLogSchema = z.object({
  id: z.uuid(),
  userPlantId: z.uuid(),
  type: z.enum(CARE_TYPES),
  at: instantSchema,
  /** The date of `at` in the phone's time zone when the log was written. */
  localDate: calendarDateSchema,
  /** The garden's earliest due date as of `localDate`, before this log. */
  earliestDueDate: calendarDateSchema.nullable(),
  quantity: z.number().positive().max(MAX_HARVEST_QUANTITY).nullable(),
  unit: z.enum(HARVEST_UNITS).nullable(),
  note: noteSchema,
});
export type CareLog = z.infer<typeof careLogSchema>;

export const growthEntrySchema = z.object({
  id: z.uuid(),
  userPlantId: z.uuid(),
  at: calendarDateSchema,
  /** By the phone's clock; orders the entries of one date. */
  addedAt: instantSchema,
  heightCm: z.number().min(0).max(MAX_HEIGHT_CM).nullable(),
  photoUrl: mediaUrlSchema.nullable(),
  note: noteSchema,
});
export type GrowthEntry = z.infer<typeof growthEntrySchema>;

/** A date with at least one care log, and the value its first log stored. */
export interface CareDay {
  date: string;
  earliestDueDate: string | null;
}
