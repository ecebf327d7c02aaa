import type { Challenge } from "@gharsa/domain";

export type AchievementsTabRoutes = {
  Achievements: undefined;
  Leaderboard: undefined;
  Challenges: undefined;
  ChallengeDetail: { challengeId: string };
};

export type AchievementsMainRoutes = {
  ChallengeManager: undefined;
  ChallengeEditor: { challenge?: Challenge };
};
