import type { ReactNode } from "react";
import { View } from "react-native";

import { GardenerAvatar } from "@/components/community/GardenerAvatar";
import { AppPressable, AppText, Icon } from "@/components/ui";
import type { RankedScore } from "@/helpers/achievements/fetchLeaderboard";
import { COMPACT_MAX_FONT_SCALE } from "@/theme";

import { useStyles } from "./styles";
import { useScoreLink } from "./useScoreLink";

/** The indexes of the scores from start to end: the highest is in the middle. */
const PODIUM_ORDER = [1, 0, 2];
export const PODIUM_SIZE = PODIUM_ORDER.length;

const TOP_STEP_HEIGHT = 80;
const HEIGHT_PER_RANK = 16;

function PodiumStep({ score }: { score: RankedScore }): ReactNode {
  const styles = useStyles();
  const { gardener, name, pointsText, accessibleName, openProfile } =
    useScoreLink(score);
  const isFirst = score.rank === 1;
  const minHeight = TOP_STEP_HEIGHT - (score.rank - 1) * HEIGHT_PER_RANK;

  return (
    <AppPressable
      aria-label={accessibleName}
      onPress={openProfile}
      style={styles.podiumColumn}
    >
      {isFirst && <Icon name="trophy" size={22} color="heroSun" />}
      <View style={[styles.avatarRing, isFirst && styles.firstAvatarRing]}>
        <GardenerAvatar gardener={gardener} size={isFirst ? 60 : 50} />
      </View>
      <AppText
        variant="labelStrong"
        color="onHero"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.podiumText}
      >
        {name}
      </AppText>
      <AppText
        variant="caption"
        color="heroHighlight"
        isCentered
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {pointsText}
      </AppText>
      <View style={[styles.step, isFirst && styles.firstStep, { minHeight }]}>
        <AppText
          variant="title"
          color={isFirst ? "heroBackground" : "onHero"}
          allowFontScaling={false}
        >
          {score.rank}
        </AppText>
      </View>
    </AppPressable>
  );
}

export function Podium({ scores }: { scores: RankedScore[] }): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.podium}>
      {PODIUM_ORDER.map((index) => {
        const score = scores[index];
        return score ? (
          <PodiumStep key={index} score={score} />
        ) : (
          <View key={index} style={styles.podiumColumn} />
        );
      })}
    </View>
  );
}
