import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useServices } from "@/context/ServicesContext";
import type { RankedScore } from "@/helpers/achievements/fetchLeaderboard";

interface ScoreLink {
  name: string;
  avatarUri: string | null;
  pointsText: string;
  accessibleName: string;
  openProfile: () => void;
}

/** What the podium and the rows both show of a gardener. */
export function useScoreLink({
  id,
  displayName,
  avatarUrl,
  points,
  rank,
}: RankedScore): ScoreLink {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { media } = useServices();
  const name = displayName || t("community.unnamedGardener");
  const pointsText = t("achievements.points", { count: points });

  return {
    name,
    avatarUri: avatarUrl && media.resolveUri(avatarUrl, "thumbnail"),
    pointsText,
    accessibleName: t("achievements.leaderboard.rowLabel", {
      rank,
      name,
      points: pointsText,
    }),
    openProfile: () => navigation.navigate("GardenerProfile", { uid: id }),
  };
}
