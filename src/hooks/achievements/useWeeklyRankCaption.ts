import { useTranslation } from "react-i18next";

import { useAppSelector } from "@/hooks/useAppStore";
import {
  selectWeekStart,
  useGetStandingQuery,
} from "@/store/achievements/leaderboardApi";

/** "You are 14th this week", or an invitation while there is no rank. */
export function useWeeklyRankCaption(): string {
  const { t } = useTranslation();
  const { currentData: standing } = useGetStandingQuery(
    useAppSelector(selectWeekStart)
  );

  return standing?.rank
    ? t("achievements.leaderboard.weeklyRank", {
        count: standing.rank,
        ordinal: true,
      })
    : t("achievements.leaderboard.invitation");
}
