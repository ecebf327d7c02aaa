import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { RankedScore } from "@/helpers/achievements/fetchLeaderboard";
import { getGardenerName } from "@/helpers/community/getGardenerName";
import type { Gardener } from "@/helpers/community/types";
import { useBlockedIds } from "@/hooks/community/useRelations";

interface ScoreLink {
  gardener: Gardener;
  name: string;
  pointsText: string;
  accessibleName: string;
  openProfile: () => void;
}

/** What the podium and the rows both show. A blocked gardener is anonymous. */
export function useScoreLink(score: RankedScore): ScoreLink {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, points, rank } = score;
  const isBlocked = useBlockedIds().data?.includes(id);
  const gardener = isBlocked ? { id, displayName: "", avatarUrl: null } : score;
  const name = getGardenerName(t, gardener);
  const pointsText = t("achievements.points", { count: points });

  return {
    gardener,
    name,
    pointsText,
    accessibleName: t("achievements.leaderboard.rowLabel", {
      rank,
      name,
      points: pointsText,
    }),
    openProfile: () => navigation.navigate("GardenerProfile", { uid: id }),
  };
}
