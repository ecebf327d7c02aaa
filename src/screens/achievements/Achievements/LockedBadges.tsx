import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BadgeArtwork } from "@/components/achievements/BadgeArtwork";
import { SectionHeading } from "@/components/catalog/SectionHeading";
import { AppText, Card, ProgressBar } from "@/components/ui";
import { formatBadgeGoal } from "@/helpers/achievements/formatAchievements";
import type { LockedBadge } from "@/helpers/achievements/groupBadges";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { getLocalizedField } from "@gharsa/domain";

import { useStyles } from "./styles";

function LockedBadgeRow({ badge }: { badge: LockedBadge }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = getLocalizedField(badge, "title", useLanguage());
  const goal = formatBadgeGoal(t, badge);
  const progress = t("achievements.badges.progress", {
    current: badge.progressCount,
    total: badge.threshold,
  });

  return (
    <View
      accessible
      aria-label={[title, goal, progress].join(t("common.listSeparator"))}
      style={styles.row}
    >
      <BadgeArtwork artwork={badge.artwork} size={60} isLocked />
      <View style={styles.rowTexts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {goal}
        </AppText>
        <View style={styles.row}>
          <View style={styles.rowTexts}>
            <ProgressBar fraction={badge.progressCount / badge.threshold} />
          </View>
          <AppText variant="caption" color="textSecondary">
            {progress}
          </AppText>
        </View>
      </View>
    </View>
  );
}

export function LockedBadges({ badges }: { badges: LockedBadge[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (badges.length === 0) return null;

  return (
    <View style={styles.section}>
      <SectionHeading title={t("achievements.badges.locked")} />
      <Card style={styles.lockedList}>
        {badges.map((badge) => (
          <LockedBadgeRow key={badge.id} badge={badge} />
        ))}
      </Card>
    </View>
  );
}
