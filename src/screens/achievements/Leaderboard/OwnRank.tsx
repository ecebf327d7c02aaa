import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppPressable, AppText, Icon } from "@/components/ui";
import type { Standing } from "@/helpers/achievements/fetchLeaderboard";
import { useOpenGarden } from "@/hooks/achievements/useOpenGarden";

import { useStyles } from "./styles";

/** Pinned under the list. It opens Achievements, or Garden without a rank. */
export function OwnRank({
  standing: { rank, points },
}: {
  standing: Standing;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const openGarden = useOpenGarden();
  const name = t("achievements.leaderboard.you");
  const pointsText = t("achievements.points", { count: points });
  const unrankedText = t("achievements.leaderboard.unranked");

  function openAchievements(): void {
    navigation.navigate("Achievements", undefined, { pop: true });
  }

  return (
    <AppPressable
      aria-label={
        rank
          ? t("achievements.leaderboard.rowLabel", {
              rank,
              name,
              points: pointsText,
            })
          : unrankedText
      }
      onPress={rank ? openAchievements : openGarden}
      style={[styles.row, styles.pinnedRow]}
    >
      <View style={styles.pinnedRank}>
        <AppText variant="subheading" color="heroBackground">
          {rank ?? "–"}
        </AppText>
      </View>
      <AppText
        variant={rank ? "bodyStrong" : "label"}
        color="onHero"
        style={styles.name}
      >
        {rank ? name : unrankedText}
      </AppText>
      {rank !== null && (
        <AppText variant="labelStrong" color="heroHighlight">
          {pointsText}
        </AppText>
      )}
      <Icon name="chevron-forward" size={18} color="onHero" />
    </AppPressable>
  );
}
