import { type LeaderboardScore, rankScores } from "@gharsa/domain";

import type {
  AchievementsRemote,
  LeaderboardPeriod,
} from "../firebase/createAchievementsRemote";

export interface Standing {
  points: number;
  /** Null without points. */
  rank: number | null;
}

export type RankedScore = LeaderboardScore & { rank: number };

export interface Leaderboard {
  topScores: RankedScore[];
  ownStanding: Standing;
}

export async function fetchStanding(
  remote: AchievementsRemote,
  period: LeaderboardPeriod,
  uid: string
): Promise<Standing> {
  const points = await remote.fetchPoints(period, uid);
  if (points === 0) return { points, rank: null };

  return { points, rank: 1 + (await remote.countHigherScores(period, points)) };
}

export async function fetchLeaderboard(
  remote: AchievementsRemote,
  period: LeaderboardPeriod,
  uid: string
): Promise<Leaderboard> {
  const topScores = rankScores(await remote.fetchTopScores(period));
  const ownStanding =
    topScores.find(({ id }) => id === uid) ??
    (await fetchStanding(remote, period, uid));
  return { topScores, ownStanding };
}
