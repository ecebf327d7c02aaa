import { ignoreBackendError } from "@/helpers/errors/ignoreBackendError";
import { readUserSettings } from "@/helpers/settings/userSettings";
import type { Badge, BadgeProgress, UserBadge } from "@gharsa/domain";

import { createQueryFunction } from "../api";
import type { SessionContext } from "../types";

import { achievementsApi } from "./achievementsApi";

interface OwnAchievements {
  badges: Badge[];
  earnedBadges: UserBadge[];
  progress: BadgeProgress;
  points: number;
}

async function fetchOwnAchievements({
  account: { uid },
  services,
}: SessionContext): Promise<OwnAchievements> {
  const remote = services.backend.achievementsRemote;
  const [badges, earnedBadges, progress, points] = await Promise.all([
    remote.fetchBadges(),
    remote.fetchEarnedBadges(uid),
    remote.fetchBadgeProgress(uid),
    remote.fetchPoints(null, uid),
  ]);
  return { badges, earnedBadges, progress, points };
}

/** Also tells the server which of them this phone has celebrated since. */
async function fetchUncelebratedBadges({
  account: { uid },
  services: { backend },
}: SessionContext): Promise<Badge[]> {
  const userBadges =
    await backend.achievementsRemote.fetchUncelebratedBadges(uid);
  const { celebratedBadgeIds } = await readUserSettings(uid);

  const newBadgeIds = new Set<string>();
  for (const { id: badgeId } of userBadges) {
    if (celebratedBadgeIds.includes(badgeId)) {
      await backend
        .callFunction("markBadgeCelebrated", { badgeId })
        .catch(ignoreBackendError);
    } else {
      newBadgeIds.add(badgeId);
    }
  }
  if (newBadgeIds.size === 0) return [];

  return (await backend.achievementsRemote.fetchBadges())
    .filter(({ id }) => newBadgeIds.has(id))
    .sort((first, second) => first.threshold - second.threshold);
}

export const badgesApi = achievementsApi.injectEndpoints({
  endpoints: (builder) => ({
    getBadges: builder.query<Badge[], void>({
      queryFn: createQueryFunction((_argument, { services }) =>
        services.backend.achievementsRemote.fetchBadges()
      ),
    }),
    getOwnAchievements: builder.query<OwnAchievements, void>({
      queryFn: createQueryFunction((_argument, context) =>
        fetchOwnAchievements(context)
      ),
      providesTags: ["Achievements"],
    }),
    getUncelebratedBadges: builder.query<Badge[], void>({
      queryFn: createQueryFunction((_argument, context) =>
        fetchUncelebratedBadges(context)
      ),
      providesTags: ["Achievements"],
    }),
  }),
});

export const {
  useGetBadgesQuery,
  useGetOwnAchievementsQuery,
  useGetUncelebratedBadgesQuery,
} = badgesApi;
