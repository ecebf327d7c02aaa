import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { AppPressable, Icon } from "@/components/ui";
import { usePalette } from "@/theme";

import { COVER_TINTS } from "../ChallengeCover";
import { ChallengeLabel, type ChallengeLabelProps } from "../ChallengeLabel";

import { styles } from "./styles";

interface BannerCardProps extends PropsWithChildren<ChallengeLabelProps> {
  onPress: () => void;
}

/** `children` is a button, in place of the chevron. */
export function BannerCard({
  onPress,
  children,
  ...labelProps
}: BannerCardProps): ReactNode {
  const backgroundColor = usePalette()[COVER_TINTS[labelProps.cover]];

  return (
    <View style={[styles.card, { backgroundColor }]}>
      <AppPressable onPress={onPress} style={styles.link}>
        <ChallengeLabel {...labelProps} />
        {!children && (
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        )}
      </AppPressable>
      {children}
    </View>
  );
}
