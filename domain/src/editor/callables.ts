import * as z from "@gharsa/libraries/zod";

import { badgeSchema } from "../achievements/badges";
import { catalogPlantSchema, dailyTipSchema } from "../catalog/schemas";

import {
  editedBadgeSchema,
  editedPlantSchema,
  editedTipSchema,
  temperatureRangeCheck,
} from "./contentSchemas";
import { hasConsistentPairs } from "./plantPairs";

export interface ContentSaveRequest<Content> {
  content: Content;
  /** The version on which the edit is based. Null for new content. */
  expected: Content | null;
}

export const editorRequestSchemas = {
  saveCatalogPlant: z.object({
    content: editedPlantSchema
      .check(temperatureRangeCheck)
      .refine(hasConsistentPairs, {
        path: ["pairReasons"],
        error:
          "companions and antagonists must together list each key of pairReasons once, and must not list id.",
      }),
    expected: catalogPlantSchema.nullable(),
  }),
  saveDailyTip: z.object({
    content: editedTipSchema,
    expected: dailyTipSchema.nullable(),
  }),
  saveBadge: z.object({
    content: editedBadgeSchema,
    expected: badgeSchema.nullable(),
  }),
};

export interface EditorResponses {
  saveCatalogPlant: null;
  saveDailyTip: null;
  saveBadge: null;
}

/** Each `code` has a text in src/i18n/<language>/editorErrors.ts. */
export const editorErrorSchemas = [
  z.object({
    code: z.literal("editConflict"),
    /** The stored plant, tip, badge, product or delivery city. */
    current: z.unknown(),
  }),
  z.object({
    code: z.enum(["pairedPlantMissing", "plantPhotoMissing", "tipDateTaken"]),
  }),
] as const satisfies z.ZodObject[];
