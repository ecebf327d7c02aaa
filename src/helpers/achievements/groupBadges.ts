import type { Badge, BadgeProgress, UserBadge } from "@gharsa/domain";

export type EarnedBadge = Badge & Pick<UserBadge, "earnedAt">;
export type LockedBadge = Badge & { progressCount: number };

/** Earned badges newest first, and locked ones nearest to their goal first. */
export function groupBadges(
  badges: Badge[],
  userBadges: UserBadge[],
  progress: BadgeProgress
): { earned: EarnedBadge[]; locked: LockedBadge[] } {
  const earned: EarnedBadge[] = [];
  const locked: LockedBadge[] = [];
  for (const badge of badges) {
    const userBadge = userBadges.find(({ id }) => id === badge.id);
    if (userBadge) {
      earned.push({ ...badge, earnedAt: userBadge.earnedAt });
    } else {
      const progressCount = Math.min(progress[badge.rule], badge.threshold);
      locked.push({ ...badge, progressCount });
    }
  }

  earned.sort((first, second) => second.earnedAt - first.earnedAt);
  locked.sort(
    (first, second) =>
      second.progressCount / second.threshold -
        first.progressCount / first.threshold ||
      first.threshold - second.threshold
  );
  return { earned, locked };
}
