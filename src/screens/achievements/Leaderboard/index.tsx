import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { OpenGardenButton } from "@/components/achievements/OpenGardenButton";
import { TopBar } from "@/components/navigation/TopBar";
import type { TabStackScreenProps } from "@/components/navigation/types";
import {
  AppText,
  IconButton,
  QueryList,
  Screen,
  SegmentedControl,
  SkeletonList,
  StatusView,
} from "@/components/ui";
import { formatTimeSpan } from "@/helpers/achievements/formatAchievements";
import { useAppSelector } from "@/hooks/useAppStore";
import { useGetLeaderboardQuery } from "@/store/achievements/leaderboardApi";
import { selectNow } from "@/store/device/deviceSlice";
import { getWeekEnd, getWeekStart } from "@gharsa/domain";

import { OwnRank } from "./OwnRank";
import { Podium, PODIUM_SIZE } from "./Podium";
import { PointRulesSheet } from "./PointRulesSheet";
import { ScoreRow } from "./ScoreRow";

const PERIODS = ["week", "allTime"] as const;

export function LeaderboardScreen({
  navigation,
}: TabStackScreenProps<"Leaderboard">): ReactNode {
  const { t } = useTranslation();
  const now = useAppSelector(selectNow);
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>("week");
  const [areRulesOpen, setAreRulesOpen] = useState(false);
  const query = useGetLeaderboardQuery(
    period === "week" ? getWeekStart(now) : null
  );
  const leaderboard = query.currentData;
  const podiumScores = leaderboard?.topScores.slice(0, PODIUM_SIZE) ?? [];
  const hasScores = podiumScores.length > 0;

  return (
    <Screen>
      <TopBar title={t("achievements.leaderboard.title")}>
        <IconButton
          icon="ribbon-outline"
          label={t("achievements.challenges.title")}
          onPress={() => navigation.navigate("Challenges")}
        />
        <IconButton
          icon="information-circle-outline"
          label={t("achievements.leaderboard.rules.title")}
          onPress={() => setAreRulesOpen(true)}
        />
      </TopBar>
      <QueryList
        query={query}
        items={leaderboard?.topScores.slice(PODIUM_SIZE)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ScoreRow score={item} />}
        header={
          <>
            <SegmentedControl
              role="tab"
              options={PERIODS.map((value) => ({
                value,
                label: t(`achievements.leaderboard.periods.${value}`),
              }))}
              value={period}
              onChange={setPeriod}
            />
            <AppText variant="caption" color="textSecondary" isCentered>
              {period === "week"
                ? t("achievements.leaderboard.resetsIn", {
                    duration: formatTimeSpan(t, getWeekEnd(now) - now),
                  })
                : t("achievements.leaderboard.allTimeHint")}
            </AppText>
            {hasScores && <Podium scores={podiumScores} />}
          </>
        }
        skeleton={<SkeletonList heights={[220, 60, 60, 60]} />}
        emptyState={
          !hasScores && (
            <StatusView
              pose="happy"
              title={t("achievements.leaderboard.emptyTitle")}
              message={t("achievements.leaderboard.emptyMessage")}
            >
              <OpenGardenButton />
            </StatusView>
          )
        }
      />
      {leaderboard && hasScores && (
        <OwnRank standing={leaderboard.ownStanding} />
      )}
      {areRulesOpen && (
        <PointRulesSheet onClose={() => setAreRulesOpen(false)} />
      )}
    </Screen>
  );
}
