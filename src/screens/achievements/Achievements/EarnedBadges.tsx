import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BadgeSheet } from "@/components/achievements/BadgeSheet";
import { BadgeTile } from "@/components/achievements/BadgeTile";
import { OpenGardenButton } from "@/components/achievements/OpenGardenButton";
import { SectionHeading } from "@/components/catalog/SectionHeading";
import { Card, StatusView } from "@/components/ui";
import type { EarnedBadge } from "@/helpers/achievements/groupBadges";

import { useStyles } from "./styles";

export function EarnedBadges({ badges }: { badges: EarnedBadge[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [openBadge, setOpenBadge] = useState<EarnedBadge | null>(null);

  if (badges.length === 0) {
    return (
      <Card>
        <StatusView
          size="compact"
          title={t("achievements.badges.emptyTitle")}
          message={t("achievements.badges.emptyMessage")}
        >
          <OpenGardenButton />
        </StatusView>
      </Card>
    );
  }

  return (
    <View style={styles.section}>
      <SectionHeading title={t("achievements.badges.earned")} />
      <Card style={styles.badgeGrid}>
        {badges.map((badge) => (
          <BadgeTile
            key={badge.id}
            badge={badge}
            width="25%"
            artworkSize={66}
            onPress={() => setOpenBadge(badge)}
          />
        ))}
      </Card>
      {openBadge && (
        <BadgeSheet badge={openBadge} onClose={() => setOpenBadge(null)} />
      )}
    </View>
  );
}
