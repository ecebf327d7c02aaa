import {
  collection,
  limit,
  orderBy,
  type Query,
  query,
  type QueryConstraint,
  where,
} from "firebase/firestore/lite";

import {
  achievementStateSchema,
  type Badge,
  type BadgeProgress,
  badgeProgressSchema,
  badgeSchema,
  type CalendarDate,
  type Challenge,
  type ChallengeEntry,
  challengeEntrySchema,
  challengeSchema,
  COLLECTION_PATHS,
  getAchievementStatePath,
  getChallengePath,
  getUserCollectionPath,
  getWeeklyScoresPath,
  LEADERBOARD_SIZE,
  type LeaderboardScore,
  leaderboardScoreSchema,
  type UserBadge,
  userBadgeSchema,
} from "@gharsa/domain";

import { buildPageConstraints } from "./buildPageConstraints";
import type { FirebaseClient } from "./createFirebaseClient";
import {
  readDocument,
  readDocumentCount,
  readDocuments,
} from "./readDocuments";

export const FINISHED_CHALLENGE_PAGE_SIZE = 20;

/** The Monday that starts a week, or null for all time. */
export type LeaderboardPeriod = CalendarDate | null;

export interface AchievementsRemote {
  fetchBadges(): Promise<Badge[]>;
  fetchEarnedBadges(uid: string): Promise<UserBadge[]>;
  fetchUncelebratedBadges(uid: string): Promise<UserBadge[]>;
  fetchBadgeProgress(uid: string): Promise<BadgeProgress>;
  /** Highest first. */
  fetchTopScores(period: LeaderboardPeriod): Promise<LeaderboardScore[]>;
  fetchPoints(period: LeaderboardPeriod, uid: string): Promise<number>;
  countHigherScores(period: LeaderboardPeriod, points: number): Promise<number>;
  fetchChallenge(challengeId: string): Promise<Challenge | null>;
  /** Active and upcoming challenges, the first to end first. */
  fetchOpenChallenges(now: number): Promise<Challenge[]>;
  /** The last to end first. `cursor` is the last one of the previous page. */
  fetchFinishedChallenges(
    now: number,
    cursor: Challenge | null
  ): Promise<Challenge[]>;
  fetchChallengeEntries(uid: string): Promise<ChallengeEntry[]>;
  countParticipants(challengeId: string): Promise<number>;
}

function getScoresPath(period: LeaderboardPeriod): string {
  return period ? getWeeklyScoresPath(period) : COLLECTION_PATHS.profiles;
}

export function createAchievementsRemote({
  firestore,
}: FirebaseClient): AchievementsRemote {
  const buildQuery = (path: string, ...constraints: QueryConstraint[]): Query =>
    query(collection(firestore, path), ...constraints);

  return {
    fetchBadges: () =>
      readDocuments(buildQuery(COLLECTION_PATHS.badges), badgeSchema),

    fetchEarnedBadges: (uid) =>
      readDocuments(
        buildQuery(getUserCollectionPath(uid, "badges")),
        userBadgeSchema
      ),

    fetchUncelebratedBadges: (uid) =>
      readDocuments(
        buildQuery(
          getUserCollectionPath(uid, "badges"),
          where("isCelebrated", "==", false)
        ),
        userBadgeSchema
      ),

    async fetchBadgeProgress(uid) {
      const state = await readDocument(
        firestore,
        getAchievementStatePath(uid),
        achievementStateSchema
      );
      return state?.progress ?? badgeProgressSchema.parse({});
    },

    fetchTopScores: (period) =>
      readDocuments(
        buildQuery(
          getScoresPath(period),
          where("points", ">", 0),
          orderBy("points", "desc"),
          limit(LEADERBOARD_SIZE)
        ),
        leaderboardScoreSchema
      ),

    async fetchPoints(period, uid) {
      const score = await readDocument(
        firestore,
        `${getScoresPath(period)}/${uid}`,
        leaderboardScoreSchema
      );
      return score?.points ?? 0;
    },

    countHigherScores: (period, points) =>
      readDocumentCount(
        buildQuery(getScoresPath(period), where("points", ">", points))
      ),

    fetchChallenge: (challengeId) =>
      readDocument(firestore, getChallengePath(challengeId), challengeSchema),

    fetchOpenChallenges: (now) =>
      readDocuments(
        buildQuery(
          COLLECTION_PATHS.challenges,
          where("endsAt", ">", now),
          orderBy("endsAt")
        ),
        challengeSchema
      ),

    fetchFinishedChallenges: (now, cursor) =>
      readDocuments(
        buildQuery(
          COLLECTION_PATHS.challenges,
          where("endsAt", "<=", now),
          ...buildPageConstraints(["endsAt"], "desc", {
            cursor,
            pageSize: FINISHED_CHALLENGE_PAGE_SIZE,
          })
        ),
        challengeSchema
      ),

    fetchChallengeEntries: (uid) =>
      readDocuments(
        buildQuery(
          COLLECTION_PATHS.challengeEntries,
          where("userId", "==", uid)
        ),
        challengeEntrySchema
      ),

    countParticipants: (challengeId) =>
      readDocumentCount(
        buildQuery(
          COLLECTION_PATHS.challengeEntries,
          where("challengeId", "==", challengeId)
        )
      ),
  };
}
