import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui";
import type { ChallengeCoverName } from "@gharsa/domain";

import { ChallengeCover } from "../ChallengeCover";

import { styles } from "./styles";

export interface ChallengeLabelProps {
  cover: ChallengeCoverName;
  title: string;
  subtitle: string;
}

/** A challenge's picture and two lines of text. It fills the free width of a row. */
export function ChallengeLabel({
  cover,
  title,
  subtitle,
}: ChallengeLabelProps): ReactNode {
  return (
    <>
      <View style={styles.cover}>
        <ChallengeCover cover={cover} size={60} />
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
    </>
  );
}
