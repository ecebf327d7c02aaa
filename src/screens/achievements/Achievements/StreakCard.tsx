import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Icon } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import {
  selectLongestStreak,
  selectStreakStatus,
} from "@/store/achievements/streakSelectors";
import { selectStreakDays } from "@/store/garden/gardenSelectors";
import { COMPACT_MAX_FONT_SCALE } from "@/theme";

import { useStyles } from "./styles";

interface StatisticProps {
  label: string;
  value: number | undefined;
}

function Statistic({ label, value }: StatisticProps): ReactNode {
  const styles = useStyles();
  const valueText = value ?? "–";

  return (
    <View
      accessible
      aria-label={`${label}: ${valueText}`}
      style={styles.statistic}
    >
      <AppText
        variant="heading"
        color="onHero"
        isCentered
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {valueText}
      </AppText>
      <AppText
        variant="caption"
        color="onHero"
        isCentered
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </View>
  );
}

interface StreakCardProps {
  /** Both are undefined until the server has answered. */
  points: number | undefined;
  badgeCount: number | undefined;
}

export function StreakCard({ points, badgeCount }: StreakCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const streakDays = useAppSelector(selectStreakDays);
  const longestStreak = useAppSelector(selectLongestStreak);
  const status = useAppSelector(selectStreakStatus);

  return (
    <View style={styles.streakCard}>
      <View style={styles.row}>
        <View style={styles.flame}>
          <Icon
            name={streakDays > 0 ? "flame" : "flame-outline"}
            size={34}
            color="heroSun"
          />
        </View>
        <View style={styles.rowTexts}>
          <AppText role="heading" variant="heading" color="onHero">
            {t("garden.streak", { count: streakDays })}
          </AppText>
          <AppText variant="bodySmall" color="heroHighlight">
            {t(`achievements.streak.hints.${status}`)}
          </AppText>
        </View>
      </View>
      <View style={styles.statistics}>
        <Statistic
          label={t("achievements.streak.longest")}
          value={longestStreak}
        />
        <Statistic
          label={t("achievements.streak.totalPoints")}
          value={points}
        />
        <Statistic label={t("achievements.badges.title")} value={badgeCount} />
      </View>
    </View>
  );
}
