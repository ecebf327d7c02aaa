import * as z from "@gharsa/libraries/zod";

import { instantSchema } from "../calendar/schemas";
import { catalogIdSchema } from "../catalog/schemas";

export const BADGE_RULES = [
  "streak",
  "logs",
  "harvests",
  "posts",
  "challenge",
] as const;
export type BadgeRule = (typeof BADGE_RULES)[number];

/** Each has a picture in assets/badges. */
export const BADGE_ARTWORKS = [
  "flame",
  "sunrise",
  "crescent",
  "lantern",
  "oasis",
  "droplet",
  "watering-can",
  "tools",
  "fountain",
  "tomato",
  "carrots",
  "pomegranate",
  "basket",
  "camera",
  "sunflower",
  "butterfly",
  "bee",
  "flag",
  "laurel",
  "trophy",
] as const;
export type BadgeArtworkName = (typeof BADGE_ARTWORKS)[number];

export const MAX_BADGE_TITLE_LENGTH = 40;
export const MAX_BADGE_THRESHOLD = 10_000;

const badgeTitleSchema = z.string().min(1).max(MAX_BADGE_TITLE_LENGTH);

/** `badges/{id}`. */
export const badgeSchema = z.object({
  id: catalogIdSchema,
  titleAr: badgeTitleSchema,
  titleEn: badgeTitleSchema,
  rule: z.enum(BADGE_RULES),
  threshold: z.int().min(1).max(MAX_BADGE_THRESHOLD),
  artwork: z.enum(BADGE_ARTWORKS),
});
export type Badge = z.infer<typeof badgeSchema>;

/** `users/{uid}/badges/{badgeId}`. */
export const userBadgeSchema = z.object({
  id: catalogIdSchema,
  earnedAt: instantSchema,
  isCelebrated: z.boolean(),
});
export type UserBadge = z.infer<typeof userBadgeSchema>;

/** What each rule compares with its threshold. `streak` is the longest one. */
export const badgeProgressSchema = z.record(
  z.enum(BADGE_RULES),
  z.int().default(0)
);
export type BadgeProgress = z.infer<typeof badgeProgressSchema>;

export function findReachedBadges(
  badges: readonly Badge[],
  progress: BadgeProgress
): Badge[] {
  return badges.filter(({ rule, threshold }) => progress[rule] >= threshold);
}
