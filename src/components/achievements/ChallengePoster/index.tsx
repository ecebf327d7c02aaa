import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText, Card } from "@/components/ui";
import {
  type DateRange,
  formatChallengeDates,
} from "@/helpers/achievements/formatAchievements";
import { useAppSelector } from "@/hooks/useAppStore";
import { selectToday } from "@/store/device/deviceSlice";
import { usePalette } from "@/theme";
import type { ChallengeCoverName } from "@gharsa/domain";

import { ChallengeCover, COVER_TINTS } from "../ChallengeCover";

import { styles } from "./styles";

interface ChallengePosterProps extends PropsWithChildren {
  cover: ChallengeCoverName;
  title: string;
  dates: DateRange;
}

/** A card that shows a challenge's title, dates and picture above `children`. */
export function ChallengePoster({
  cover,
  title,
  dates,
  children,
}: ChallengePosterProps): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = usePalette()[COVER_TINTS[cover]];
  const today = useAppSelector(selectToday);

  return (
    <Card style={styles.card}>
      <View style={[styles.header, { backgroundColor }]}>
        <View style={styles.texts}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatChallengeDates(t, dates, today)}
          </AppText>
        </View>
        <ChallengeCover cover={cover} size={112} />
      </View>
      {children && <View style={styles.body}>{children}</View>}
    </Card>
  );
}
