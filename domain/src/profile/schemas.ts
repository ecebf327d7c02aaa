import * as z from "@gharsa/libraries/zod";

import { CLIMATES } from "../catalog/schemas";
import { mediaUrlSchema } from "../media/schemas";
import { languageSchema } from "../text/language";
import { coordinatesSchema } from "../weather/schemas";

/** The values of the `role` claim. A gardener has no claim. */
export const STAFF_ROLES = ["store", "moderator", "editor"] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

export const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_CITY_NAME_LENGTH = 100;

const cityNameSchema = z.string().min(1).max(MAX_CITY_NAME_LENGTH);

export const citySchema = coordinatesSchema.extend({
  /** The GeoNames id. */
  id: z.int(),
  nameAr: cityNameSchema,
  nameEn: cityNameSchema,
  countryAr: z.string(),
  countryEn: z.string(),
});
export type City = z.infer<typeof citySchema>;

/** The city names are null where no listed city is near the coordinates. */
const gardenLocationSchema = coordinatesSchema.extend({
  cityNameAr: cityNameSchema.nullable(),
  cityNameEn: cityNameSchema.nullable(),
});
export type GardenLocation = z.infer<typeof gardenLocationSchema>;

/** The private `users/{uid}` document. */
export const userProfileSchema = z.object({
  displayName: z
    .string()
    .min(MIN_DISPLAY_NAME_LENGTH)
    .max(MAX_DISPLAY_NAME_LENGTH),
  avatarUrl: mediaUrlSchema.nullable(),
  language: languageSchema,
  timeZone: z.string().min(1).max(64),
  location: gardenLocationSchema.nullable(),
  /** Null follows the climate suggested from `location`. */
  climate: z.enum(CLIMATES).nullable(),
});
export type UserProfile = z.infer<typeof userProfileSchema>;
