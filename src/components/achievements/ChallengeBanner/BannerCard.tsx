import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { AppPressable, AppText, Icon } from "@/components/ui";
import { usePalette } from "@/theme";
import type { ChallengeCoverName } from "@gharsa/domain";

import { ChallengeCover, COVER_TINTS } from "../ChallengeCover";

import { styles } from "./styles";

interface BannerCardProps extends PropsWithChildren {
  cover: ChallengeCoverName;
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** `children` is a button, in place of the chevron. */
export function BannerCard({
  cover,
  title,
  subtitle,
  onPress,
  children,
}: BannerCardProps): ReactNode {
  const palette = usePalette();

  return (
    <View
      style={[styles.card, { backgroundColor: palette[COVER_TINTS[cover]] }]}
    >
      <AppPressable onPress={onPress} style={styles.link}>
        <ChallengeCover cover={cover} size={60} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
        {!children && (
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        )}
      </AppPressable>
      {children}
    </View>
  );
}
