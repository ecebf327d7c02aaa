import { useAppSelector } from "@/hooks/useAppStore";
import { useGetUncelebratedBadgesQuery } from "@/store/achievements/badgesApi";
import { selectSettings } from "@/store/profile/profileSlice";
import type { Badge } from "@gharsa/domain";

/** The next badge that neither this phone nor another has celebrated. */
export function useBadgeToCelebrate(): Badge | undefined {
  const isOnboarded = useAppSelector(
    (state) => selectSettings(state).onboardingStep === "done"
  );
  const celebratedBadgeIds = useAppSelector(
    (state) => selectSettings(state).celebratedBadgeIds
  );

  return useGetUncelebratedBadgesQuery(undefined, {
    skip: !isOnboarded,
    selectFromResult: ({ data }) => ({
      badge: data?.find(({ id }) => !celebratedBadgeIds.includes(id)),
    }),
  }).badge;
}
