import * as z from "@gharsa/libraries/zod";

import { calendarDateSchema, instantSchema } from "../calendar/schemas";
import { catalogIdSchema } from "../catalog/schemas";
import { mediaUrlSchema } from "../media/schemas";

import { badgeProgressSchema } from "./badges";

const counterSchema = z.int().default(0);

/** `profiles/{uid}`. Several triggers merge into it, so each field has a default. */
export const publicProfileSchema = z.object({
  id: z.string(),
  displayName: z.string().default(""),
  avatarUrl: mediaUrlSchema.nullable().default(null),
  points: counterSchema,
  streakDays: counterSchema,
  badgeIds: z.array(catalogIdSchema).default([]),
  postCount: counterSchema,
  followerCount: counterSchema,
  followingCount: counterSchema,
});
export type PublicProfile = z.infer<typeof publicProfileSchema>;

/** A weekly score, or the same fields of a public profile. `id` is the uid. */
export const leaderboardScoreSchema = publicProfileSchema.pick({
  id: true,
  displayName: true,
  avatarUrl: true,
  points: true,
});
export type LeaderboardScore = z.infer<typeof leaderboardScoreSchema>;

/** `users/{uid}/serverState/achievements`. */
export const achievementStateSchema = z.object({
  progress: badgeProgressSchema.prefault({}),
  /** The first date on which the public streak can have ended. */
  streakCheckDate: calendarDateSchema.nullable().default(null),
});
export type AchievementState = z.infer<typeof achievementStateSchema>;

/** The catalogue plants whose illustrations can head a challenge. */
export const CHALLENGE_COVERS = [
  "sunflower",
  "tomato",
  "basil",
  "lemon",
  "lavender",
  "strawberry",
  "monstera",
  "aloe-vera",
] as const;
export type ChallengeCoverName = (typeof CHALLENGE_COVERS)[number];

export const challengeSchema = z.object({
  id: z.uuid(),
  titleAr: z.string(),
  titleEn: z.string(),
  descriptionAr: z.string(),
  descriptionEn: z.string(),
  startsAt: instantSchema,
  /** Exclusive. */
  endsAt: instantSchema,
  points: z.int(),
  cover: z.enum(CHALLENGE_COVERS).default("sunflower"),
});
export type Challenge = z.infer<typeof challengeSchema>;

/** `challengeEntries/{challengeId}_{userId}`. */
export const challengeEntrySchema = z.object({
  challengeId: z.uuid(),
  userId: z.string(),
  /** The post that earned the challenge's points. */
  postId: z.string().nullable(),
  joinedAt: instantSchema,
});
export type ChallengeEntry = z.infer<typeof challengeEntrySchema>;
