import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { QueryErrorNotice } from "@/components/achievements/QueryErrorNotice";
import { StreakCalendar } from "@/components/achievements/StreakCalendar";
import { TopBar } from "@/components/navigation/TopBar";
import type { TabStackScreenProps } from "@/components/navigation/types";
import {
  IconButton,
  OfflineNotice,
  QueryFallback,
  Screen,
  ScreenContent,
  SkeletonList,
} from "@/components/ui";
import { groupBadges } from "@/helpers/achievements/groupBadges";
import { useAppSelector } from "@/hooks/useAppStore";
import { useGetOwnAchievementsQuery } from "@/store/achievements/badgesApi";
import { selectIsOnline } from "@/store/device/deviceSlice";
import { selectStreakDays } from "@/store/garden/gardenSelectors";

import { EarnedBadges } from "./EarnedBadges";
import { LockedBadges } from "./LockedBadges";
import { StreakCard } from "./StreakCard";

/** The streak and its calendar come from the phone, so they work offline. */
export function AchievementsScreen({
  navigation,
}: TabStackScreenProps<"Achievements">): ReactNode {
  const { t } = useTranslation();
  const streakDays = useAppSelector(selectStreakDays);
  const isOnline = useAppSelector(selectIsOnline);
  const query = useGetOwnAchievementsQuery();
  const { data } = query;
  const badges =
    data &&
    groupBadges(data.badges, data.earnedBadges, {
      ...data.progress,
      // A streak that has ended brings its badge no nearer.
      streak: Math.min(streakDays, data.progress.streak),
    });

  return (
    <Screen>
      <TopBar title={t("achievements.title")}>
        <IconButton
          icon="ribbon-outline"
          label={t("achievements.challenges.title")}
          onPress={() => navigation.navigate("Challenges")}
        />
        <IconButton
          icon="trophy-outline"
          label={t("achievements.leaderboard.title")}
          onPress={() =>
            navigation.navigate("Leaderboard", undefined, { pop: true })
          }
        />
      </TopBar>
      <ScreenContent onRefresh={query.refetch}>
        {data && query.isError && isOnline ? (
          <QueryErrorNotice query={query} />
        ) : (
          <OfflineNotice />
        )}
        <StreakCard points={data?.points} badgeCount={badges?.earned.length} />
        {badges && <EarnedBadges badges={badges.earned} />}
        {!badges && (
          <QueryFallback
            query={query}
            size="compact"
            skeleton={<SkeletonList heights={[170]} />}
          />
        )}
        <StreakCalendar />
        {badges && <LockedBadges badges={badges.locked} />}
      </ScreenContent>
    </Screen>
  );
}
