import type {
  AchievementsRemote,
  LeaderboardPeriod,
} from "@/helpers/firebase/createAchievementsRemote";
import {
  type Badge,
  badgeProgressSchema,
  type Challenge,
  type ChallengeEntry,
  type LeaderboardScore,
  type UserBadge,
} from "@gharsa/domain";

/** Answers from `data`, which a test fills. */
export function createTestAchievementsRemote() {
  const data = {
    badges: [] as Badge[],
    earnedBadges: [] as UserBadge[],
    progress: {},
    weeklyScores: [] as LeaderboardScore[],
    allTimeScores: [] as LeaderboardScore[],
    challenges: [] as Challenge[],
    entries: [] as ChallengeEntry[],
  };
  const getScores = (period: LeaderboardPeriod) =>
    period ? data.weeklyScores : data.allTimeScores;

  const remote: AchievementsRemote = {
    fetchBadges: async () => data.badges,
    fetchEarnedBadges: async () => data.earnedBadges,
    fetchUncelebratedBadges: async () =>
      data.earnedBadges.filter((badge) => !badge.isCelebrated),
    fetchBadgeProgress: async () => badgeProgressSchema.parse(data.progress),
    fetchTopScores: async (period) => getScores(period),
    fetchPoints: async (period, uid) =>
      getScores(period).find(({ id }) => id === uid)?.points ?? 0,
    countHigherScores: async (period, points) =>
      getScores(period).filter((score) => score.points > points).length,
    fetchChallenge: async (challengeId) =>
      data.challenges.find(({ id }) => id === challengeId) ?? null,
    fetchOpenChallenges: async (now) =>
      data.challenges.filter(({ endsAt }) => endsAt > now),
    fetchFinishedChallenges: async (now) =>
      data.challenges.filter(({ endsAt }) => endsAt <= now),
    fetchChallengeEntries: async (uid) =>
      data.entries.filter(({ userId }) => userId === uid),
    countParticipants: async (id) =>
      data.entries.filter(({ challengeId }) => challengeId === id).length,
  };
  return { ...remote, data };
}
