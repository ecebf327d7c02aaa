import type { ReactNode } from "react";

import { GardenerAvatar } from "@/components/community/GardenerAvatar";
import { AppPressable, AppText } from "@/components/ui";
import type { RankedScore } from "@/helpers/achievements/fetchLeaderboard";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectAccount } from "@/store/profile/profileSlice";
import { COMPACT_MAX_FONT_SCALE } from "@/theme";

import { useStyles } from "./styles";
import { useScoreLink } from "./useScoreLink";

export function ScoreRow({ score }: { score: RankedScore }): ReactNode {
  const styles = useStyles();
  const isOwn = useAppSelector(selectAccount).uid === score.id;
  const link = useScoreLink(score);

  return (
    <AppPressable
      aria-label={link.accessibleName}
      onPress={link.openProfile}
      style={[styles.row, isOwn && styles.ownRow]}
    >
      <AppText
        variant="subheading"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.rank}
      >
        {score.rank}
      </AppText>
      <GardenerAvatar gardener={link.gardener} size={40} />
      <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
        {link.name}
      </AppText>
      <AppText
        variant="labelStrong"
        color="primary"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {link.pointsText}
      </AppText>
    </AppPressable>
  );
}
